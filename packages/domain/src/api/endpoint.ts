import { z } from 'zod';

/** One route of the API. The server implements it, the app calls it and OpenAPI describes it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `:name` for each of `params`. */
  path: string;
  summary: string;
  /** `anyAccount` is open to a suspended user too. */
  access: 'public' | 'anyAccount' | 'signedIn' | 'moderator';
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  output: z.ZodType;
}

type Part<E> = Extract<keyof E, 'params' | 'query' | 'body'>;

/** What a client sends. */
export type Input<E extends Endpoint> = { [K in Part<E>]: z.input<E[K]> };
/** The same after validation, as a handler receives it. */
export type ValidInput<E extends Endpoint> = { [K in Part<E>]: z.output<E[K]> };
export type Output<E extends Endpoint> = z.output<E['output']>;

export const idParams = z.object({ id: z.string().regex(/^[\w-]{1,64}$/) });
export const nothing = z.object({});
/** The output of a route that answers with a file. */
export const fileContent = z.string().meta({ format: 'binary' });
export const timestamp = z.iso.datetime();

/** The largest whole number that both databases keep in an `integer` column. */
export const MAX_INTEGER = 2 ** 31 - 1;

export function numberBetween(min: number, max: number): z.ZodNumber {
  return z.number().min(min, 'out_of_range').max(max, 'out_of_range');
}

/** Reads a number from a query string. Unlike `z.coerce`, it does not take a blank for zero. */
export function queryNumber(schema: z.ZodNumber): z.ZodType<number, number | string> {
  return z.preprocess(
    (value: number | string) => (typeof value === 'string' && value.trim() !== '' ? Number(value) : value),
    schema,
  );
}
