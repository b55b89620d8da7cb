import { expect, type Locator, type Page } from '@playwright/test';
import type { Venue } from '@vqc/models';
import type { Person } from '../../apps/server/test/people';
import { screenOf } from './devices';
import type { Device, DeviceOptions } from './fixtures';

export interface Counter extends Device {
  figure: Locator;
  circle: Locator;
  button(name: string | RegExp): Locator;
  /** Taps + for each positive number, and − for each negative one. */
  press(...signs: number[]): Promise<void>;
}

export function counterOn(device: Device, page: Page = device.page): Counter {
  const button: Counter['button'] = (name) => page.getByRole('button', { name, exact: true });
  return {
    ...device,
    page,
    button,
    figure: page.getByTestId('count'),
    circle: page.getByTestId('count-circle'),
    async press(...signs) {
      for (const sign of signs) await button(sign > 0 ? /^\+\d+ in$/ : /^−\d+ out$/).tap();
    },
  };
}

export function expectLive(page: Page): Promise<void> {
  return expect(page.getByText('Live', { exact: true })).toBeVisible();
}

/** A device of its own that shows the venue's Counter, and is in sync. */
export async function openCounter(
  device: (options: DeviceOptions) => Promise<Device>,
  { owner, venue }: { owner: Person; venue: Venue },
  options: DeviceOptions = {},
): Promise<Counter> {
  const opened = await device({ user: owner, path: screenOf(venue, 'counter'), ...options });
  await expectLive(opened.page);
  return counterOn(opened);
}
