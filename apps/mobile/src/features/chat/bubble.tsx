import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, Text, useColors } from '../../ui';

export function Bubble({ text, note, own }: { text: string; note: string; own: boolean }): ReactNode {
  const colors = useColors();
  return (
    <View
      style={{
        alignSelf: own ? 'flex-end' : 'flex-start',
        maxWidth: '85%',
        marginBottom: space.sm,
        paddingHorizontal: space.md,
        paddingVertical: space.sm,
        borderRadius: radius.card,
        borderWidth: 1,
        [own ? 'borderBottomRightRadius' : 'borderBottomLeftRadius']: space.xs,
        borderColor: own ? colors.actionSoft : colors.line,
        backgroundColor: own ? colors.actionSoft : colors.card,
      }}
    >
      <Text selectable>{text}</Text>
      <Text size="caption" color="muted" style={{ textAlign: 'right' }}>
        {note}
      </Text>
    </View>
  );
}

export function QuietLine({ text, bold }: { text: string; bold?: boolean }): ReactNode {
  return (
    <Text size="small" color="muted" bold={bold} style={{ textAlign: 'center', marginBottom: space.sm }}>
      {text}
    </Text>
  );
}
