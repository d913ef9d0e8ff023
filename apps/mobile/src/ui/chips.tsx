import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from './buttons';
import { Row, Stack } from './layout';
import { Text } from './text';
import { space, useColors } from './theme';

/** One line that scrolls sideways, to the edges of the screen. */
export function Strip({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg, marginVertical: -space.xs }}
      contentContainerStyle={{ gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs }}
    >
      {children}
    </ScrollView>
  );
}

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange(value: Value): void;
}

/** One choice out of more than `Segmented` can hold. */
export function Chips<Value>({ label, options, value, onChange }: Props<Value>): ReactNode {
  const { action, sunken } = useColors();
  return (
    <Stack gap="xs">
      <Text size="small" bold>
        {label}
      </Text>
      <Row wrap role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Button
            key={option.label}
            pill
            role="radio"
            aria-checked={option.value === value}
            label={option.label}
            variant={option.value === value ? 'secondary' : 'plain'}
            style={{
              borderWidth: 2,
              paddingHorizontal: space.md - 2,
              borderColor: option.value === value ? action : sunken,
            }}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </Stack>
  );
}
