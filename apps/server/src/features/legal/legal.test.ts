import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../../testing/server';

test("the operator's files replace ours one by one, and their contact is public", async () => {
  const LEGAL_DIR = await mkdtemp(join(tmpdir(), 'free-goods-legal-'));
  onTestFinished(() => rm(LEGAL_DIR, { recursive: true }));
  await writeFile(join(LEGAL_DIR, 'rules.de.md'), '\ufeff# Unsere Regeln');
  const { nobody } = await startServer({ LEGAL_DIR, OPERATOR_CONTACT: 'post@goods.example' });
  const read = async (language) => (await nobody.get(`/share/legal?language=${language}`)).body;

  expect(await read('de')).toEqual({
    rules: '# Unsere Regeln',
    privacy: expect.stringContaining('Deine Rechte'),
  });
  const texts = (await Promise.all(['de', 'en', 'it'].map(read))).flatMap(Object.values);
  expect(new Set(texts).size).toBe(6);
  expect((await read('../privacy.en')).code).toBe('VALIDATION');
  expect((await nobody.get('/server')).body.operatorContact).toBe('post@goods.example');
});
