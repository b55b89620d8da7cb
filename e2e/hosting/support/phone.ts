import { expect } from '@playwright/test';
import { readQr } from '../../support/read-qr';
import type { BrowserWindow } from './engines';

/** In the page: the middle of the control with this accessible name, once nothing covers it. */
function middleOf(name) {
  const controls = 'button, input, [role=button], [role=tab], [role=radio], [role=row]';
  const nameOf = (node) => (node.getAttribute('aria-label') ?? node.textContent).trim();
  const fits = (text) => (name.test ? name.test(text) : text.startsWith(name));
  const named = [...document.querySelectorAll(controls)]
    .filter((node) => fits(nameOf(node)) && !node.closest('[aria-disabled=true]'))
    .sort((one, other) => nameOf(one).length - nameOf(other).length);
  for (const node of named) {
    const reach = () => {
      const { left, top, width, height } = node.getBoundingClientRect();
      const middle = [Math.round(left + width / 2), Math.round(top + height / 2)];
      return node.contains(document.elementFromPoint(...middle)) && middle;
    };
    if (!reach()) node.scrollIntoView({ block: 'center' });
    if (reach()) return reach();
  }
  return null;
}

/** In the page: the text and the accessible name of all that it shows, a line each. */
function wordsShown() {
  const ownText = (node) => [...node.childNodes].map((child) => child.nodeValue).join('');
  return [...document.querySelectorAll('body *')]
    .filter((node) => node.getClientRects().length > 0)
    .flatMap((node) => [node.getAttribute('aria-label'), ownText(node).trim()])
    .filter(Boolean)
    .join('\n');
}

/** In the page: notes what goes wrong from now on. */
function watchForFaults() {
  window.faults = [];
  addEventListener('error', ({ message }) => window.faults.push(message));
  addEventListener('unhandledrejection', ({ reason }) => window.faults.push(`${reason}`));
  addEventListener('securitypolicyviolation', ({ blockedURI }) => window.faults.push(blockedURI));
}

/** Uses the product as a person does, in any browser: by what controls are called and what is shown. */
export class Phone {
  constructor(readonly window: BrowserWindow) {}

  async open(url: string): Promise<void> {
    await this.window.open(url);
    await this.window.evaluate(`(${watchForFaults})()`);
  }

  /** Taps each in turn, once it stands still. */
  async tap(...names: (string | RegExp)[]): Promise<void> {
    for (const name of names) {
      const written = name instanceof RegExp ? name : JSON.stringify(name);
      let spot: [number, number] | null = null;
      const standsStill = async (): Promise<boolean> => {
        const earlier = spot;
        spot = await this.window.evaluate(`(${middleOf})(${written})`);
        return spot !== null && `${spot}` === `${earlier}`;
      };
      await expect
        .poll(standsStill, { message: `"${name}" can be tapped`, intervals: [80] })
        .toBe(true);
      await this.window.tap(...spot);
    }
  }

  async fill(fields: Record<string, string>): Promise<void> {
    for (const [label, text] of Object.entries(fields)) {
      await this.tap(label);
      await this.window.evaluate('document.activeElement.select()');
      await this.window.type(text);
    }
  }

  shows(words: RegExp): Promise<void> {
    return expect.poll(() => this.window.evaluate(`(${wordsShown})()`)).toMatch(words);
  }

  /** What a camera reads off the screen. */
  async qr(): Promise<string> {
    await expect.poll(() => readQr(this.window), 'a QR is shown').toBeTruthy();
    return readQr(this.window);
  }

  faults(): Promise<string[]> {
    return this.window.evaluate('window.faults ?? []');
  }
}
