import { fail } from './lib/commands.js';
import { installDependencies } from './lib/dependencies.js';
import { buildParts } from './lib/parts.js';

await installDependencies().catch(fail);
await buildParts(process.argv.slice(2)).catch(fail);
