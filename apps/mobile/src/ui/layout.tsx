import type { ReactNode, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { defineStyles, forEachOf, radius, space } from './theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  ref?: Ref<View>;
}

const gaps = StyleSheet.create(forEachOf(space, (gap) => ({ gap })));

const useStyles = defineStyles(({ card, line }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  card: {
    backgroundColor: card,
    borderColor: line,
    borderWidth: 1,
    borderRadius: radius.card,
    padding: space.md,
    overflow: 'hidden',
  },
}));

export function Stack({ gap = 'md', style, ...rest }: Props): ReactNode {
  return <View {...rest} style={[gaps[gap], style]} />;
}

export function Row({ gap = 'sm', wrap, style, ...rest }: Props & { wrap?: boolean }): ReactNode {
  const styles = useStyles();
  return <View {...rest} style={[gaps[gap], styles.row, wrap && styles.wrap, style]} />;
}

export function Card({ gap = 'md', style, ...rest }: Props): ReactNode {
  return <View {...rest} style={[gaps[gap], useStyles().card, style]} />;
}
