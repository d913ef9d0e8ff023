import type { ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../api';
import { useCommonText } from '../i18n';
import { Button, type ButtonProps, IconButton } from './buttons';
import { focusTarget, neverFocused, useFocusReturn } from './keyboard';
import { Row, Stack } from './layout';
import { Heading, Text } from './text';
import { COLUMN_WIDTH, radius, space, useColors } from './theme';

const DIALOG_WIDTH = 480;

interface Props {
  title: string;
  onClose(): void;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A dialog at the bottom of a phone, or in the middle of a wide screen. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, children }: Props): ReactNode {
  const colors = useColors();
  const t = useCommonText();
  const { bottom } = useSafeAreaInsets();
  const isWide = useWindowDimensions().width > COLUMN_WIDTH;
  useFocusReturn();
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={{
          flex: 1,
          justifyContent: isWide ? 'center' : 'flex-end',
          alignItems: 'center',
          backgroundColor: colors.scrim,
        }}
      >
        <Pressable
          ref={neverFocused}
          aria-hidden
          accessible={false}
          style={StyleSheet.absoluteFill}
          onPress={onClose}
        />
        <Stack
          style={{
            width: '100%',
            maxWidth: isWide ? DIALOG_WIDTH : COLUMN_WIDTH,
            maxHeight: '90%',
            padding: space.lg,
            paddingBottom: space.lg + bottom,
            backgroundColor: colors.ground,
            borderRadius: isWide ? radius.card : 0,
            borderTopLeftRadius: radius.card,
            borderTopRightRadius: radius.card,
          }}
        >
          <Row>
            <Heading ref={focusTarget} style={{ flex: 1 }}>
              {title}
            </Heading>
            <IconButton
              icon="close"
              label={t('close')}
              onPress={onClose}
              style={{ marginRight: -space.sm }}
            />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={{ margin: -space.xs }}
            contentContainerStyle={{ gap: space.md, padding: space.xs }}
          >
            {children}
          </ScrollView>
          {footer}
        </Stack>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps {
  question: string;
  consequence: string;
  action: Pick<ButtonProps, 'label' | 'variant'>;
  /** For what changes only this device. */
  worksOffline?: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function Confirm({
  question,
  consequence,
  action,
  worksOffline,
  onConfirm,
  onClose,
}: ConfirmProps): ReactNode {
  const online = useOnline() || worksOffline;
  const t = useCommonText();
  return (
    <Sheet title={question} onClose={onClose}>
      <Text color="muted">{consequence}</Text>
      <Button
        {...action}
        disabled={!online}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
      <Button variant="plain" label={t('notNow')} onPress={onClose} />
    </Sheet>
  );
}
