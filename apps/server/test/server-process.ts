import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApi } from '@vqc/api';
import type { SignIn } from '@vqc/models';
import { root } from '../../../scripts/lib/commands.js';
import { freePort } from '../../../scripts/lib/ports.js';
import { type Program, startProgram } from './program';

export const COMMAND = join(root, 'bin/virtual-queue-counter.js');

export interface ServerProcess {
  url: string;
  /** Its settings, for a second command or server on the same data. */
  env: { DATA_DIR: string; PORT: string } & NodeJS.ProcessEnv;
  /** The process of the latest start. */
  program: Program;
  /** Starts it again after `program.stop()`, on the same port and data. */
  start(): Promise<void>;
  /** Signs in with the code that the server prints. */
  signIn(email?: string): Promise<SignIn>;
  /** Runs another command, such as `backup FILE`, with the same settings. */
  run(...args: string[]): Promise<{ code: number | null; output: string }>;
  /** Kills it and deletes its folder. */
  close(): Promise<void>;
}

/** Starts the built server as an operator would, with rate limits off unless `settings` say so. */
export async function startServerProcess(settings: NodeJS.ProcessEnv = {}): Promise<ServerProcess> {
  const folder = await mkdtemp(join(tmpdir(), 'vqc-data-'));
  const env = { DATA_DIR: folder, PORT: `${await freePort()}`, RATE_LIMITS: 'off', ...settings };
  const url = `http://127.0.0.1:${env.PORT}`;
  const api = createApi({ baseUrl: () => url, token: () => null });

  async function launch(): Promise<Program> {
    const program = startProgram([COMMAND, 'serve'], env);
    await program.nextOutput(/http:\S+\/app/);
    return program;
  }

  const server: ServerProcess = {
    url,
    env,
    program: await launch(),
    async start() {
      server.program = await launch();
    },
    async signIn(email = `${randomUUID()}@example.com`) {
      const printed = server.program.nextOutput(new RegExp(`code for ${email}: (\\d{6})`));
      const [refusal] = await api.requestCode({ email });
      if (refusal) throw new Error(refusal.message);
      const [, code = ''] = await printed;
      const [error, signIn] = await api.verifyCode({ email, code });
      if (error) throw new Error(error.message);
      return signIn;
    },
    async run(...args) {
      const program = startProgram([COMMAND, ...args], env);
      return { code: await program.exited, output: program.output() };
    },
    async close() {
      await server.program.stop('SIGKILL');
      await rm(folder, { recursive: true, force: true });
    },
  };
  return server;
}
