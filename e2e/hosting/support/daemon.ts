import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { expect } from '@playwright/test';
import type { Later } from './scratch';

/** Runs a program until the test ends, and waits until it listens on `port`. Gives what it has printed. */
export async function startDaemon(
  later: Later,
  [program, ...args]: string[],
  port: number,
  env: NodeJS.ProcessEnv,
): Promise<() => string> {
  const child = spawn(program, args, { env: { PATH: process.env.PATH, ...env }, detached: true });
  const exited = once(child, 'exit');
  later(async () => {
    // Its whole group, so that a driver takes its browser and its display along.
    if (child.exitCode === null) process.kill(-Number(child.pid));
    await exited;
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (text) => {
      output += text;
    });
  }
  await expect(async () => {
    const probe = connect(port, '127.0.0.1');
    await once(probe, 'connect').catch(() => Promise.reject(new Error(output)));
    probe.destroy();
  }).toPass({ timeout: 30_000, intervals: [100] });
  return () => output;
}
