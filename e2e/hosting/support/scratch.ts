import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base } from '@playwright/test';

/** Notes work for the end of the test. The last noted is done first. */
export type Later = (undo: () => unknown) => void;

export const test = base.extend<{ later: Later }>({
  later: async ({ browserName: _ }, use) => {
    const undos: (() => unknown)[] = [];
    await use((undo) => undos.unshift(undo));
    for (const undo of undos) await undo();
  },
});

export function scratchFolder(later: Later): string {
  const folder = mkdtempSync(join(tmpdir(), 'vqc-hosting-'));
  later(() => rmSync(folder, { recursive: true, maxRetries: 5 }));
  return folder;
}
