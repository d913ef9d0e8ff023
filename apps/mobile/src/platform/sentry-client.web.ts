// Named one by one, so that the bundler can leave the rest of the library out.
export { BrowserClient, defaultStackParser, makeFetchTransport } from '@sentry/browser';
