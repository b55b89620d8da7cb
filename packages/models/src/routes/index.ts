import { accountRoutes } from './accounts';
import { counterRoutes } from './counter';
import { historyRoutes } from './history';
import { lineRoutes } from './line';
import type { Route } from './route';
import { staffRoutes } from './staff';
import { venueRoutes } from './venues';

export type { counterRoutes } from './counter';
export type { historyRoutes } from './history';
export type { lineRoutes } from './line';
export * from './route';

/** Every call of the API. `calls` holds their schemas, so that this table needs no yup. */
export const routes = {
  health: ['GET', '/health', 'anyone'],
  ...accountRoutes,
  ...venueRoutes,
  ...counterRoutes,
  ...historyRoutes,
  ...lineRoutes,
  ...staffRoutes,
} as const satisfies Record<string, Route>;

export type CallName = keyof typeof routes;

type ParamNames<Path> = Path extends `${string}:${infer Rest}`
  ? Rest extends `${infer Name}/${infer Tail}`
    ? Name | ParamNames<Tail>
    : Rest
  : never;

export type ParamsOf<Name extends CallName> = Record<ParamNames<(typeof routes)[Name][1]>, string>;

/** Every reply carries the server's clock here, in epoch milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** A refused stream closes with this plus the HTTP status, and the error's code as its reason. */
export const STREAM_CLOSE_BASE = 4000;
