import { type BrowserType, chromium, firefox, type LaunchOptions } from '@playwright/test';
import { freePort } from '../../../scripts/lib/ports.js';
import { chromiumPath, programPath } from '../../../scripts/lib/programs.js';
import { startDaemon } from './daemon';
import { type Later, scratchFolder } from './scratch';

/** The little that every browser can be made to do. Taps and keys are real input. */
export interface BrowserWindow {
  open(url: string): Promise<unknown>;
  evaluate<T>(expression: string): Promise<T>;
  tap(x: number, y: number): Promise<unknown>;
  type(text: string): Promise<unknown>;
  screenshot(): Promise<Buffer>;
}

/** Starts a browser behind a proxy, and gives a way to open windows that share no storage. */
export type Engine = (later: Later, proxy: string) => Promise<() => Promise<BrowserWindow>>;

const VIEWPORT = { width: 390, height: 844 };

function playwrightEngine(type: BrowserType, options: () => Promise<LaunchOptions>): Engine {
  return async (later, proxy) => {
    const browser = await type.launch({ ...(await options()), proxy: { server: proxy } });
    later(() => browser.close());
    return async () => {
      const page = await browser.newPage({ viewport: VIEWPORT, ignoreHTTPSErrors: true });
      return {
        open: (url) => page.goto(url),
        evaluate: (expression) => page.evaluate(expression),
        tap: (x, y) => page.mouse.click(x, y),
        type: (text) => page.keyboard.type(text),
        screenshot: () => page.screenshot(),
      };
    };
  };
}

/** Playwright drives only a WebKit of its own making, so Debian's is driven by plain WebDriver. */
const webKit: Engine = async (later, proxy) => async () => {
  const port = await freePort();
  const screen = '--server-args=-screen 0 1024x1024x24';
  const driver = ['xvfb-run', '--auto-servernum', screen, 'WebKitWebDriver', `--port=${port}`];
  await startDaemon(later, driver, port, { HOME: scratchFolder(later), LANG: 'C.UTF-8' });

  let session = `http://127.0.0.1:${port}/session`;
  async function command(path: string, body?: object, method = body ? 'POST' : 'GET') {
    const reply = await fetch(session + path, { method, body: JSON.stringify(body) });
    const { value } = await reply.json();
    if (!reply.ok) throw new Error(`${path}: ${value.error} ${value.message}`);
    return value;
  }
  const act = (type: string, actions: object[]): Promise<unknown> =>
    command('/actions', { actions: [{ id: type, type, actions }] });

  const alwaysMatch = {
    acceptInsecureCerts: true,
    proxy: { proxyType: 'manual', httpProxy: proxy, sslProxy: `http://${proxy}` },
  };
  const { sessionId } = await command('', { capabilities: { alwaysMatch } });
  session += `/${sessionId}`;
  later(() => command('', undefined, 'DELETE'));
  await command('/window/rect', VIEWPORT);
  return {
    open: (url) => command('/url', { url }),
    evaluate: (expression) =>
      command('/execute/sync', { script: `return ${expression}`, args: [] }),
    tap: (x, y) =>
      act('pointer', [
        { type: 'pointerMove', x, y },
        { type: 'pointerDown', button: 0 },
        { type: 'pointerUp', button: 0 },
      ]),
    type: (text) =>
      act(
        'key',
        [...text].flatMap((value) => ['keyDown', 'keyUp'].map((type) => ({ type, value }))),
      ),
    screenshot: async () => Buffer.from(await command('/screenshot'), 'base64'),
  };
};

export const engines: Record<string, Engine> = {
  Chromium: playwrightEngine(chromium, async () => ({
    executablePath: await chromiumPath(),
    // Service workers pay no heed to the page's own leave to ignore certificates.
    args: [
      '--ignore-certificate-errors',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  })),
  Firefox: playwrightEngine(firefox, async () => ({
    channel: 'moz-firefox',
    executablePath: await programPath('firefox-esr'),
    firefoxUserPrefs: {
      'network.dns.forceResolve': '127.0.0.1',
      'network.proxy.allow_bypass': false,
      'network.proxy.failover_direct': false,
    },
  })),
  WebKit: webKit,
};
