import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { SignIn } from '@vqc/models';
import { root } from '../../../scripts/lib/commands.js';
import { freePort } from '../../../scripts/lib/ports.js';
import { apiAt, ok } from './people';
import { type Program, startProgram } from './program';

/** `npm run test:install` names the one that it has installed. */
export const COMMAND = process.env.TEST_COMMAND ?? join(root, 'bin/virtual-queue-counter.js');

/** Settings under which a command finds every name on loopback. */
export const LOOPBACK_NAMES = {
  NODE_OPTIONS: `--import=${new URL('loopback-names.js', import.meta.url)}`,
};

export interface Outcome {
  code: number | null;
  output: string;
}

async function outcomeOf(program: Program): Promise<Outcome> {
  return { code: await program.exited, output: program.output() };
}

export function runCommand(args: string[], env?: NodeJS.ProcessEnv): Promise<Outcome> {
  return outcomeOf(startProgram([COMMAND, ...args], env));
}

export interface ServerProcess {
  url: string;
  /** Its settings, for a second command or server on the same data. */
  env: { DATA_DIR: string; PORT: string } & NodeJS.ProcessEnv;
  /** The process of the latest start. */
  program: Program;
  /** Starts it again after `program.stop()`, on the same port and data. */
  start(): Promise<void>;
  /** Moves its clock forward. */
  advance(ms: number): Promise<void>;
  /** The sign-in code that it prints next for this address. Ask before the code is requested. */
  nextCode(email: string): Promise<string>;
  /** Signs in with the code that the server prints. */
  signIn(email?: string): Promise<SignIn>;
  /** Runs another command, such as `backup FILE`, with the same settings. */
  run(...args: string[]): Promise<Outcome>;
  /** Kills it and deletes its folder. */
  close(): Promise<void>;
}

/** Starts the built server as an operator would, with rate limits off unless `settings` say so. */
export async function startServerProcess(
  settings: NodeJS.ProcessEnv = {},
  command: 'serve' | 'demo' = 'serve',
): Promise<ServerProcess> {
  const folder = await mkdtemp(join(tmpdir(), 'vqc-data-'));
  const env = { DATA_DIR: folder, PORT: `${await freePort()}`, RATE_LIMITS: 'off', ...settings };
  const url = `http://127.0.0.1:${env.PORT}`;
  const api = apiAt(url);
  let aheadMs = Number(settings.CLOCK_AHEAD_MS ?? 0);

  function startCommand(...args: string[]): Program {
    const clock = ['--import', new URL('moved-clock.js', import.meta.url).href];
    return startProgram([...clock, COMMAND, ...args], { ...env, CLOCK_AHEAD_MS: `${aheadMs}` });
  }

  async function launch(): Promise<Program> {
    const program = startCommand(command);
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
    async advance(ms) {
      aheadMs += ms;
      const moved = server.program.nextOutput(/Clock moved/);
      server.program.child.stdin?.write(`${aheadMs}\n`);
      await moved;
    },
    async nextCode(email) {
      if (command === 'demo') return '000000';
      const [, code = ''] = await server.program.nextOutput(new RegExp(`for ${email}: (\\d{6})`));
      return code;
    },
    async signIn(email = `${randomUUID()}@example.com`) {
      const [code] = await Promise.all([server.nextCode(email), ok(api.requestCode({ email }))]);
      return ok(api.verifyCode({ email, code }));
    },
    run: (...args) => outcomeOf(startCommand(...args)),
    async close() {
      await server.program.stop('SIGKILL');
      await rm(folder, { recursive: true, force: true });
    },
  };
  return server;
}
