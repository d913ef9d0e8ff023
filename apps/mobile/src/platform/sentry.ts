import type { ErrorEvent } from '@sentry/browser';

export interface Sentry {
  capture(error: unknown, tags: Record<string, string>): void;
  setUser(id: string | undefined): void;
}

/** On a phone it starts at once, to catch crashes of native code and of scripts by itself. */
export async function startSentry(
  dsn: string,
  beforeSend: (event: ErrorEvent) => ErrorEvent,
): Promise<Sentry> {
  const sdk = await import('@sentry/react-native');
  sdk.init({
    dsn,
    beforeSend,
    sendDefaultPii: false,
    // A breadcrumb can hold an address that was fetched, and with it a position.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
  });
  return {
    capture: (error, tags) => void sdk.captureException(error, { tags }),
    setUser: (id) => sdk.setUser(id ? { id } : null),
  };
}
