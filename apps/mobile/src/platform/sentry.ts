import type { ErrorEvent } from '@sentry/browser';

export interface Sentry {
  capture(error: unknown, tags: Record<string, string>): void;
  setUser(id: string | undefined): void;
  close(): Promise<void>;
}

/** The SDK knows a fatal error by its mechanism, and only then has it stored before the app dies. */
function withMechanisms(safe: ErrorEvent, original: ErrorEvent): ErrorEvent {
  const values = safe.exception?.values?.map((value, index) => {
    const mechanism = original.exception?.values?.[index]?.mechanism;
    return { ...value, mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled } };
  });
  return { ...safe, exception: { values } };
}

/** On a phone it starts at once, to catch crashes of native code and of scripts by itself. */
export async function startSentry(
  dsn: string,
  beforeSend: (event: ErrorEvent) => ErrorEvent,
): Promise<Sentry> {
  const sdk = await import('@sentry/react-native');
  sdk.init({
    dsn,
    beforeSend: (event) => withMechanisms(beforeSend(event), event),
    // Native code sends its own events, which never pass `beforeSend`. Only these options limit them.
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableCaptureFailedRequests: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    // A breadcrumb can hold an address that was fetched, and with it a position.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
  });
  return {
    capture: (error, tags) => void sdk.captureException(error, { tags }),
    setUser: (id) => sdk.setUser(id ? { id } : null),
    close: () => sdk.close(),
  };
}
