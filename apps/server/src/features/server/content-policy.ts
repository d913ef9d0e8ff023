import type { Settings } from '../../infra/settings';

/** What the web app, its map's worker and its service worker may load. Scripts come from this server alone. */
export function contentPolicy({ publicUrl, mapStyleUrl, mapOrigins, sentryDsn }: Settings): string {
  const originOf = (address: string): string => new URL(address).origin;
  const map = [originOf(mapStyleUrl), ...mapOrigins].filter((origin) => origin !== publicUrl);
  // A chosen photo has such an address until it is uploaded.
  const local = ["'self'", 'blob:', 'data:'];
  // Older browsers don't count a WebSocket as 'self'.
  const socket = publicUrl.replace(/^http/, 'ws');
  const directives = {
    'default-src': ["'none'"],
    'script-src': ["'self'"],
    'worker-src': ["'self'"],
    'manifest-src': ["'self'"],
    'font-src': ["'self'"],
    // react-native-web writes its styles into the page.
    'style-src': ["'self'", "'unsafe-inline'"],
    'img-src': [...local, ...map],
    'connect-src': [...local, socket, ...map, ...(sentryDsn ? [originOf(sentryDsn)] : [])],
    'base-uri': ["'none'"],
    'form-action': ["'none'"],
    'frame-ancestors': ["'none'"],
  };
  return Object.entries(directives)
    .map(([name, sources]) => `${name} ${sources.join(' ')}`)
    .join('; ');
}
