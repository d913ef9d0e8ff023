/** The small words that say how the things in a text relate, in English, Italian and German. */
export const LINKS = {
  /** Changes nothing. */
  article: [
    'a, an, the, s, some, any, all, my, our, your, this, these, is, are',
    'il, lo, la, l, i, gli, le, un, uno, una, mio, mia, miei, mie, nostro, nostra, questo, questa, tutti, tutte, sono',
    'der, die, das, den, dem, ein, eine, einen, einem, einer, mein, meine, meinen, unser, unsere, alle, ist, sind',
  ],
  /** "A set of chairs" is chairs. */
  lot: [
    'set, sets, pair, pairs, bundle, lot, lots, collection, pack, packs',
    'set, paio, paia, coppia, lotto, collezione, servizio, serie, pacco, pacchi, confezione, confezioni',
    'Set, Sets, Paar, Paket, Sammlung, Konvolut, Garnitur, Packung, Packungen',
  ],
  /** What follows is offered, or sought, in its own right. */
  with: [
    'with, plus, including, includes, incl, but, to, free, for free, for sale, for collection, giving away, looking for, wanted, need, needed, one, two, three, four, five, six, eight, ten',
    'con, col, compreso di, completo di, completa di, ma, regalo, cedo, offro, dono, gratis, in regalo, da regalare, cerco, cercasi, serve, servono, due, tre, quattro, cinque, sei, otto, dieci',
    'mit, inkl, inklusive, plus, dazu, aber, zu, gratis, kostenlos, verschenke, verschenken, gebe, abzugeben, biete, suche, gesucht, brauche, zwei, drei, vier, fünf, sechs, acht, zehn',
  ],
  and: ['and, or, nor', 'e, ed, o, oppure, né', 'und, oder, sowie'],
  /** What follows is not offered, and nor is the rest of its list: "for phones and tablets". */
  for: [
    'for, fits, compatible with',
    'per, compatibile con',
    'für, fuer, fürs, fuers, zum, zur, kompatibel mit',
  ],
  /** The next thing is not offered: "casco da bici", "fits under a desk". */
  at: [
    'in, on, at, under, behind, above, next to, from, into, as, by',
    'da, dal, dalla, a, ad, al, alla, all, in, nel, nella, su, sul, sulla, sotto, dietro, sopra',
    'in, im, ins, an, am, ans, auf, aufs, unter, hinter, über, neben, als, bei, beim',
  ],
  /** After a thing, the next is not offered: "legs of a table". */
  of: ['of, made of', 'di, d, del, dello, della, dell, dei, degli, delle', 'aus, von, vom, des, eines'],
  without: [
    'without, no, not, except, minus',
    'senza, non, no, niente, nessun, nessuna, tranne, privo di, priva di, non e',
    'ohne, kein, keine, keinen, nicht, ausser',
  ],
  /** Denies the thing before it at the end of a clause, and the thing after it elsewhere. */
  missing: [
    'missing, not included, excluded, excluding, not available, not include',
    'manca, mancano, mancante, mancanti, escluso, esclusa, esclusi, escluse, non incluso, non inclusa, non inclusi, non incluse, non e incluso, non e inclusa, non sono inclusi, non sono incluse, non compreso, non compresa, non compresi, non comprese, non e compreso, non e compresa, non include',
    'fehlt, fehlen, nicht dabei, nicht mit dabei, nicht inbegriffen, nicht enthalten, nicht inklusive, nicht vorhanden, nicht dazu, exkl',
  ],
} as const;

export type Link = keyof typeof LINKS;
