import type { ReactNode } from 'react';
import { Touchable } from './buttons';
import { Icon, type IconName } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { radius, space, useColors } from './theme';

interface Props<Value> {
  label: string;
  /** An option with an icon shows only that. */
  options: { value: Value; label: string; icon?: IconName }[];
  value: Value;
  disabled?: boolean;
  onChange(value: NoInfer<Value>): void;
}

export function Segmented<Value extends string | number>({
  label,
  options,
  value,
  disabled,
  onChange,
}: Props<Value>): ReactNode {
  const colors = useColors();
  return (
    <Row
      wrap
      role="radiogroup"
      aria-label={label}
      style={{ gap: 0, backgroundColor: colors.sunken, borderRadius: radius.control }}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        const ink = chosen ? 'onActionSoft' : 'muted';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            label={option.label}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[
              {
                flexGrow: 1,
                alignItems: 'center',
                justifyContent: 'center',
                paddingHorizontal: space.sm,
                borderRadius: radius.control,
                borderWidth: 2,
                borderColor: colors.sunken,
              },
              chosen && { backgroundColor: colors.actionSoft, borderColor: colors.action },
            ]}
          >
            {option.icon ? (
              <Icon name={option.icon} color={ink} />
            ) : (
              <Text size="small" bold color={ink}>
                {option.label}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}
