import type { ReactNode, Ref } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { type ColorName, defineStyles, fontSizes, forEachOf } from './theme';

interface Props extends TextProps {
  size?: keyof typeof fontSizes;
  color?: ColorName;
  bold?: boolean;
  ref?: Ref<NativeText>;
}

const sizes = StyleSheet.create(
  forEachOf(fontSizes, (fontSize) => ({
    fontSize,
    fontWeight: fontSize > fontSizes.body ? '600' : '400',
    lineHeight: Math.round(fontSize * 1.35),
    // Without a least width, a browser lets one long word push its neighbours off the screen.
    minWidth: 0,
  })),
);
const weights = StyleSheet.create({ bold: { fontWeight: '600' } });
const useInks = defineStyles((colors) => forEachOf(colors, (color) => ({ color })));

export function Text({ size = 'body', color = 'text', bold, style, ...rest }: Props): ReactNode {
  return <NativeText {...rest} style={[sizes[size], useInks()[color], bold && weights.bold, style]} />;
}

/** Level 1 is the screen's title. */
export function Heading({ level = 2, ...rest }: Props & { level?: 1 | 2 | 3 }): ReactNode {
  return <Text role="heading" aria-level={level} size="heading" {...rest} />;
}
