import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

const light = {
  ground: '#FAF6EE',
  card: '#FFFFFF',
  sunken: '#F0EADD',
  line: '#E2DACA',
  outline: '#857F72',
  text: '#1E211C',
  muted: '#5C6157',
  action: '#1B7F4B',
  onAction: '#FFFFFF',
  actionSoft: '#E1F1E5',
  onActionSoft: '#14603A',
  waitSoft: '#FCEBC6',
  onWaitSoft: '#744A00',
  danger: '#B3261E',
  dangerSoft: '#FBE7E4',
  scrim: '#00000088',
};

const dark: typeof light = {
  ground: '#171A16',
  card: '#222620',
  sunken: '#2C312A',
  line: '#3A4037',
  outline: '#8B9486',
  text: '#F2F0E8',
  muted: '#B0B6A9',
  action: '#5FCB8E',
  onAction: '#0B2415',
  actionSoft: '#1E3828',
  onActionSoft: '#9BE3B8',
  waitSoft: '#40310F',
  onWaitSoft: '#F5CB73',
  danger: '#FF9D94',
  dangerSoft: '#43201D',
  scrim: '#000000AA',
};

export type ColorName = keyof typeof light;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { control: 12, card: 16, pill: 999 } as const;
export const fontSizes = { title: 28, heading: 20, body: 16, small: 14, caption: 12 } as const;
export const TOUCH_TARGET = 44;
export const COLUMN_WIDTH = 720;

export type Tone = 'action' | 'wait' | 'neutral' | 'danger';

export const tones: Record<Tone, { ground: ColorName; ink: ColorName }> = {
  action: { ground: 'actionSoft', ink: 'onActionSoft' },
  wait: { ground: 'waitSoft', ink: 'onWaitSoft' },
  neutral: { ground: 'sunken', ink: 'muted' },
  danger: { ground: 'dangerSoft', ink: 'danger' },
};

const ColorsContext = createContext(light);

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  return <ColorsContext value={useColorScheme() === 'dark' ? dark : light}>{children}</ColorsContext>;
}

export function useColors(): Record<ColorName, string> {
  return use(ColorsContext);
}

/** For what a screen draws many times: a browser sets a style sheet's class much faster than an inline style. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (colors: Record<ColorName, string>) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: { light?: Styles; dark?: Styles } = {};
  return function useStyles() {
    const colors = useColors();
    const scheme = colors === dark ? 'dark' : 'light';
    sheets[scheme] ??= StyleSheet.create(make(colors));
    return sheets[scheme];
  };
}

/** One style for each step of a scale. */
export function forEachOf<Name extends string, Value, const Style>(
  scale: Record<Name, Value>,
  style: (value: Value) => Style,
): Record<Name, Style> {
  const styles = Object.entries<Value>(scale).map(([name, value]) => [name, style(value)]);
  return Object.fromEntries(styles);
}
