import type { ErrorEvent } from '@sentry/browser';
import { autorun } from 'mobx';
import { useEffect } from 'react';
import { type FailureCode, onFailedCall, useServerInfo } from '../../api';
import { type Sentry, startSentry } from '../../platform/sentry';
import { session } from '../session';

/** Any other refusal is the rules at work. */
const FAULTS: FailureCode[] = ['INTERNAL', 'UNAVAILABLE', 'UNREACHABLE'];

let sentry: Promise<Sentry> | undefined;
let lastClosed = Promise.resolve();
const reportedCalls = new Set<string>();

/** Builds the event anew from what is safe. An error's message can quote what a user typed, so it is left out. */
function outline({ event_id, timestamp, platform, release, tags, user, exception }: ErrorEvent): ErrorEvent {
  const values = exception?.values?.map(({ type, stacktrace }) => ({
    type,
    value: tags?.route ? [tags.route, tags.code].join(': ') : 'Crash',
    stacktrace: {
      frames: stacktrace?.frames?.map(({ filename, function: name, lineno, colno }) => ({
        filename: filename?.replace(/[?#].*/, ''),
        function: name,
        lineno,
        colno,
      })),
    },
  }));
  const safeTags = { route: tags?.route, code: tags?.code };
  return {
    type: undefined,
    level: 'error',
    event_id,
    timestamp,
    platform,
    release,
    tags: safeTags,
    user: { id: user?.id },
    exception: { values },
  };
}

export function reportError(error: unknown, tags: Record<string, string> = {}): void {
  sentry?.then((client) => client.capture(error, tags)).catch(() => undefined);
}

onFailedCall(({ method, path }, error) => {
  const route = `${method} ${path}`;
  // A poll that keeps failing is reported once.
  if (!sentry || !FAULTS.includes(error.code) || reportedCalls.has(route + error.code)) return;
  reportedCalls.add(route + error.code);
  reportError(error, { route, code: error.code });
});

/** The server names the DSN. Without one, nothing is loaded or sent. */
export function useErrorReports(): void {
  const dsn = useServerInfo().data?.sentryDsn;
  useEffect(() => {
    if (!dsn) return;
    const started = lastClosed.then(() => startSentry(dsn, outline));
    const stopFollowing = autorun(() => {
      const userId = session.user?.id;
      started.then((client) => client.setUser(userId)).catch(() => undefined);
    });
    sentry = started;
    // Another server's faults are not this operator's to see.
    return () => {
      stopFollowing();
      sentry = undefined;
      lastClosed = started.then((client) => client.close()).catch(() => undefined);
    };
  }, [dsn]);
}
