// Sentry's bare client, with no integrations: an event holds what is named here and nothing else.
import { createStackParser, createTransport } from '@sentry/core';
import { nodeStackLineParser, ServerRuntimeClient } from '@sentry/core/server';
import { SECOND } from './clock';
import type { ErrorListener } from './log';

const TIMEOUT = 5 * SECOND;

export function reportToSentry(dsn: string): ErrorListener {
  const stackParser = createStackParser(nodeStackLineParser());
  const client = new ServerRuntimeClient({
    dsn,
    stackParser,
    integrations: [],
    sendClientReports: false,
    transport: (options) =>
      createTransport(options, async ({ body }) => {
        const signal = AbortSignal.timeout(TIMEOUT);
        const response = await fetch(options.url, { method: 'POST', body, signal }).catch(() => undefined);
        await response?.body?.cancel();
        const header = (name: string): string | null => response?.headers.get(name) ?? null;
        return {
          statusCode: response?.status,
          headers: {
            'retry-after': header('retry-after'),
            'x-sentry-rate-limits': header('x-sentry-rate-limits'),
          },
        };
      }),
  });
  return ({ what, error, route, userId }) => {
    const stacktrace = { frames: stackParser(error?.frames?.join('\n') ?? '') };
    client.captureEvent({
      level: 'error',
      exception: { values: [{ type: error?.type ?? 'Error', value: what, stacktrace }] },
      tags: { route, code: error?.code },
      user: { id: userId },
    });
  };
}
