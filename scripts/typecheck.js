// Checks each project in turn and reports them all, rather than stopping at the first that fails.
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { root, run, withProgress } from './lib/commands.js';

const workspaces = ['packages', 'apps'].flatMap((group) =>
  readdirSync(join(root, group), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => join(group, name)),
);

for (const project of [...workspaces, 'bench', 'scripts']) {
  await withProgress(`Checking ${project}`, () => run(['tsc', '-p', project])).catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
