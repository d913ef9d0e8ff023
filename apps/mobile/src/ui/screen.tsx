import { CommonActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, type Ref, useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ViewStyle } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useOnline } from '../api';
import { useCommonText } from '../i18n';
import { IconButton } from './buttons';
import { Notice } from './feedback';
import { focusTarget, useScreenFocus } from './keyboard';
import { Row, Stack } from './layout';
import { Heading } from './text';
import { COLUMN_WIDTH, space, useColors } from './theme';

/** Beside four buttons, a larger title would break inside a word. */
const MAX_TITLE_SCALE = 1.4;

interface Props {
  title: string;
  /** A first screen has no Back. */
  root?: boolean;
  headerRight?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** For a screen that brings its own list. */
  fixed?: boolean;
  width?: number;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** Goes back or, where a link opened this screen with none under it, to the first one. */
export function useLeave(): () => void {
  const navigation = useNavigation();
  return () =>
    navigation.canGoBack()
      ? navigation.goBack()
      : navigation.dispatch(({ routeNames: [name = ''] }) => CommonActions.reset({ routes: [{ name }] }));
}

export function Screen({
  title,
  root,
  headerRight,
  footer,
  fixed,
  width = COLUMN_WIDTH,
  scrollRef,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const t = useCommonText();
  const navigation = useNavigation();
  const online = useOnline();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
  const goBack = useLeave();
  const screen = useScreenFocus();
  const column: ViewStyle = {
    width: '100%',
    maxWidth: width,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  };

  return (
    <SafeAreaView ref={screen} role="main" style={{ flex: 1, backgroundColor: colors.ground }}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <Row gap="xs" style={[column, { minHeight: 60, paddingVertical: space.sm }]}>
          {!root && (
            <IconButton icon="back" label={t('back')} onPress={goBack} style={{ marginLeft: -space.sm }} />
          )}
          <Heading
            level={1}
            ref={focusTarget}
            color={root ? 'action' : 'text'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            style={{ flex: 1 }}
          >
            {title}
          </Heading>
          <Row style={{ gap: 0, marginRight: -space.sm }}>{headerRight}</Row>
        </Row>
        {!online && (
          <View style={[column, { paddingBottom: space.sm }]}>
            <Notice tone="wait" message={t('offline')} />
          </View>
        )}
        {fixed ? (
          <Stack style={[column, { flex: 1 }]}>{children}</Stack>
        ) : (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[column, { gap: space.lg, paddingBottom: space.xl }]}
          >
            {children}
          </ScrollView>
        )}
        {footer ? (
          <View style={{ backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.line }}>
            <Stack gap="sm" style={[column, { paddingVertical: space.md }]}>
              {footer}
            </Stack>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}
