import { DAY_MS } from '@vqc/models/limits';
import { openLine } from '../apps/server/test/queue-scene';
import { expect, expectAccessible, ok, screenOf, test } from './support';
import { openCounter } from './support/counter';
import { button, place, tab } from './support/queue-locators';
import { AMBER, enterByHand, expectResult, GREEN, RED } from './support/scan';

const RECORD_NOTES = `{
  window.notes = [];
  const { start } = OscillatorNode.prototype;
  OscillatorNode.prototype.start = function (at) {
    notes.push(this.frequency.value);
    start.call(this, at);
  };
}`;

test('a hardware scanner works on Counter, Queue and Scan, with a signal for each colour', async ({
  server,
  device,
}) => {
  const line = await openLine(server, { groupSize: 2 });
  const [first, second, third] = await line.parties(1, 1, 1);
  await line.call();
  const { page, press, vibrations } = await openCounter(device, line);
  await page.evaluate(RECORD_NOTES);
  const scan = (text: string) => page.keyboard.type(`${text}\n`);

  // The + key keeps the focus, where an Enter would count.
  await press(1);
  await scan(first.ticket.token.toLowerCase());
  await expectResult(page, 'Admit #001', GREEN);
  await page.keyboard.press('Escape');
  await scan('https://example.com/a-b-c?d=e+f');
  await expectResult(page, 'Invalid', RED);
  await button(page, 'Next guest').click();

  await tab(page, 'Queue').click();
  await expect(place(page, 1)).toBeVisible();
  await scan(third.ticket.token);
  await expectResult(page, 'Not called yet, position 1', AMBER);
  await expect.poll(() => vibrations).toEqual([[80], [450, 120, 450], [120, 120, 120]]);
  await expect.poll(() => page.evaluate('notes')).toEqual([1047, 1568, 247, 196, 196, 659, 0, 659]);
  await button(page, 'Next guest').click();

  await button(page, /^Scan$/).click();
  await page.getByLabel('Ticket number').fill('7');
  await scan(second.ticket.token);
  await expectResult(page, 'Admit #002', GREEN);
  await scan(second.ticket.token);
  await expectResult(page, /^Already used at/, RED);
  await button(page, 'Next guest').click();
  await button(page, '+1 in').click();
  await scan(third.ticket.token);
  await expectResult(page, /^Not called yet/, AMBER);
  await expect.poll(line.now).toMatchObject({ present: 4, sessionEntries: 4, sessionExits: 0 });
});

test('Scan counts, holds a party at a full door, and admits anyway after asking', async ({
  server,
  device,
}) => {
  const line = await openLine(server, { maxCapacity: 2, groupSize: 2 });
  const [first, second] = await line.parties(1, 1);
  const { page } = await device({ user: line.owner, path: screenOf(line.venue, 'scan') });
  await button(page, '−1 out').click();
  await expect(page.getByText('Already at 0')).toBeVisible();
  await button(page, '+1 in').dblclick();
  await expect(page.getByText('2 of 2 inside')).toBeVisible();
  await button(page, 'Call next group').click();
  await expect.poll(line.now).toMatchObject({ present: 2, calledPeople: 2 });
  await line.set({ callAhead: true });
  await line.noShow(second);

  await enterByHand(page, '1', first.ticket.token.slice(-4));
  await expectResult(page, 'Full: wait by the door', AMBER);
  await expect(button(page, 'Admit early')).toBeHidden();
  await button(page, 'Next guest').click();
  await button(page, '−1 out').click();
  await expect.poll(line.now).toMatchObject({ present: 1 });
  await enterByHand(page, '1', first.ticket.token.slice(-4));
  await expectResult(page, 'Admit #001', GREEN);
  await page.keyboard.press('Escape');

  await enterByHand(page, '2', second.ticket.token.slice(-4));
  await expectResult(page, 'Marked no-show', RED);
  await button(page, 'Admit anyway').click();
  await expect(page.getByText('That makes 3 of 2 inside, which is over capacity.')).toBeVisible();
  await expectAccessible(page);
  expect((await line.now()).present).toBe(2);
  await button(page, 'Yes, admit').click();
  await expectResult(page, 'Admit #002', GREEN);
  expect((await line.now()).present).toBe(3);
});

test("last night's party cannot be corrected, and its ticket's use has a date", async ({
  server,
  device,
}) => {
  const line = await openLine(server, { maxPartySize: 4 });
  const lastFour = (await line.join(3)).ticket.token.slice(-4);
  await line.call();
  const { page } = await device({ user: line.owner, path: screenOf(line.venue, 'scan') });
  await enterByHand(page, '1', lastFour);
  await expectResult(page, 'Admit #001');
  await page.keyboard.press('Escape');
  await expect(page.getByText('#001: 3 in')).toBeVisible();

  await server.advance(DAY_MS);
  await ok(line.api.reset(line.venue));
  await expect(button(page, 'Fewer came')).toBeHidden();
  await enterByHand(page, '1', lastFour);
  await expectResult(page, /^Already used on \w+,? \d+ \w+ at \d\d:\d\d/, RED);
});
