import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { serverApi } from '@free-goods/domain/server';
import { route } from '../../infra/http/routes';
import type { Settings } from '../../infra/settings';

/** The operator's file of that name, or else ours. */
async function readText({ legalDir }: Settings, name: string): Promise<string> {
  const own = legalDir && join(legalDir, name);
  return new TextDecoder().decode(
    await readFile(own && existsSync(own) ? own : new URL(`./texts/${name}`, import.meta.url)),
  );
}

export const legalRoute = route(serverApi.legal, async ({ settings }, { query: { language } }) => ({
  rules: await readText(settings, `rules.${language}.md`),
  privacy: await readText(settings, `privacy.${language}.md`),
}));
