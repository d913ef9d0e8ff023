import { defineConfig } from '@playwright/test';
import { browserPath } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: '50%',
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
