import { parseSearch, searchTermsOf } from '@free-goods/domain/text';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { explainerOf, fits, isToken, namesIn, needOf, searchOf, termsOf } from '.';
import { lexicon } from './lexicon';

const finds = (query, text) => fits(searchOf(query), termsOf(text));
const meets = (item, text) => fits(needOf(item), termsOf(text));

describe('a query finds', () => {
  it.each([
    ['another language', 'Stuhl', 'Regalo una sedia'],
    ['a plural', 'sedie', 'One old chair'],
    ['a plural with an umlaut', 'chair', 'Vier Stühle'],
    ['an umlaut spelled out', 'sedia', 'Vier Kuechenstuehle'],
    ['an irregular plural', 'coltello', 'Set of knives'],
    ['past its articles', 'un divano', 'Couch zu verschenken'],
    ['a compound by its parts', 'sedia di legno', 'Alter Holzstuhl'],
    ['the parts of its compound', 'Holzstuhl', 'Chair, solid oak'],
    ['a compound with an unknown first part', 'chair', 'Alter Biedermeierstuhl'],
    ['a set', 'pentole', 'Neues Topfset'],
    ['a name of several words', 'Kaffeemaschine', 'Macchina per il caffè'],
    ['a name written apart', 'libreria', 'White book case'],
    ['a kind of the thing', 'tavolo', 'Couchtisch aus Glas'],
    ['a member of the group', 'Möbel', 'Comodino bianco'],
    ['Swiss usage', 'bicicletta', 'Gebe mein Velo ab'],
    ['Austrian usage', 'fridge', 'Eiskasten, funktioniert'],
    ['British by American usage', 'stroller', 'Pushchair with rain cover'],
    ['an accessory', 'casco da bici', 'Velohelm für Kinder'],
    ['what comes with a thing', 'Stühle', 'Tavolo con 4 sedie'],
    ['what fills a box', 'libri', 'A box of books'],
    ['a thing named twice', 'Barbie Puppe', 'Bambola Barbie'],
    ['the thing after a closed "for"', 'sofa', 'Per trasloco regalo divano'],
    ['the next thing of a list', 'gloves', 'Casco da bici e guanti'],
    ['a thing that lacks a piece', 'jigsaw', 'Puzzle missing one piece'],
    ['a thing for dolls', 'Puppenstuhl', 'Sedia per le bambole'],
    ['a box for toys', 'scatola', 'Large toy box'],
    ['what a thing implies', 'camping tent', 'Zelt für 4 Personen'],
    ['a thing for pets', 'coperta per cani', 'Weiche Hundedecke'],
    ['a thing that only pets have', 'gabbia', 'Hamster cage'],
    ['either meaning of a name', 'Zelt', 'Regalo una tenda'],
    ['a rare meaning, by its cue', 'tyre', 'Mantel für ein Velo'],
    ['a shared lack', 'letto senza materasso', 'Bett ohne Matratze'],
    ['a false friend in its own language', 'pantaloni', 'Blaue Hose, kaum getragen'],
    ['what a later sentence adds', 'sedie', 'Esstisch. Die Stühle gibt es auch dazu.'],
    ['what a later sentence gives away', 'Stühle', 'Tavolo tondo. Regalo le sedie a chi passa.'],
    ['each entry of a list', 'Lampe', 'Svuoto tutto: il tavolo, le sedie, la lampada'],
    ['a kind of what was offered', 'armadio', 'Möbel abzugeben. Der Kleiderschrank hat Kratzer.'],
    ['a loanword', 'felpa', 'Regalo hoodie in ottimo stato'],
    ['plain words beside a translated one', 'sedia ikea', 'IKEA chair'],
  ])('%s: "%s" finds "%s"', (_, query, text) => {
    expect(finds(query, text)).toBe(true);
  });
});

describe('a query misses', () => {
  it.each([
    ['a compound that is another thing', 'shoe', 'Warme Handschuhe'],
    ['such a compound inside a longer one', 'scarpe', 'Neue Arbeitshandschuhe'],
    ['a name that is another thing', 'Stuhl', 'Sedia a rotelle pieghevole'],
    ['an adjective that ends like a thing', 'tavolo', 'Sehr praktische Kommode'],
    ['a verb that ends like a thing', 'blanket', 'Viel zu entdecken'],
    ['the group, when it asks for a kind', 'Couchtisch', 'Tavolo grande'],
    ['other chairs, when it asks for an unknown kind', 'Melkstuhl', 'Sedia di legno'],
    ['another material', 'Holzstuhl', 'Sedia di plastica'],
    ['a German accessory', 'bici', 'Fahrradhelm, Grösse M'],
    ['an English accessory', 'Fahrrad', 'Bike helmet'],
    ['an Italian accessory', 'bike', 'Casco da bici'],
    ['an Italian accessory without a link', 'bike', 'Casco nuovo bici'],
    ['what a thing is for', 'divano', 'Cover for an IKEA Ektorp sofa'],
    ['the rest of that list', 'Drucker', 'Cable for scanners and printers'],
    ['where a thing stands', 'scrivania', 'Heater, goes under a desk'],
    ['the whole of a part', 'Tisch', 'Gambe di un tavolo'],
    ['a thing for dolls', 'chair', 'Sedia per le bambole'],
    ['a toy that is named after the thing', 'tavolo', 'Kleiner Puppentisch'],
    ['the inside of a toy', 'Töpfe', 'Play kitchen with pots'],
    ["what is a doll's", 'Kleiderschrank', "Doll's wardrobe, pink"],
    ['what a later sentence keeps', 'sedie', 'Tisch. Die Stühle brauchen wir noch.'],
    ['what only shows in the photo', 'Vase', 'Tavolino basso. Il vaso in foto era per bellezza.'],
    ['the reason for giving', 'divano', 'Round rug, our new sofa hides it'],
    ['what is lost', 'charger', 'Telefono, caricatore perso ma funziona'],
    ['what is still needed', 'Akku', 'Laptop, needs a new battery'],
    ['a thing for animals', 'tappeto', 'Horse rug, waterproof'],
    ['the same in Italian', 'blanket', 'Coperta per cani'],
    ['the meaning that its neighbours rule out', 'Vorhang', 'Tenda verde con picchetti'],
    ['a rare meaning without its cue', 'tyre', 'Schöner Mantel'],
    ['"ohne"', 'mattress', 'Bett ohne Lattenrost und Matratze'],
    ['"senza"', 'Matratze', 'Letto senza il materasso'],
    ['"without"', 'materasso', 'Bed without a foam mattress'],
    ['"not included"', 'materasso', 'Bed, mattress and pillows are not included'],
    ['"non incluso"', 'Matratze', 'Letto, il materasso non è incluso'],
    ['an English hose', 'pantaloni', 'Green hose for the garden'],
    ['a German "hat"', 'cappello', 'Der Schrank hat einen Kratzer'],
    ['English rock', 'gonna', 'Lots of records, mostly rock'],
    ['a German Boot', 'stivali', 'Kleines Boot mit Paddel'],
    ['an English hut', 'cappello', 'A little hut with a red roof'],
    ['an English mantel', 'cappotto', 'Wooden mantel, very old'],
    ['an Italian camera', 'Fotoapparat', 'Svuoto la camera, regalo tutto'],
    ['an English pile', 'Akku', 'A pile of old magazines'],
    ['Italian scale', 'Waage', 'Armadio, ci sono le scale'],
    ['a book that was "letto"', 'bed', 'Romanzo mai letto'],
    ['the time of day', 'clock', 'Sofa, Abholung ab 18 Uhr'],
    ['a word that could be either', 'trousers', 'Hose XYZ 2000'],
  ])('%s: "%s" misses "%s"', (_, query, text) => {
    expect(finds(query, text)).toBe(false);
  });
});

describe('terms', () => {
  const names = fc.constantFrom(...lexicon.entries.keys());
  const piece = fc.oneof(
    names,
    names,
    fc.string({ unit: 'binary', maxLength: 4 }),
    fc.string({ maxLength: 4 }),
  );
  const texts = fc
    .array(fc.tuple(piece, fc.constantFrom(' ', ' ', ' di ', ' ohne ', ', ', '-', '', '™')), { maxLength: 8 })
    .map((pieces) => pieces.flat().join(''));

  it('leave everything findable that plain search finds', () => {
    const cuts = fc.array(fc.tuple(fc.nat(), fc.integer({ min: 1, max: 20 })), {
      minLength: 1,
      maxLength: 4,
    });
    let plainHits = 0;
    fc.assert(
      fc.property(texts, cuts, (text, picks) => {
        const words = text.split(' ');
        const query = picks.map(([index, length]) => words[index % words.length].slice(0, length)).join(' ');
        if (!fits(parseSearch(query), searchTermsOf(text))) return;
        plainHits++;
        expect(finds(query, text)).toBe(true);
      }),
      { seed: 8, numRuns: 3000 },
    );
    expect(plainHits).toBeGreaterThan(2000);
  });

  it('are the plain terms, and tokens of letters and digits between two marks', () => {
    fc.assert(
      fc.property(texts, (text) => {
        const terms = termsOf(text);
        expect(terms.filter((term) => !isToken(term))).toEqual(searchTermsOf(text));
        for (const token of terms.filter(isToken)) expect(token).toMatch(/^#[a-z0-9]+#$/);
      }),
      { seed: 8, numRuns: 500 },
    );
  });

  it('take no token from a typed one, nor from an endless word', () => {
    expect(searchOf('#chai#')).toEqual([['chai']]);
    expect(termsOf('bett'.repeat(125))).toEqual(['bett'.repeat(125)]);
  });

  it('keep the linking words of a query that has no others', () => {
    expect(searchOf('the')).toEqual([['the']]);
    expect(searchOf(' ?! ')).toEqual([]);
  });
});

describe("a campaign's item", () => {
  it.each([
    ['4 sedie per bambini', 'Kinderstuhl aus Holz', true],
    ['4 sedie per bambini', 'Office chair', false],
    ['Winterjacken (Grösse M)', 'Giacca invernale, taglia XL', true],
    ['Winterjacken Gr. 128, sauber', 'Down jacket', true],
    ['Winterjacken (Grösse M)', 'Summer jacket', false],
    ['Warm red blankets', 'Coperta blu', true],
    ['Decent guitars', 'Gitarre mit Tasche', true],
    ['Bikes', 'Bike helmet', false],
    ['Bed', 'Bedside table', false],
    ['Tavolo con sedie', 'Vier Stühle', false],
    ['Tavolo con sedie', 'Esstisch', true],
    ['Winter coats, hats or scarves', 'Sciarpa di lana', true],
    ['Winter coats, hats or scarves', 'Cappotto estivo', false],
    ['Guitar capos', 'Acoustic guitar', false],
    ['Guitar capos', 'Two capos for a guitar', true],
    ['2 Didgeridoo', 'Old didgeridoo', true],
    ['Kazoo', 'Kazoophone', false],
  ])('"%s" and "%s": %s', (item, text, expected) => {
    expect(meets(item, text)).toBe(expected);
  });

  it.each(['', '4', 'Grösse XL', '(sedie)', 'per bambini'])('"%s" needs nothing', (item) => {
    expect(needOf(item)).toEqual([]);
  });

  it('stays a small search, however long its list', () => {
    const item = 'Holzstuhl, Glastisch, Ledersofa, Winterjacke, Kinderbuch, Wollschal, Gartenbank';
    expect(needOf(item).length).toBeLessThanOrEqual(16);
    expect(meets(item, 'Glass table')).toBe(true);
  });
});

describe('the explanation', () => {
  it.each([
    ['sedia', 'Old Chair, free', [['sedia', 'Chair']]],
    ['chair', '🎁 Größe: ½ m. Zwei Stühle', [['chair', 'Stühle']]],
    ['sedia di legno', 'Alter Holzstuhl', [['sedia di legno', 'Holzstuhl']]],
    ['Holzstuhl', 'Una sedia in legno', [['Holzstuhl', 'sedia in legno']]],
    ['Holzstuhl', 'Chair from the sixties, oak', [['Holzstuhl', 'Chair … oak']]],
    ['Kaffeemaschine Saeco', 'Macchina del caffè Saeco', [['Kaffeemaschine', 'Macchina del caffè']]],
    [
      'divano rosso',
      'Red couch',
      [
        ['divano', 'couch'],
        ['rosso', 'Red'],
      ],
    ],
    ['chair', 'Two chairs', []],
    ['sedia rossa', 'Blue chair', []],
  ])('of "%s" for "%s"', (query, text, pairs) => {
    const terms = termsOf(text);
    const stored = { description: text, terms: ` ${terms.join(' ')}`, names: namesIn(text) };
    expect((fits(searchOf(query), terms) && explainerOf(query)(stored)) || []).toEqual(
      pairs.map(([asked, found]) => ({ asked, found })),
    );
  });
});
