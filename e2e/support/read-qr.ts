import type { Locator, Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

/** The text of the QR that is on screen, decoded from a screenshot as a scanner would. */
export async function readQr(view: Page | Locator): Promise<string | undefined> {
  const { data, width, height } = PNG.sync.read(await view.screenshot());
  return jsQR(new Uint8ClampedArray(data), width, height, { inversionAttempts: 'dontInvert' })
    ?.data;
}
