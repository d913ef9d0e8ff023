import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Tells the service worker which files the first screen needs. A new version replaces all that it has stored. */
export function completeServiceWorker(webRoot) {
  const page = readFileSync(join(webRoot, 'index.html'), 'utf8');
  const scripts = [...page.matchAll(/<script src="\/app\/([^"]+)"/g)].map(([, path]) => path);
  const version = createHash('sha256').update(page).update(readFileSync('package-lock.json')).digest('hex');
  const build = { version: version.slice(0, 16), files: ['index.html', ...scripts] };
  const path = join(webRoot, 'sw.js');
  writeFileSync(path, `const BUILD = ${JSON.stringify(build)};\n${readFileSync(path, 'utf8')}`);
}
