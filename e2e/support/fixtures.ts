import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  expect,
  type Page,
} from '@playwright/test';
import type { SignIn } from '@vqc/models';
import { type ServerProcess, startServerProcess } from '../../apps/server/test/server-process';
import { chromiumPath } from '../../scripts/lib/programs.js';
import { type Camera, createCamera } from './camera';
import { signedIn } from './devices';
import { INSECURE_HOST, recordVibrations, watchForFaults } from './watch';

export interface DeviceOptions extends BrowserContextOptions {
  /** Starts signed in as this person. */
  user?: SignIn;
  /** The first page to open, such as `/app` or a guest's `/j/CODE`. */
  path?: string;
  /** Reaches the server as a phone on a LAN does, where browsers withhold several APIs. */
  insecure?: boolean;
}

/** A phone: a browser context of its own, with one page open. */
export interface Device {
  page: Page;
  context: BrowserContext;
  vibrations: VibratePattern[];
}

interface Fixtures {
  /** `demo` is the stand-in: a sample venue, code 000000 and fake receipts. */
  command: 'serve' | 'demo';
  /** The built server, in a process of its own. */
  server: ServerProcess;
  device: (options?: DeviceOptions) => Promise<Device>;
  camera: Camera;
}

export const test = base.extend<Fixtures, { cameraFile: string }>({
  cameraFile: [
    async ({ browserName }, use) => {
      const folder = await mkdtemp(join(tmpdir(), `vqc-${browserName}-`));
      const file = join(folder, 'camera.y4m');
      createCamera(file);
      await use(file);
      await rm(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    async ({ cameraFile }, use) => {
      const args = [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${cameraFile}`,
        `--host-resolver-rules=MAP ${INSECURE_HOST} 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1`,
        '--no-proxy-server',
      ];
      await use({ executablePath: await chromiumPath(), args });
    },
    { scope: 'worker' },
  ],

  // For every test, or it would see the QR that the one before left in view.
  camera: [({ cameraFile }, use) => use(createCamera(cameraFile)), { auto: true }],

  command: ['serve', { option: true }],

  server: async ({ command }, use) => {
    const server = await startServerProcess({}, command);
    await use(server);
    await server.close();
  },

  device: async ({ browser, server }, use) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await use(async ({ user, path, insecure, ...options } = {}) => {
      const baseURL = insecure ? server.url.replace('127.0.0.1', INSECURE_HOST) : server.url;
      const context = await browser.newContext({
        baseURL,
        permissions: insecure ? [] : ['camera'],
        ...(user && signedIn(baseURL, user)),
        ...options,
      });
      contexts.push(context);
      await watchForFaults(context, faults);
      const vibrations = await recordVibrations(context);
      const page = await context.newPage();
      if (path) await page.goto(path);
      return { page, context, vibrations };
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});
