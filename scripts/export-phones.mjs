// Checks the native projects, then bundles for both phones to catch imports that only the web accepts.
import { run } from './steps.mjs';

run('node scripts/check-prebuild.mjs');
run(
  'npx expo export --platform ios --platform android --no-bytecode --output-dir .cache/phones',
  'apps/mobile',
);
