import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Expo's SDK reads its address once. With a port that fetch refuses, no test can reach the real service.
    env: { EXPO_BASE_URL: 'http://127.0.0.1:9' },
    include: ['{apps,packages}/*/src/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
