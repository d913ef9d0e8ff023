import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { type ColorName, fontSizes, useColors } from './theme';

interface Props extends TextProps {
  size?: keyof typeof fontSizes;
  color?: ColorName;
  bold?: boolean;
}

export function Text({ size = 'body', color = 'text', bold, style, ...rest }: Props): ReactNode {
  const fontSize = fontSizes[size];
  const fontWeight = bold || fontSize > fontSizes.body ? '600' : '400';
  return (
    <NativeText
      {...rest}
      style={[
        { fontSize, fontWeight, lineHeight: Math.round(fontSize * 1.35), color: useColors()[color] },
        style,
      ]}
    />
  );
}

export function Heading({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} size="heading">
      {children}
    </Text>
  );
}
