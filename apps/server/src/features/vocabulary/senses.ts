// What a name means, as the tokens that it gives a text and those that it asks of one.
import { type Line, type LineKind, lineError, type Reference } from './goods-file';
import type { Link } from './links';

/** A text offers a `thing`, names what a thing is `for`, or says that it comes `without` one. */
export type Role = 'thing' | 'for' | 'without';

export interface Sense {
  kind: LineKind | Link;
  /** What a text gets: the sense and all that it is a kind of. */
  gives: Record<Role, string[]>;
  /** What a query needs: for each part of the sense, the tokens of which one will do. */
  asks: Record<Role, string[][]>;
  /** The tokens of the things that speak for this sense, where a name has several. */
  cues: string[];
}

interface Facet {
  line: Line;
  isFor: boolean;
}

const SUFFIXES: Record<Role, string> = { thing: '', for: '0for', without: '0not' };

export function tokenOf(id: string, role: Role): string {
  return `#${id}${SUFFIXES[role]}#`;
}

export function isToken(term: string): boolean {
  return term.startsWith('#');
}

function byRole<Value>(valueIn: (role: Role) => Value): Record<Role, Value> {
  return { thing: valueIn('thing'), for: valueIn('for'), without: valueIn('without') };
}

/** The sense of a word that names nothing. */
export function emptySense(kind: Link | 'ordinary'): Sense {
  return { kind, gives: byRole(() => []), asks: byRole(() => []), cues: [] };
}

function roleOf({ line, isFor }: Facet, role: Role): Role {
  if (role === 'without') return role;
  if (line.kind !== 'good') return 'thing';
  return isFor ? 'for' : role;
}

/** Gives each line its sense, and checks what the lines say of each other. */
export function sensesOf(lines: Line[]): Map<Line, Sense> {
  const byId = new Map<string, Line>();
  for (const line of lines.filter(({ kind }) => kind !== 'ordinary')) {
    const twin = byId.get(line.id);
    if (twin) throw lineError(line.number, `line ${twin.number} has the same first name`);
    byId.set(line.id, line);
  }

  function lineOf({ id }: Reference, from: Line): Line {
    const line = byId.get(id);
    if (!line) throw lineError(from.number, `no line has "${id}" as its first name`);
    return line;
  }

  function follow(facet: Facet, withBroader: boolean, path: Line[] = []): Facet[] {
    const { line } = facet;
    if (path.includes(line)) throw lineError(line.number, 'it refers to itself, directly or through others');
    const references: Reference[] = withBroader ? [...line.parts, ...line.broader] : line.parts;
    const others = references.flatMap((reference) => {
      const other = { line: lineOf(reference, line), isFor: facet.isFor || reference.isFor };
      return follow(other, withBroader, [...path, line]);
    });
    return line.parts.length > 0 ? others : [facet, ...others];
  }

  function senseOf(line: Line): Sense {
    if (line.kind === 'ordinary') return emptySense('ordinary');
    const parts = follow({ line, isFor: false }, false);
    const all = follow({ line, isFor: false }, true);
    return {
      kind: line.kind,
      cues: line.cues.map((cue) => tokenOf(lineOf(cue, line).id, 'thing')),
      // A bed without a mattress may well come with other bedding.
      gives: byRole((role) => [
        ...new Set(
          (role === 'without' ? parts : all).map((part) => tokenOf(part.line.id, roleOf(part, role))),
        ),
      ]),
      // "Bike helmet" is also content with a bicycle that comes with a helmet.
      asks: byRole((role) =>
        parts.map((part) => {
          const own = roleOf(part, role);
          return (own === 'for' ? [own, 'thing' as const] : [own]).map((each) => tokenOf(part.line.id, each));
        }),
      ),
    };
  }

  return new Map(lines.map((line) => [line, senseOf(line)]));
}
