import type { Language } from '@free-goods/domain/accounts';
import type { Point } from '@free-goods/domain/geo';
import { wordsOf } from '@free-goods/domain/text';

/** One name, or the English, Italian and German ones. */
export type Names = string | [string, string, string];

/** A place, under the name of its municipality. */
export type PlaceRow = [lat: number, lng: number, names: Names];

/** One of a town's names, as `nameKey` gives it. A higher weight ranks first. */
export type NameRow = [
  key: string,
  weight: number,
  lat: number,
  lng: number,
  names: Names,
  region: string,
  country: string,
];

/** A file of rows, loaded when first needed, with the least and the greatest value that they are sorted by. */
export interface Shard<Value, Row> {
  from: Value;
  to: Value;
  load(): Promise<Row[]>;
}

export interface Town extends Point {
  name: string;
  region: string;
  country: string;
}

export function nameKey(name: string): string {
  return wordsOf(name).join(' ');
}

export function nameIn(names: Names, language: Language): string {
  return typeof names === 'string' ? names : names[({ en: 0, it: 1, de: 2 } as const)[language]];
}

export function shard<Value, Row>(
  from: Value,
  to: Value,
  importRows: () => Promise<{ default: unknown }>,
): Shard<Value, Row> {
  return { from, to, load: async () => (await importRows()).default as Row[] };
}
