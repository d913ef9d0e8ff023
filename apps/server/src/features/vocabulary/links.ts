/** The small words that say how the things in a text relate, in English, Italian and German. */
export const LINKS = {
  /** Changes nothing. */
  article: [
    'a, an, s, some, any, all, this, these, is, are',
    'un, uno, una, questo, questa, tutti, tutte, sono',
    'ein, eine, einen, einem, einer, alle, ist, sind',
  ],
  /** What follows is taken as known, so a later statement only mentions it. */
  definite: [
    'the, my, our, your',
    'il, lo, la, l, i, gli, le, mio, mia, miei, mie, nostro, nostra, nostri, nostre',
    'der, die, das, den, dem, mein, meine, meinen, meinem, meiner, unser, unsere, unseren, unserem, unserer',
  ],
  /** Its statement adds to the offer: "the chairs are included". */
  also: [
    'also, too, as well, included, thrown in',
    'anche, pure, inoltre, incluso, inclusa, inclusi, incluse, compreso, compresa, compresi, comprese',
    'auch, dazu, dabei, ausserdem, ebenfalls, inbegriffen',
  ],
  /** "A set of chairs" is chairs. */
  lot: [
    'set, sets, pair, pairs, bundle, lot, lots, collection, pack, packs',
    'set, paio, paia, coppia, lotto, collezione, servizio, serie, pacco, pacchi, confezione, confezioni',
    'Set, Sets, Paar, Paket, Sammlung, Konvolut, Garnitur, Packung, Packungen',
  ],
  count: [
    'one, two, three, four, five, six, seven, eight, ten',
    'due, tre, quattro, cinque, sei, sette, otto, dieci',
    'zwei, drei, vier, fünf, sechs, sieben, acht, zehn',
  ],
  /** What follows comes with the thing before. */
  with: [
    'with, plus, including, includes, incl',
    'con, col, compreso di, completo di, completa di',
    'mit, inkl, inklusive, plus',
  ],
  /** What follows is offered, or sought, in its own right. */
  opening: [
    'but, to, free, for free, for sale, for collection, giving away, looking for, wanted, need, needed',
    'ma, regalo, cedo, offro, dono, gratis, in regalo, da regalare, cerco, cercasi, serve, servono',
    'aber, zu, gratis, kostenlos, verschenke, verschenken, gebe, abzugeben, biete, suche, gesucht, brauche',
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
    'in, on, at, under, behind, above, next to, from, into, as, by, about, shaped like, instead of, rather than, go with, goes with, used with, replaced by, replaced with, switched to, upgraded to, because of',
    'da, dal, dalla, a, ad, al, alla, all, in, nel, nella, su, sul, sulla, sotto, dietro, sopra, a forma di, invece di, al posto di, usato con, usata con, sostituito con, sostituita con',
    'in, im, ins, an, am, ans, auf, aufs, unter, hinter, über, neben, als, bei, beim, statt, anstatt, wegen, durch, passt zu, passend zu',
  ],
  /** After a thing, the next is not offered: "legs of a table". */
  of: ['of, made of', 'di, d, del, dello, della, dell, dei, degli, delle', 'aus, von, vom, des, eines'],
  without: [
    'without, no, not, except, minus, needs, requires',
    'senza, non, no, niente, nessun, nessuna, tranne, privo di, priva di, non e, richiede, necessita',
    'ohne, kein, keine, keinen, nicht, ausser, braucht, benötigt',
  ],
  /** Denies the thing before it where the statement ends, and otherwise the thing after it. */
  missing: [
    'missing, not included, excluded, excluding, not available, not include, lost, gone, already gone, already taken, removed, stays, stay, staying, sold, already sold, has gone, not for sale, not on offer',
    'manca, mancano, mancante, mancanti, escluso, esclusa, esclusi, escluse, non incluso, non inclusa, non inclusi, non incluse, non e incluso, non e inclusa, non sono inclusi, non sono incluse, non compreso, non compresa, non compresi, non comprese, non e compreso, non e compresa, non include, perso, persa, persi, perse, smarrito, smarrita, resta, restano, non c e, gia dato, gia data, venduto, venduta, rimane, rimangono',
    'fehlt, fehlen, nicht dabei, nicht mit dabei, nicht inbegriffen, nicht enthalten, nicht inklusive, nicht vorhanden, nicht dazu, exkl, verloren, weg, schon weg, bereits weg, bleibt, bleiben, nicht mehr da, nicht mehr vorhanden, verkauft, vergeben, schon vergeben, bereits vergeben, behalte ich, behalten wir',
  ],
} as const;

export type Link = keyof typeof LINKS;
