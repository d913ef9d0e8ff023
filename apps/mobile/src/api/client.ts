import { type Endpoint, errors, type Input, type Output } from '@free-goods/domain/api';
import type { PhotoSize } from '@free-goods/domain/photos';
import { getRandomBytes } from 'expo-crypto';
import { saveFile } from '../platform/save-file';
import { checkConnection } from './connection';
import { ApiError, codeOf, isPassing } from './errors';

import { serverUrl } from './server-address';

const TIMEOUT_MS = { read: 10_000, write: 15_000, download: 600_000 };
/** A request that takes this long makes the app ask whether the server hangs. */
const SUSPICIOUS_MS = 3000;

export interface TokenSource {
  /** An access token other than `refused`, renewed if need be. */
  getToken(refused?: string): Promise<string>;
}

interface Options {
  idempotencyKey?: string;
  timeoutMs?: number;
  /** For a sign-in other than the one that the app shows. */
  token?: string;
  form?: FormData;
  /** Reads a successful answer that is not JSON. */
  read?(response: Response): Promise<unknown>;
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

type FailureListener = (endpoint: Endpoint, error: ApiError) => void;
const failureListeners: FailureListener[] = [];

export function onFailedCall(listener: FailureListener): void {
  failureListeners.push(listener);
}

function urlOf({ path }: Endpoint, { params = {}, query = {} }: Parts): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : [[name, String(value)]],
  );
  const filled = path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
  return `${serverUrl()}${filled}${pairs.length > 0 ? `?${new URLSearchParams(pairs)}` : ''}`;
}

async function send<E extends Endpoint>(
  endpoint: E,
  parts: Parts,
  options: Options,
  token?: string,
): Promise<Output<E>> {
  const abort = new AbortController();
  const timers = [
    setTimeout(
      () => abort.abort(),
      options.timeoutMs ?? TIMEOUT_MS[endpoint.method === 'GET' ? 'read' : 'write'],
    ),
    setTimeout(checkConnection, SUSPICIOUS_MS),
  ];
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
    const answer = await (response.ok && options.read ? options.read(response) : response.json());
    if (response.ok) return answer;
    throw new ApiError(answer.code in errors ? answer.code : 'INTERNAL', answer.data);
  } catch (error) {
    // No answer, or a proxy's page in place of ours.
    const failure = error instanceof ApiError ? error : new ApiError('UNREACHABLE');
    if (isPassing(failure)) void checkConnection();
    for (const listener of failureListeners) listener(endpoint, failure);
    throw failure;
  } finally {
    for (const timer of timers) clearTimeout(timer);
  }
}

/** Calls an endpoint of the domain's contract, and renews a refused token once. */
export async function call<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  options: Options = {},
): Promise<Output<E>> {
  const parts = input as Parts;
  if (endpoint.access === 'public' || options.token || !tokenSource)
    return send(endpoint, parts, options, options.token);
  const token = await tokenSource.getToken();
  try {
    return await send(endpoint, parts, options, token);
  } catch (error) {
    if (!['TOKEN_EXPIRED', 'UNAUTHORIZED'].includes(codeOf(error))) throw error;
    return send(endpoint, parts, options, await tokenSource.getToken(token));
  }
}

/** Fetches a file, and hands it to the browser's downloads or the phone's share sheet. */
export async function download<E extends Endpoint>(
  endpoint: E,
  input: Input<E>,
  name: string,
): Promise<void> {
  const read = async (response: Response): Promise<void> =>
    saveFile(name, response.headers.get('content-type')?.split(';')[0] ?? '', await response.arrayBuffer());
  await call(endpoint, input, { read, timeoutMs: TIMEOUT_MS.download });
}

export function photoUrl(key: string, size: PhotoSize): string {
  return `${serverUrl()}/photos/${key}${size === 'thumb' ? '?size=thumb' : ''}`;
}

/** Not `randomUUID`, which a browser withholds from a page on plain HTTP. */
export function newId(): string {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
