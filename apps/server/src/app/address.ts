import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

/** The address at which a server listening on `host` can be opened; on all interfaces, the LAN's. */
export function reachableUrl(host: string, port: number): string {
  if (host !== '0.0.0.0' && host !== '::')
    return `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
  const lan = Object.values(networkInterfaces())
    .flat()
    .find((network) => network?.family === 'IPv4' && !network.internal);
  return `http://${lan?.address ?? '127.0.0.1'}:${port}`;
}
