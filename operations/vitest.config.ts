import { defineConfig } from 'vitest/config';

// These tests run the built server against real PostgreSQL and SeaweedFS, so they are no part of `npm test`.
export default defineConfig({
  test: { dir: 'operations', include: ['**/*.test.ts'], testTimeout: 240_000, hookTimeout: 120_000 },
});
