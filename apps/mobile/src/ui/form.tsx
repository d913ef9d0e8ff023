import type { Limits } from '@free-goods/domain/text';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect } from 'react';
import { Controller, type Resolver, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, useOnline, useWrite } from '../api';
import { useErrorText, useFieldText } from '../i18n';
import { Button, type ButtonProps } from './buttons';
import { Notice } from './feedback';
import { PasswordField, TextField, type TextFieldProps } from './fields';
import { Stack } from './layout';

export interface FormField extends TextFieldProps {
  limits: Limits;
}

interface Props<Schema extends z.ZodObject> {
  schema: Schema;
  fields: Partial<Record<keyof Schema['shape'] & string, FormField>>;
  action: Pick<ButtonProps, 'label' | 'variant'>;
  send(values: z.output<Schema>, options: { idempotencyKey: string }): Promise<unknown>;
  onDone?(): void;
  /** Words a failure in place of the usual text. */
  failureText?(error: unknown): string | undefined;
  /** Leaves the button on, for a form that says by itself what is wrong. */
  worksOffline?: boolean;
  /** Stands between the fields and the button. */
  children?: ReactNode;
}

/** A few text fields and a button. The server's own schema checks them, and its refusals stand by their fields. */
export function Form<Schema extends z.ZodObject>({
  schema,
  fields,
  action,
  send,
  onDone,
  failureText,
  worksOffline,
  children,
}: Props<Schema>): ReactNode {
  const errorText = useErrorText();
  const fieldText = useFieldText();
  const online = useOnline() || worksOffline;
  const entries = Object.entries(fields) as [string, FormField][];
  const form = useForm({ resolver: zodResolver(schema as z.ZodObject) as Resolver });
  const sending = useWrite(send, onDone);
  const submit = form.handleSubmit(
    (values) => online && !sending.isPending && sending.mutate(values as z.output<Schema>),
  );

  const { clearErrors } = form;
  const { reset } = sending;
  // Another schema makes it another form.
  useEffect(() => {
    clearErrors();
    reset();
  }, [schema, clearErrors, reset]);

  const refusal = sending.error instanceof ApiError ? sending.error : undefined;
  const refusalOf = (name: string, limits: Limits): string | undefined =>
    name === 'email' && refusal?.code === 'EMAIL_IN_USE'
      ? errorText(refusal)
      : fieldText(refusal?.data?.fields?.[name], limits);
  const ownText = sending.error && failureText?.(sending.error);
  const standsByField = !ownText && entries.some(([name, { limits }]) => refusalOf(name, limits));

  return (
    <Stack gap="lg">
      {entries.map(([name, { limits, defaultValue = '', secureTextEntry, ...input }]) => {
        const Field = secureTextEntry ? PasswordField : TextField;
        return (
          <Controller
            key={name}
            control={form.control}
            name={name}
            defaultValue={defaultValue}
            render={({ field: { ref, value, onChange }, fieldState }) => (
              <Field
                autoCorrect={Boolean(input.multiline)}
                {...input}
                ref={ref}
                value={value}
                onChangeText={onChange}
                onSubmitEditing={input.multiline ? undefined : submit}
                error={
                  fieldText(fieldState.error?.message, limits) ??
                  (standsByField ? refusalOf(name, limits) : undefined)
                }
              />
            )}
          />
        );
      })}
      {children}
      {sending.error && !standsByField && (
        <Notice tone="danger" message={ownText || errorText(sending.error)} />
      )}
      <Button {...action} busy={sending.isPending} disabled={!online} onPress={submit} />
    </Stack>
  );
}
