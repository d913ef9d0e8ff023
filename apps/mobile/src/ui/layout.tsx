import type { ReactNode, Ref } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space, useColors } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  ref?: Ref<View>;
}

export function Stack({ gap = 'md', style, ...rest }: Props): ReactNode {
  return <View {...rest} style={[{ gap: space[gap] }, style]} />;
}

export function Row({ gap = 'sm', wrap, style, ...rest }: Props & { wrap?: boolean }): ReactNode {
  return (
    <Stack
      {...rest}
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: 'center', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
    />
  );
}

export function Card({ style, ...rest }: Props): ReactNode {
  const { card, line } = useColors();
  return (
    <Stack
      {...rest}
      style={[
        {
          backgroundColor: card,
          borderColor: line,
          borderWidth: 1,
          borderRadius: radius.card,
          padding: space.md,
          overflow: 'hidden',
        },
        style,
      ]}
    />
  );
}
