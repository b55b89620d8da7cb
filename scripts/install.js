import { fail } from './lib/commands.js';
import { installDependencies } from './lib/dependencies.js';

await installDependencies().catch(fail);
