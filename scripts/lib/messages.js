import { join } from 'node:path';
import { root } from './commands.js';
import { whenChanged } from './stamps.js';

/**
 * Compiles the guests' messages, which the pages, the app and their tests import.
 * @returns {Promise<void>}
 */
export function buildMessages() {
  const folder = 'packages/ui/dist';
  const inputs = ['packages/ui/src/messages', 'packages/ui/scripts', 'pnpm-lock.yaml'];
  return whenChanged({ folder, inputs }, async () => {
    // Imported late: on a fresh clone this file loads before anything is installed.
    const { compileMessages } = await import('../../packages/ui/scripts/compile-messages.js');
    await compileMessages(join(root, folder));
  });
}
