import { fail } from './lib/commands.js';
import { installDependencies } from './lib/dependencies.js';
import { buildMessages } from './lib/messages.js';

await installDependencies().catch(fail);
await buildMessages().catch(fail);
