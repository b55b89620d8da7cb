// Count on two doors, join, call, admit, reset and report: in each browser, on each kind of site.
import { writeFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import { engines } from './support/engines';
import { Phone } from './support/phone';
import { test } from './support/scratch';
import { httpsSite, lanSite, OWNER } from './support/sites';
import { openSwitchboard } from './support/switchboard';

const SITES = { 'HTTPS through Caddy': httpsSite, 'plain HTTP on a LAN': lanSite };
const LIVE = /^Live$/im;
const inside = (people) => new RegExp(`INSIDE\\s+${people}\\s`);

async function createVenue(owner, { url, server }) {
  await owner.open(url);
  await owner.tap('I run a venue');
  await owner.fill({ Email: OWNER });
  const [code] = await Promise.all([server.nextCode(OWNER), owner.tap('Send code')]);
  await owner.fill({ 'One-time code': code });
  await owner.tap('Sign in', 'Create a venue');
  await owner.fill({ Name: 'The Cellar', 'Max capacity': '3' });
  await owner.tap('Create venue');
  await owner.shows(LIVE);
}

async function countOnTwoDoors(owner, door) {
  await owner.tap('Staff', 'New pass');
  await owner.fill({ 'Pass name': 'Side door' });
  await owner.tap('Create pass');
  await door.open(await owner.qr());
  await door.shows(LIVE);
  await Promise.all([owner.tap('Done', 'Counter', '+1 in'), door.tap('+1 in', '+1 in')]);
  await owner.shows(inside(3));
  await door.shows(inside(3));
}

async function joinCallAndAdmit(owner, door, guest) {
  await owner.tap('Queue', 'Open queue', 'Only while', 'Show the QR');
  await guest.open(await owner.qr());
  await guest.tap('Join line');
  await guest.shows(/^Position 1$/m);
  await guest.shows(LIVE);

  await door.tap('−1 out');
  await owner.tap('Close', 'Call next group');
  await guest.shows(/It’s your turn/);
  await owner.tap('Scan');
  await owner.fill({ 'Ticket number': '1', 'Last four': (await guest.qr()).slice(-4) });
  await owner.tap('Check ticket');
  await door.shows(/4 entries/);
  await door.shows(inside(3));
  await guest.shows(/You’re in/);
}

async function resetAndReport(owner, door) {
  await door.tap('Reset', 'Reset to 0');
  await door.shows(inside(0));
  await owner.tap('Back', 'Analytics', 'Sessions');
  await owner.shows(/Entries 4, Exits 1, Peak 3/);
  await owner.tap(/Entries 4, Exits 1, Peak 3/);
  await owner.shows(/Side door/);
}

for (const [browser, launch] of Object.entries(engines)) {
  for (const [network, host] of Object.entries(SITES)) {
    test(`the main job in ${browser}, over ${network}`, async ({ later }, testInfo) => {
      const site = await host(later);
      const switchboard = await openSwitchboard(site.url, site.port);
      later(switchboard.close);
      const newWindow = await launch(later, switchboard.address);
      const phones = [];
      for (const name of ['owner', 'door', 'guest']) {
        const window = await newWindow();
        phones.push(new Phone(window));
        later(async () => {
          if (testInfo.error)
            writeFileSync(testInfo.outputPath(`${name}.png`), await window.screenshot());
        });
      }

      const [owner, door, guest] = phones;
      await createVenue(owner, site);
      expect(await owner.window.evaluate('isSecureContext')).toBe(host === httpsSite);
      await countOnTwoDoors(owner, door);
      await joinCallAndAdmit(owner, door, guest);
      await resetAndReport(owner, door);
      for (const phone of phones) expect(await phone.faults()).toEqual([]);
    });
  }
}
