import type { ReactNode } from 'react';
import { ActivityIndicator, Switch } from 'react-native';
import { Touchable } from './buttons';
import { CountBadge } from './feedback';
import { Icon, type IconName } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { space, TOUCH_TARGET, useColors } from './theme';

function Labels({ label, detail, danger }: { label: string; detail?: string; danger?: boolean }): ReactNode {
  return (
    <Stack style={{ flex: 1, gap: 0 }}>
      <Text color={danger ? 'danger' : 'text'}>{label}</Text>
      {detail ? (
        <Text size="small" color="muted">
          {detail}
        </Text>
      ) : null}
    </Stack>
  );
}

interface MenuRowProps {
  icon?: IconName;
  label: string;
  detail?: string;
  count?: number;
  danger?: boolean;
  busy?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function MenuRow({ icon, count = 0, busy, disabled, onPress, ...labels }: MenuRowProps): ReactNode {
  const { muted } = useColors();
  return (
    <Touchable
      label={count > 0 ? `${labels.label}, ${count}` : labels.label}
      disabled={disabled || busy}
      onPress={onPress}
      style={{ flexDirection: 'row', alignItems: 'center', gap: space.md }}
    >
      {icon && <Icon name={icon} color={labels.danger ? 'danger' : 'muted'} />}
      <Labels {...labels} />
      <CountBadge count={count} />
      {busy ? <ActivityIndicator color={muted} aria-hidden /> : <Icon name="next" color="muted" />}
    </Touchable>
  );
}

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, disabled, onChange, ...labels }: SwitchRowProps): ReactNode {
  const { action, outline, card } = useColors();
  // The browser's switch names its thumb's second colour differently.
  const thumb = { thumbColor: card, activeThumbColor: card };
  return (
    <Row gap="md" style={{ minHeight: TOUCH_TARGET }}>
      <Labels {...labels} />
      <Switch
        {...thumb}
        aria-label={labels.label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ true: action, false: outline }}
        style={{ height: 28 }}
      />
    </Row>
  );
}
