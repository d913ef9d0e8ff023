import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useCommonText } from '../i18n';
import { IconButton } from './buttons';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { fontSizes, radius, space, TOUCH_TARGET, useColors } from './theme';

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, invalid, style, ...rest }: InputProps): ReactNode {
  const colors = useColors();
  return (
    <TextInput
      aria-label={label}
      aria-invalid={invalid}
      placeholderTextColor={colors.muted}
      {...rest}
      style={[
        {
          minHeight: TOUCH_TARGET + space.xs,
          padding: space.md,
          fontSize: fontSizes.body,
          color: colors.text,
          backgroundColor: colors.card,
          borderWidth: 1,
          borderColor: invalid ? colors.danger : colors.outline,
          borderRadius: radius.control,
        },
        style,
      ]}
    />
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  return message ? (
    <Text role="alert" size="small" color="danger">
      {message}
    </Text>
  ) : null;
}

export interface TextFieldProps extends InputProps {
  error?: string;
  hint?: string;
  /** A button at the end of the field. */
  accessory?: ReactNode;
}

export function TextField({ error, hint, accessory, style, ...input }: TextFieldProps): ReactNode {
  return (
    <Stack gap="xs">
      <Row style={{ justifyContent: 'space-between' }} wrap>
        <Text size="small" bold>
          {input.label}
        </Text>
        {hint ? (
          <Text size="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </Row>
      <View style={{ justifyContent: 'center' }}>
        <Input
          {...input}
          invalid={Boolean(error)}
          style={[accessory ? { paddingRight: TOUCH_TARGET } : null, style]}
        />
        <View style={{ position: 'absolute', right: 0 }}>{accessory}</View>
      </View>
      <FieldError message={error} />
    </Stack>
  );
}

export function PasswordField(props: TextFieldProps): ReactNode {
  const t = useCommonText();
  const [isShown, setShown] = useState(false);
  const toggle = (
    <IconButton
      icon={isShown ? 'eyeOff' : 'eye'}
      label={t(isShown ? 'hidePassword' : 'showPassword')}
      onPress={() => setShown(!isShown)}
    />
  );
  return <TextField {...props} secureTextEntry={!isShown} autoCapitalize="none" accessory={toggle} />;
}

export function SearchField(props: InputProps): ReactNode {
  return (
    <View style={{ justifyContent: 'center' }}>
      <Input
        placeholder={props.label}
        inputMode="search"
        autoCorrect={false}
        {...props}
        style={{ paddingLeft: TOUCH_TARGET, borderRadius: radius.pill }}
      />
      <View style={{ position: 'absolute', left: space.lg, pointerEvents: 'none' }}>
        <Icon name="search" color="muted" />
      </View>
    </View>
  );
}
