import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useOnline } from '../api';
import { Icon, type IconName } from './icon';
import { choiceKeys } from './keyboard';
import { Text } from './text';
import { type ColorName, defineStyles, forEachOf, radius, space, TOUCH_TARGET, useColors } from './theme';

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.5 },
  centred: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  button: {
    maxWidth: '100%',
    borderRadius: radius.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  pill: { borderRadius: radius.pill, paddingHorizontal: space.md, paddingVertical: space.sm, gap: space.xs },
  oneLine: { flexShrink: 1 },
  label: { flexShrink: 1, textAlign: 'center' },
  round: { borderRadius: radius.pill },
});
const useGrounds = defineStyles((colors) => forEachOf(colors, (backgroundColor) => ({ backgroundColor })));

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
      style={({ pressed }) => [styles.target, pressed && styles.pressed, disabled && styles.disabled, style]}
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
  const grounds = useGrounds();
  return (
    <Touchable
      {...rest}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[
        styles.centred,
        styles.button,
        pill && styles.pill,
        oneLine && styles.oneLine,
        grounds[ground],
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
        style={styles.label}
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
    <Touchable {...rest} style={[styles.centred, styles.round, style]}>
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
