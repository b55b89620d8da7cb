import type { IncomingMessage } from 'node:http';
import type { FastifyHelmetOptions } from '@fastify/helmet';

/** Every browser on iOS is Safari inside, and an iPad calls itself a Mac. */
const SAFARI_15 = /\b(OS 15_|Version\/15\.)/;

/** A source that only Safari 15 needs to be wider. */
function source(usual: string, wider: string): (request: IncomingMessage) => string {
  return ({ headers }) => (SAFARI_15.test(headers['user-agent'] ?? '') ? wider : usual);
}

export const SECURITY_HEADERS: FastifyHelmetOptions = {
  // Doors also run over plain HTTP on a LAN; a proxy in front adds what HTTPS needs.
  strictTransportSecurity: false,
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  // For browsers long gone, and every header counts towards a guest's first load.
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // The scanner's decoder is WebAssembly, for which Safari 15 has no keyword of its own.
      scriptSrc: ["'self'", source("'wasm-unsafe-eval'", "'unsafe-eval'")],
      // Nor does it count a page's own sockets as 'self'.
      connectSrc: [source("'self'", "'self' ws: wss:")],
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      baseUri: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
};
