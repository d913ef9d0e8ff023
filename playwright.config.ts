import { defineConfig } from '@playwright/test';
import { browserPath } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: '50%',
  // A shared machine can stall past the five seconds that a badge may take. The report names such a test as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: browserPath(),
      // One name stands for a server on the Wi-Fi. No other name resolves, so no test can leave this machine.
      args: [
        '--host-resolver-rules=MAP goods.test 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
        '--no-proxy-server',
      ],
    },
  },
});
