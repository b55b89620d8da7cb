import type { Server } from 'node:http';
import type { Log } from '../domain/context';
import { Connections } from './connections';
import { type Networks, readNetworks } from './network';
import { Turns } from './turns';

export interface TrafficSettings {
  trustProxy?: string;
  rateLimits: boolean;
}

/** What requests and sockets share, so that no crowd keeps a door waiting. */
export interface Traffic extends Networks {
  connections: Connections;
  /** In order of arrival, which for joins is the order of the line. */
  guestCalls: Turns;
  /** Newest first, so that a socket half opened is finished and a latecomer passes the crowd. */
  handshakes: Turns;
  limited: boolean;
}

export function watchTraffic(http: Server, settings: TrafficSettings, log: Log): Traffic {
  const connections = new Connections(http, log);
  return {
    connections,
    guestCalls: new Turns(connections, 'oldest'),
    handshakes: new Turns(connections, 'newest'),
    ...readNetworks(settings.trustProxy, log),
    limited: settings.rateLimits,
  };
}
