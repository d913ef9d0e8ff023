import { defineConfig } from 'vitest/config';

// These tests run the built server against real PostgreSQL and SeaweedFS, so they are no part of `npm test`.
export default defineConfig({
  test: {
    include: ['operations/*.test.ts'],
    // Much of their time is waiting, so the two slow installs run beside the rest.
    maxWorkers: 3,
    testTimeout: 300_000,
    hookTimeout: 120_000,
  },
});
