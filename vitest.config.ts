import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['**/*.test.{ts,tsx}'],
    // Jest renders the phone app.
    exclude: ['**/node_modules/**', 'apps/mobile/**'],
    // Generous, so that a busy two-core machine fails no test. Speed is measured in bench/.
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000, interval: 20 } },
  },
});
