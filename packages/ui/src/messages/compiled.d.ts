// The modules that `scripts/compile-messages.js` writes for the app, under `@vqc/ui/compiled/`.
import type { Language } from '@vqc/rules';
import type { Messages } from '../guest-words';

/** `app/LANGUAGE` */
declare const messages: Messages<'line'> & Messages<'app'>;
export default messages;

/** `app` */
export const loaders: Record<Exclude<Language, 'en'>, () => Promise<{ default: typeof messages }>>;
