import { line } from '@free-goods/domain/text';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { ApiError, answers, originOf } from '../../api';
import { Form, Text } from '../../ui';
import { session } from '../session';
import { useText } from './texts';

const limits = { min: 1, max: 300 };
const schema = z.object({ address: line(limits) });

async function connect({ address }: z.output<typeof schema>): Promise<void> {
  const origin = originOf(address);
  if (!origin || !(await answers(origin))) throw new ApiError('UNREACHABLE');
  await session.changeServer(origin);
}

/** Lets one build serve any community. */
export function ServerForm({ onDone }: { onDone?(): void }): ReactNode {
  const t = useText();
  return (
    <>
      <Text color="muted">{t('serverHint')}</Text>
      <Form
        worksOffline
        schema={schema}
        fields={{
          address: {
            label: t('serverAddress'),
            limits,
            defaultValue: session.server,
            inputMode: 'url',
            autoCapitalize: 'none',
          },
        }}
        action={{ label: t('connect') }}
        send={connect}
        failureText={() => t('noServer')}
        onDone={onDone}
      />
    </>
  );
}
