import type { ReactNode, Ref } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { type ColorName, fontSizes, useColors } from './theme';

interface Props extends TextProps {
  size?: keyof typeof fontSizes;
  color?: ColorName;
  bold?: boolean;
  ref?: Ref<NativeText>;
}

export function Text({ size = 'body', color = 'text', bold, style, ...rest }: Props): ReactNode {
  const fontSize = fontSizes[size];
  const fontWeight = bold || fontSize > fontSizes.body ? '600' : '400';
  return (
    <NativeText
      {...rest}
      style={[
        // Without a least width, a browser lets one long word push its neighbours off the screen.
        {
          fontSize,
          fontWeight,
          lineHeight: Math.round(fontSize * 1.35),
          color: useColors()[color],
          minWidth: 0,
        },
        style,
      ]}
    />
  );
}

/** Level 1 is the screen's title. */
export function Heading({ level = 2, ...rest }: Props & { level?: 1 | 2 | 3 }): ReactNode {
  return <Text role="heading" aria-level={level} size="heading" {...rest} />;
}
