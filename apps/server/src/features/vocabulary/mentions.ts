// What a text says after its offer often names things that stay behind.
import { isNumber, kindOf, type Phrase } from './phrases';
import type { Role } from './senses';

function clausesOf(phrases: Phrase[]): Phrase[][] {
  const clauses: Phrase[][] = [];
  for (const phrase of phrases) {
    if (phrase.opensClause || clauses.length === 0) clauses.push([]);
    clauses.at(-1)?.push(phrase);
  }
  return clauses;
}

/** It says something of its things, where an entry of a list only names them. */
function isRemark(clause: Phrase[]): boolean {
  const kinds = clause.filter((phrase) => !isNumber(phrase)).map(kindOf);
  return !kinds.includes('also') && (kinds.includes('ordinary') || kinds.includes(undefined));
}

/** The things after "the" or "our", unless they are being given away, or come with the offer. */
function knownThingsIn(clause: Phrase[]): Phrase[] {
  let isKnown = false;
  return clause.filter((phrase, index) => {
    const [before, kind] = [kindOf(clause[index - 1]), kindOf(phrase)];
    if (kind === 'definite' && before !== 'definite') isKnown = before !== 'opening' && before !== 'with';
    else if (kind === 'article' || kind === 'with' || kind === 'opening') isKnown = false;
    return isKnown && kind === 'good';
  });
}

/** "Ironing board. We are keeping the iron". */
function findRemarks(phrases: Phrase[]): void {
  const offered = new Set<string | undefined>();
  const isOffered = ({ senses }: Phrase): boolean =>
    senses.some(({ gives }) => gives.thing.some((token) => offered.has(token)));
  for (const clause of clausesOf(phrases)) {
    if (offered.size > 0 && isRemark(clause))
      for (const phrase of knownThingsIn(clause))
        if (phrase.role === 'thing' && !isOffered(phrase)) phrase.role = 'for';
    for (const phrase of clause)
      if (kindOf(phrase) === 'good' && phrase.role === 'thing') offered.add(phrase.senses[0]?.gives.thing[0]);
  }
}

/** "Guitar strings. I sold the guitar": what an earlier clause only mentioned, a later one does not offer. */
function keepMentions(phrases: Phrase[]): void {
  const firstRoles = new Map<string | undefined, Role>();
  let earlier = new Map(firstRoles);
  for (const phrase of phrases) {
    if (phrase.opensClause) earlier = new Map(firstRoles);
    const [sense] = kindOf(phrase) === 'good' ? phrase.senses : [];
    if (!sense) continue;
    if (phrase.role === 'thing' && earlier.get(sense.gives.thing[0]) === 'for') phrase.role = 'for';
    for (const token of sense.gives.thing) if (!firstRoles.has(token)) firstRoles.set(token, phrase.role);
  }
}

export function findMentions(phrases: Phrase[]): void {
  findRemarks(phrases);
  keepMentions(phrases);
}
