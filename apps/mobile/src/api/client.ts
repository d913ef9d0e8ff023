import { type Endpoint, errors, type Input, type Output } from '@free-goods/domain/api';
import type { PhotoSize } from '@free-goods/domain/photos';
import { getRandomBytes } from 'expo-crypto';
import { Platform } from 'react-native';
import { ApiError, codeOf } from './errors';

const SERVER_URL =
  Platform.OS === 'web' ? '' : (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:3000');
const DEFAULT_TIMEOUT_MS = 15_000;

export interface TokenSource {
  /** An access token other than `refused`, renewed if need be. */
  getToken(refused?: string): Promise<string>;
}

interface Options {
  idempotencyKey?: string;
  timeoutMs?: number;
  form?: FormData;
}

interface Parts {
  params?: Record<string, string>;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
}

let tokenSource: TokenSource | undefined;

export function setTokenSource(source: TokenSource): void {
  tokenSource = source;
}

function urlOf({ path }: Endpoint, { params = {}, query = {} }: Parts): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, String(value)]],
  );
  const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  return `${SERVER_URL}${filled}${pairs.length > 0 ? `?${new URLSearchParams(pairs)}` : ''}`;
}

async function send<E extends Endpoint>(
  endpoint: E,
  parts: Parts,
  options: Options,
  token?: string,
): Promise<Output<E>> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), options.timeoutMs ?? DEFAULT_TIMEOUT_MS);
  const json = parts.body === undefined ? undefined : JSON.stringify(parts.body);
  const headers = {
    ...(json && { 'content-type': 'application/json' }),
    ...(token && { authorization: `Bearer ${token}` }),
    ...(options.idempotencyKey && { 'idempotency-key': options.idempotencyKey }),
  };
  try {
    const response = await fetch(urlOf(endpoint, parts), {
      method: endpoint.method,
      headers,
      body: options.form ?? json,
      signal: abort.signal,
    });
    const answer = await response.json();
    if (response.ok) return answer;
    throw new ApiError(answer.code in errors ? answer.code : 'INTERNAL', answer.data);
  } catch (error) {
    // No answer, or a proxy's page in place of ours.
    throw error instanceof ApiError ? error : new ApiError('UNREACHABLE');
  } finally {
    clearTimeout(timer);
  }
}

/** Calls an endpoint of the domain's contract, and renews a refused token once. */
export async function call<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  options: Options = {},
): Promise<Output<E>> {
  const parts = input as Parts;
  if (endpoint.access === 'public' || !tokenSource) return send(endpoint, parts, options);
  const token = await tokenSource.getToken();
  try {
    return await send(endpoint, parts, options, token);
  } catch (error) {
    if (!['TOKEN_EXPIRED', 'UNAUTHORIZED'].includes(codeOf(error))) throw error;
    return send(endpoint, parts, options, await tokenSource.getToken(token));
  }
}

export function photoUrl(key: string, size: PhotoSize): string {
  return `${SERVER_URL}/photos/${key}${size === 'thumb' ? '?size=thumb' : ''}`;
}

/** Not `randomUUID`, which a browser withholds from a page on plain HTTP. */
export function newId(): string {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
