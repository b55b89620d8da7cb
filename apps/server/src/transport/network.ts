import type { IncomingMessage } from 'node:http';
import proxyAddr from '@fastify/proxy-addr';
import { normalizeIP } from '@fastify/rate-limit';
import type { Log } from '../domain/context';

export interface Networks {
  /** What limits count by: an address, or for IPv6 the /64 that one customer chooses from. */
  networkOf: (request: IncomingMessage) => string;
  isViaUntrustedProxy: (request: IncomingMessage) => boolean;
}

const UNTRUSTED_PROXY =
  'A request came through a proxy that is not trusted, so all its visitors share one address and ' +
  "one set of limits. If the proxy is yours, set TRUST_PROXY to the proxy's address.";

export function readNetworks(trustProxy: string | undefined, log: Log): Networks {
  const isTrusted = proxyAddr.compile(trustProxy?.split(',').map((proxy) => proxy.trim()) ?? []);
  let hasWarned = false;

  function isViaUntrustedProxy({ headers, socket }: IncomingMessage): boolean {
    return 'x-forwarded-for' in headers && !isTrusted(socket.remoteAddress ?? '', 0);
  }

  function networkOf(request: IncomingMessage): string {
    // A connection that has closed no longer has an address.
    if (!request.socket.remoteAddress) return '';
    if (!hasWarned && isViaUntrustedProxy(request)) {
      hasWarned = true;
      log.warn({}, UNTRUSTED_PROXY);
    }
    return normalizeIP(proxyAddr(request, isTrusted));
  }

  return { networkOf, isViaUntrustedProxy };
}
