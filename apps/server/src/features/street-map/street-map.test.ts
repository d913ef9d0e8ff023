import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../testing/server';

/** A PMTiles file, version 3, uncompressed, whose only tile is 0/0/0. */
function oneTile(tile: string) {
  const directory = Buffer.from([1, 0, 1, tile.length, 1]);
  const header = Buffer.alloc(127);
  header.write('PMTiles\x03');
  for (const [at, value] of [
    [8, 127],
    [16, directory.length],
    [56, 127 + directory.length],
    [64, tile.length],
  ])
    header.writeUInt32LE(value, at);
  header.set([1, 1, 1, 0, 1], 97);
  return Buffer.concat([header, directory, Buffer.from(tile)]);
}

function mapFolder(files) {
  const folder = mkdtempSync(join(tmpdir(), 'free-goods-map-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const name of ['fonts/Noto Sans Regular', 'sprites'])
    mkdirSync(join(folder, name), { recursive: true });
  for (const [name, content] of Object.entries(files)) writeFileSync(join(folder, name), content);
  return folder;
}

test('the style names only this server, which serves its tiles, fonts and sprites and nothing else', async () => {
  const MAP_DIR = mapFolder({
    'town.pmtiles': oneTile('streets'),
    'fonts/Noto Sans Regular/0-255.pbf': 'letters',
    'sprites/light@2x.png': 'icons',
    '0-255.pbf': 'outside',
  });
  const { url, nobody } = await startServer({ MAP_DIR });
  const { glyphs, sprite, sources } = await (
    await fetch((await nobody.get('/server')).body.mapStyleUrl)
  ).json();
  const tile = (place) => sources.protomaps.tiles[0].replace('{z}/{x}/{y}', place);
  const font = (name) => glyphs.replace('{fontstack}', name).replace('{range}', '0-255');
  const answers = [];
  for (const address of [
    tile('0/0/0'),
    font('Noto Sans Regular'),
    `${sprite}@2x.png`,
    tile('1/1/1'),
    tile('1/2/0'),
    font('..%2F'),
    `${sprite}.json`,
  ]) {
    expect(new URL(address).origin).toBe(url);
    const response = await fetch(address);
    answers.push(response.status === 200 ? await response.text() : response.status);
  }
  expect(answers).toEqual(['streets', 'letters', 'icons', 204, 404, 404, 404]);
});

test.each([{}, { 'town.pmtiles': 'something else' }])(
  'a folder without tiles stops the start: %o',
  async (files) => {
    await expect(startServer({ MAP_DIR: mapFolder(files) })).rejects.toThrow('MAP_DIR');
  },
);
