import type * as Native from './sentry';

/** In a browser the library loads only when there is something to report. */
export const startSentry: typeof Native.startSentry = async (dsn, beforeSend) => {
  let userId: string | undefined;
  let client: Promise<import('@sentry/browser').BrowserClient> | undefined;

  function capture(error: unknown, tags: Record<string, string> = {}): void {
    const captureContext = { tags, user: { id: userId } };
    client ??= import('./sentry-client.web').then(
      ({ BrowserClient, defaultStackParser: stackParser, makeFetchTransport: transport }) =>
        new BrowserClient({
          dsn,
          beforeSend,
          stackParser,
          transport,
          integrations: [],
          sendClientReports: false,
        }),
    );
    client.then(
      (sentry) => sentry.captureException(error, { captureContext }),
      () => {
        client = undefined;
      },
    );
  }

  const listening = new AbortController();
  addEventListener('error', (event) => capture(event.error), { signal: listening.signal });
  addEventListener('unhandledrejection', (event) => capture(event.reason), { signal: listening.signal });
  return {
    close: async () => listening.abort(),
    capture,
    setUser(id) {
      userId = id;
    },
  };
};
