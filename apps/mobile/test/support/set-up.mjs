import { tsImport } from 'tsx/esm/api';
import { freePort } from '../../../../scripts/lib/ports.js';
import { compileStyles } from './compile-styles.mjs';

/** One style sheet and one demo server for the whole run. Each test makes accounts and venues of its own. */
export default async function setUp() {
  process.env.NATIVE_STYLES = await compileStyles();
  const { startProgram } = await tsImport('../../../server/test/program.ts', import.meta.url);
  const port = await freePort();
  globalThis.server = startProgram(['../../bin/virtual-queue-counter.js', 'demo'], {
    PORT: String(port),
    RATE_LIMITS: 'off',
  });
  await globalThis.server.nextOutput(/http:\S+\/app/);
  process.env.EXPO_PUBLIC_SERVER_URL = `http://127.0.0.1:${port}`;
}
