import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOnline } from '../api';
import { useCommonText } from '../i18n';
import { Button, type ButtonProps, IconButton } from './buttons';
import { Row, Stack } from './layout';
import { Text } from './text';
import { COLUMN_WIDTH, radius, space, useColors } from './theme';

interface Props {
  title: string;
  onClose(): void;
  /** Stays in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A dialog at the bottom of the screen. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, footer, children }: Props): ReactNode {
  const colors = useColors();
  const t = useCommonText();
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim }}
      >
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
        <Stack
          style={{
            width: '100%',
            maxWidth: COLUMN_WIDTH,
            maxHeight: '85%',
            padding: space.lg,
            paddingBottom: space.lg + bottom,
            backgroundColor: colors.ground,
            borderTopLeftRadius: radius.card,
            borderTopRightRadius: radius.card,
          }}
        >
          <Row>
            <Text role="heading" size="heading" style={{ flex: 1 }}>
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={{ gap: space.md }}>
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
