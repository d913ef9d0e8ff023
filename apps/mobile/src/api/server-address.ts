import { Platform } from 'react-native';

/** The web app talks to the server that it came from. A phone starts with the build's, and can choose another. */
export const canChooseServer = Platform.OS !== 'web';

let address = canChooseServer
  ? (process.env.EXPO_PUBLIC_SERVER_URL ?? '').replace(/\/+$/, '')
  : location.origin;

/** Empty on a phone that has none yet. */
export function serverUrl(): string {
  return address;
}

export function setServerUrl(url: string): void {
  address = url;
}

/** Reads an address as people type or paste it: without the scheme, in capitals, or as a link into the app. */
export function originOf(typed: string): string | undefined {
  const [, scheme = 'https://', host] =
    /^(https?:\/\/)?([\p{L}\d.-]+(?::\d+)?)(?:[/?#].*)?$/u.exec(typed.trim().toLowerCase()) ?? [];
  return host && scheme + host;
}
