// Catches imports that only the web accepts. The bundles themselves are not kept.
import { run } from './steps.mjs';

run(
  'npx expo export --platform ios --platform android --no-bytecode --output-dir .cache/phones',
  'apps/mobile',
);
