import { defineConfig } from 'vitest/config';

// *.test.ts runs here, on Node. The phone's *.test.tsx files run under Jest's native presets.
export default defineConfig({
  test: {
    include: ['{apps,packages,dev,test,bench}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker holds a server's pool, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
  },
});
