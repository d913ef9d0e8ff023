import { signInInput, signUpInput } from '@free-goods/domain/accounts';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { canChooseServer, isPassing } from '../../api';
import { setLanguage, useCommonText, useLanguage } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { Card, Form, Illustration, Link, MenuRow, Row, Screen, Segmented, Sheet, Text } from '../../ui';
import { LanguagePicker, session, useAccountFields } from '../session';
import { ServerForm } from './server-form';
import { useText } from './texts';

const newAccount = signUpInput.omit({ language: true });

function Entry(): ReactNode {
  const t = useText();
  const language = useLanguage();
  const { email, password, newPassword, displayName } = useAccountFields();
  const [mode, setMode] = useState<'signIn' | 'signUp'>('signIn');
  const shared = {
    action: { label: t(mode) },
    worksOffline: true,
    failureText: (error: unknown) => (isPassing(error) ? t('unreachable') : undefined),
  };
  // Both forms stand in one place, so what was typed stays when the mode changes.
  return (
    <>
      <Segmented
        label={t('account')}
        value={mode}
        options={(['signIn', 'signUp'] as const).map((value) => ({ value, label: t(value) }))}
        onChange={setMode}
      />
      {mode === 'signIn' ? (
        <Form
          {...shared}
          schema={signInInput}
          fields={{ email, password }}
          send={(input) => session.signIn(input)}
        />
      ) : (
        <Form
          {...shared}
          schema={newAccount}
          fields={{ email, password: { ...newPassword, label: password.label }, displayName }}
          send={(input) => session.signUp({ ...input, language })}
        >
          <Text size="small" color="muted">
            {t('terms')}
          </Text>
        </Form>
      )}
    </>
  );
}

export const WelcomeScreen = observer(function WelcomeScreen({
  navigation,
}: ScreenProps<'Welcome'>): ReactNode {
  const t = useText();
  const common = useCommonText();
  const [choosing, setChoosing] = useState(false);
  return (
    <Screen root title={common('appName')} width={480}>
      <Illustration />
      <Text size="heading" style={{ textAlign: 'center' }}>
        {t('purpose')}
      </Text>
      {session.server ? (
        <>
          <Entry />
          <Row wrap style={{ justifyContent: 'space-between', rowGap: 0 }}>
            <Link label={t('forgot')} onPress={() => navigation.navigate('Forgot')} />
            <Link label={t('legal')} onPress={() => navigation.navigate('Legal')} />
          </Row>
          {canChooseServer && (
            <Card>
              <MenuRow
                icon="pin"
                label={t('server')}
                detail={session.server}
                onPress={() => setChoosing(true)}
              />
            </Card>
          )}
        </>
      ) : (
        <ServerForm />
      )}
      <LanguagePicker onChange={setLanguage} />
      {choosing && (
        <Sheet title={t('server')} onClose={() => setChoosing(false)}>
          <ServerForm onDone={() => setChoosing(false)} />
        </Sheet>
      )}
    </Screen>
  );
});
