import { accountLimits, signInInput, signUpInput } from '@free-goods/domain/accounts';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { codeOf, isPassing } from '../../api';
import { setLanguage, useCommonText, useErrorText, useFieldText, useLanguage } from '../../i18n';
import {
  Button,
  IconButton,
  Illustration,
  Notice,
  Screen,
  Segmented,
  Text,
  TextField,
  type TextFieldProps,
} from '../../ui';
import { LanguagePicker, session } from '../session';
import { useText } from './texts';

const schemas = {
  signIn: signInInput.extend({ displayName: z.string() }),
  signUp: signUpInput.omit({ language: true }),
};

type Values = z.output<typeof schemas.signUp>;

export function WelcomeScreen(): ReactNode {
  const t = useText();
  const common = useCommonText();
  const errorText = useErrorText();
  const fieldText = useFieldText();
  const language = useLanguage();
  const [mode, setMode] = useState<keyof typeof schemas>('signIn');
  const [showsPassword, setShowsPassword] = useState(false);
  const form = useForm<Values>({
    resolver: zodResolver(schemas[mode]),
    defaultValues: { email: '', password: '', displayName: '' },
  });
  const entry = useMutation({
    mutationFn: ({ displayName, ...values }: Values) =>
      mode === 'signUp' ? session.signUp({ ...values, displayName, language }) : session.signIn(values),
  });
  const submit = form.handleSubmit((values) => entry.mutate(values));
  const failure = entry.error && (isPassing(entry.error) ? t('unreachable') : errorText(entry.error));
  const emailFailure = codeOf(entry.error) === 'EMAIL_IN_USE' ? errorText(entry.error) : undefined;

  const field = (name: keyof Values, props: Partial<TextFieldProps>): ReactNode => (
    <Controller
      control={form.control}
      name={name}
      render={({ field: { ref, value, onChange }, fieldState }) => (
        <TextField
          {...props}
          ref={ref}
          label={t(name)}
          value={value}
          onChangeText={onChange}
          onSubmitEditing={submit}
          autoCorrect={false}
          error={fieldText(fieldState.error?.message, accountLimits[name]) ?? props.error}
        />
      )}
    />
  );

  return (
    <Screen root title={common('appName')} width={480}>
      <Illustration />
      <Text size="heading" style={{ textAlign: 'center' }}>
        {t('purpose')}
      </Text>
      <Segmented
        label={t('account')}
        value={mode}
        options={[
          { value: 'signIn', label: t('signIn') },
          { value: 'signUp', label: t('signUp') },
        ]}
        onChange={(next) => {
          setMode(next);
          form.clearErrors();
          entry.reset();
        }}
      />
      {field('email', {
        inputMode: 'email',
        autoComplete: 'email',
        autoCapitalize: 'none',
        error: emailFailure,
      })}
      {field('password', {
        secureTextEntry: !showsPassword,
        autoCapitalize: 'none',
        autoComplete: mode === 'signUp' ? 'new-password' : 'current-password',
        hint: mode === 'signUp' ? t('passwordHint', accountLimits.password) : undefined,
        accessory: (
          <IconButton
            icon={showsPassword ? 'eyeOff' : 'eye'}
            label={t(showsPassword ? 'hide' : 'show')}
            onPress={() => setShowsPassword(!showsPassword)}
          />
        ),
      })}
      {mode === 'signUp' && field('displayName', { autoComplete: 'nickname', hint: t('displayNameHint') })}
      {failure && !emailFailure ? <Notice tone="danger" message={failure} /> : null}
      <Button label={t(mode)} busy={entry.isPending} onPress={submit} />
      <LanguagePicker onChange={setLanguage} />
    </Screen>
  );
}
