import type { FastifyInstance } from 'fastify';
import type { Traffic } from '../traffic';
import type { Throttle } from './throttle';

/** Holds the pages and files of `scope` to their limits, and makes guests' wait their turn. */
export function holdPageLoads(
  scope: FastifyInstance,
  traffic: Traffic,
  throttle: Throttle | null,
): void {
  scope.addHook('onRequest', async (request, reply) => {
    if (traffic.connections.areScarce) reply.header('connection', 'close');
    const route = request.routeOptions.url ?? '';
    if (route.startsWith('/app')) return throttle?.loads.app(request, reply);
    const isFile = route.startsWith('/guest/') || route.endsWith('.js');
    await throttle?.loads[isFile ? 'guestFile' : 'guestPage'](request, reply);
    await traffic.guestCalls.take(() => {});
  });
}
