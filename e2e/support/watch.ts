import type { BrowserContext } from '@playwright/test';

/** Chromium resolves this name to loopback but, unlike localhost, does not trust it. */
export const INSECURE_HOST = 'door.test';

const OWN_HOSTS = ['127.0.0.1', INSECURE_HOST];

/** Adds to `faults` every uncaught error, policy violation and request to another host. */
export async function watchForFaults(context: BrowserContext, faults: string[]): Promise<void> {
  const checkHost = (address: string): void => {
    const { hostname } = new URL(address);
    if (hostname && !OWN_HOSTS.includes(hostname)) faults.push(`Request to ${address}`);
  };
  context.on('weberror', (event) => faults.push(`Uncaught ${event.error().stack}`));
  context.on('request', (request) => checkHost(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));
  await context.exposeFunction('reportFault', (fault: string) => faults.push(fault));
  await context.addInitScript(`
    addEventListener('securitypolicyviolation', (event) =>
      reportFault(event.effectiveDirective + ' blocked ' + event.blockedURI));
  `);
}

/** The list grows by the pattern of each vibration. */
export async function recordVibrations(context: BrowserContext): Promise<VibratePattern[]> {
  const vibrations: VibratePattern[] = [];
  await context.exposeFunction('reportVibration', (pattern: VibratePattern) =>
    vibrations.push(pattern),
  );
  await context.addInitScript('navigator.vibrate = (pattern) => (reportVibration(pattern), true)');
  return vibrations;
}
