import type { lineRoutes } from '@vqc/models/routes';
import type { Context } from '../../domain/context';
import type { Handlers } from '../call';
import { guestHandlers } from './guest-handlers';
import { managerHandlers } from './manager-handlers';
import { scanHandlers } from './scan-handlers';

export function lineHandlers(context: Context): Handlers<keyof typeof lineRoutes> {
  return { ...guestHandlers(context), ...managerHandlers(context), ...scanHandlers(context) };
}
