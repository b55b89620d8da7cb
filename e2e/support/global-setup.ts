import { chromiumPath } from '../../scripts/lib/programs.js';

/** Installs a missing Chromium once, before the workers start and each look for it. */
export default async function globalSetup(): Promise<void> {
  await chromiumPath();
}
