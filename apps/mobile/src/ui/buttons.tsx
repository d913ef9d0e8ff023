import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useOnline } from '../api';
import { Icon, type IconName } from './icon';
import { choiceKeys } from './keyboard';
import { Text } from './text';
import { type ColorName, radius, space, TOUCH_TARGET, useColors } from './theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader says. Nothing can be tapped without one. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function Touchable({ label, style, disabled, ...rest }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      {...(rest['aria-checked'] !== undefined && choiceKeys)}
      {...rest}
      style={({ pressed }) => [
        { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, opacity: disabled ? 0.5 : pressed ? 0.7 : 1 },
        style,
      ]}
    />
  );
}

const variants = {
  primary: { ground: 'action', ink: 'onAction' },
  secondary: { ground: 'actionSoft', ink: 'onActionSoft' },
  danger: { ground: 'dangerSoft', ink: 'danger' },
  plain: { ground: 'sunken', ink: 'text' },
  /** On a tinted ground, such as a notice's. */
  raised: { ground: 'card', ink: 'text' },
  /** What destroys, where it must not draw the eye. */
  quietDanger: { ground: 'sunken', ink: 'danger' },
} satisfies Record<string, { ground: ColorName; ink: ColorName }>;

export interface ButtonProps extends TouchableProps {
  variant?: keyof typeof variants;
  icon?: IconName;
  busy?: boolean;
  pill?: boolean;
  /** Gives way in a tight row, and cuts its label short. */
  oneLine?: boolean;
}

const centred: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: space.sm,
};

export function Button({
  variant = 'primary',
  icon,
  busy,
  pill,
  oneLine,
  style,
  disabled,
  ...rest
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { ground, ink } = variants[variant];
  const shape = {
    borderRadius: pill ? radius.pill : radius.control,
    paddingHorizontal: pill ? space.md : space.lg,
    paddingVertical: pill ? space.sm : space.md,
    gap: pill ? space.xs : space.sm,
  };
  return (
    <Touchable
      {...rest}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        centred,
        shape,
        { backgroundColor: colors[ground], maxWidth: '100%', flexShrink: oneLine ? 1 : 0 },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text
        bold
        size={pill ? 'small' : 'body'}
        color={ink}
        numberOfLines={oneLine ? 1 : undefined}
        style={{ flexShrink: 1, textAlign: 'center' }}
      >
        {rest.label}
      </Text>
    </Touchable>
  );
}

/** A button that changes something on the server. */
export function WriteButton({ disabled, ...rest }: ButtonProps): ReactNode {
  return <Button {...rest} disabled={!useOnline() || disabled} />;
}

export function IconButton({
  icon,
  color,
  style,
  children,
  ...rest
}: TouchableProps & { icon: IconName; color?: ColorName; children?: ReactNode }): ReactNode {
  return (
    <Touchable {...rest} style={[centred, { borderRadius: radius.pill }, style]}>
      <Icon name={icon} size={24} color={color} />
      {children}
    </Touchable>
  );
}

export function Link(props: TouchableProps): ReactNode {
  return (
    <Touchable role="link" {...props} style={{ justifyContent: 'center' }}>
      <Text size="small" bold color="onActionSoft">
        {props.label}
      </Text>
    </Touchable>
  );
}
