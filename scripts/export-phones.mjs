// Checks the native projects, then bundles for both phones to catch imports that only the web accepts.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { run } from './steps.mjs';

run('node scripts/check-prebuild.mjs');
run(
  'npx expo export --platform ios --platform android --no-bytecode --source-maps --output-dir .cache/phones',
  'apps/mobile',
);

const NOT_FOR_PHONES = /\/testing\/|\.test\.|\.web\./;

for (const platform of ['ios', 'android']) {
  const folder = `apps/mobile/.cache/phones/_expo/static/js/${platform}`;
  const own = readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(`${folder}/${name}`, 'utf8')).sources)
    .filter((source) => !source.includes('node_modules'));
  assert(
    own.some((source) => source.endsWith('/platform/sentry.ts')),
    `The ${platform} bundle lacks a native half.`,
  );
  assert.deepEqual(
    own.filter((source) => NOT_FOR_PHONES.test(source)),
    [],
    `The ${platform} bundle holds code for tests or the web.`,
  );
}
console.error('The bundles hold no code for tests or the web.');
