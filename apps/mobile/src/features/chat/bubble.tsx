import type { ReactNode } from 'react';
import { View } from 'react-native';
import { defineStyles, radius, space, Text } from '../../ui';

const useStyles = defineStyles(({ actionSoft, line, card }) => ({
  bubble: {
    maxWidth: '85%',
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: space.xs,
    borderColor: actionSoft,
    backgroundColor: actionSoft,
  },
  other: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: space.xs,
    borderColor: line,
    backgroundColor: card,
  },
  note: { textAlign: 'right' },
  quietLine: { textAlign: 'center', marginBottom: space.sm },
}));

export function Bubble({ text, note, own }: { text: string; note: string; own: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, own ? styles.own : styles.other]}>
      <Text selectable>{text}</Text>
      <Text size="caption" color="muted" style={styles.note}>
        {note}
      </Text>
    </View>
  );
}

export function QuietLine({ text, bold }: { text: string; bold?: boolean }): ReactNode {
  return (
    <Text size="small" color="muted" bold={bold} style={useStyles().quietLine}>
      {text}
    </Text>
  );
}
