import { chromium, type Page as PlaywrightPage } from '@playwright/test';
import puppeteer, { type Page as PuppeteerPage } from 'puppeteer-core';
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

function windowOf(page: PlaywrightPage | PuppeteerPage): BrowserWindow {
  return {
    open: (url) => page.goto(url),
    evaluate: (expression) => page.evaluate(expression),
    tap: (x, y) => page.mouse.click(x, y),
    type: (text) => page.keyboard.type(text),
    screenshot: async () => Buffer.from(await page.screenshot()),
  };
}

const Chromium: Engine = async (later, proxy) => {
  const browser = await chromium.launch({
    executablePath: await chromiumPath(),
    proxy: { server: proxy },
    args: [
      '--ignore-certificate-errors',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
  later(() => browser.close());
  return async () => windowOf(await browser.newPage({ viewport: VIEWPORT }));
};

/** One for each window, since it hides all but its newest, and a hidden page draws nothing. */
const Firefox: Engine = async (later, proxy) => async () => {
  const [host, port] = proxy.split(':');
  const browser = await puppeteer.launch({
    browser: 'firefox',
    executablePath: await programPath('firefox-esr'),
    acceptInsecureCerts: true,
    defaultViewport: VIEWPORT,
    extraPrefsFirefox: {
      'network.proxy.type': 1,
      'network.proxy.http': host,
      'network.proxy.http_port': Number(port),
      'network.proxy.ssl': host,
      'network.proxy.ssl_port': Number(port),
      'network.proxy.allow_bypass': false,
      'network.proxy.failover_direct': false,
      'network.dns.forceResolve': '127.0.0.1',
    },
  });
  later(() => browser.close());
  return windowOf(await browser.newPage());
};

/** Spoken to in plain WebDriver. A driver has one window, and needs a display for it. */
const WebKit: Engine = async (later, proxy) => async () => {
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
    // WebDriver's own proxy setting leaves WebSockets out.
    'webkitgtk:browserOptions': { args: ['--automation', `--proxy=http://${proxy}`] },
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

/** Playwright drives only a Firefox and a WebKit of its own making, and these are Debian's. */
export const engines = { Chromium, Firefox, WebKit };
