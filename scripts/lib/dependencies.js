import { pnpm, run, withProgress } from './commands.js';
import { whenChanged } from './stamps.js';

/**
 * Installs the workspace's packages when the lockfile has changed.
 * @returns {Promise<void>}
 */
export function installDependencies() {
  const target = { folder: 'node_modules', inputs: ['pnpm-lock.yaml', 'pnpm-workspace.yaml'] };
  return whenChanged(target, () =>
    withProgress('Installing packages (a few minutes the first time)', () =>
      // The build needs the development packages, also where NODE_ENV is "production".
      run([
        ...pnpm,
        'install',
        '--frozen-lockfile',
        '--prod=false',
        '--config.confirmModulesPurge=false',
      ]),
    ),
  );
}
