import { type ChildProcess, spawn } from 'node:child_process';
import { EventEmitter, once } from 'node:events';

export interface Program {
  child: ChildProcess;
  /** All that it has printed, on either stream. */
  output(): string;
  /** Waits for the next thing it prints that matches. Rejects if it ends first. */
  nextOutput(pattern: RegExp): Promise<RegExpExecArray>;
  /** Its exit code, or null if a signal ended it. */
  exited: Promise<number | null>;
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs Node in a process of its own. Of the caller's settings it gets PATH alone. */
export function startProgram(args: string[], env: NodeJS.ProcessEnv = {}): Program {
  const child = spawn(process.execPath, args, { env: { PATH: process.env.PATH, ...env } });
  const changes = new EventEmitter().setMaxListeners(0);
  let output = '';
  let hasEnded = false;
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => {
      output += text;
      changes.emit('change');
    });
  }

  const kill = (): boolean => child.kill('SIGKILL');
  process.setMaxListeners(0).once('exit', kill);
  const exited = once(child, 'close').then(() => {
    process.off('exit', kill);
    hasEnded = true;
    changes.emit('change');
    return child.exitCode;
  });

  return {
    child,
    exited,
    output: () => output,
    async nextOutput(pattern) {
      const from = output.length;
      while (!hasEnded) {
        await once(changes, 'change');
        const match = pattern.exec(output.slice(from));
        if (match) return match;
      }
      throw new Error(`It ended without printing ${pattern}:\n${output}`);
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
