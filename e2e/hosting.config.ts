import { defineConfig } from '@playwright/test';
import config from './playwright.config';

export default defineConfig({
  ...config,
  testDir: 'hosting',
  testIgnore: [],
  globalSetup: './hosting/support/programs.ts',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {},
});
