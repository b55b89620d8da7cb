import { expect, onTestFinished, test } from 'vitest';
import { startBusyNight } from './busy-night';
import { newGuest, newVenue, OPEN_LINE } from './people';
import { realServer } from './real-server';

const GUESTS = 10_000;
const AT_ONCE = 100;

// How long their return takes is measured in bench/crowd.bench.ts.
test('10,000 guests all get their places back after a restart, while doors go on counting', async () => {
  const server = await realServer();
  const { venue } = await newVenue(server, OPEN_LINE);
  const inPlace = new Set<string>();

  async function joinAndWatch() {
    const { api, ticket } = await newGuest(server, venue);
    const stream = api.openStream({
      venueId: venue.id,
      heartbeatMs: 25_000,
      onEvent: (event) => event.ticket.position === ticket.position && inPlace.add(ticket.id),
      onContact: (connected) => connected || inPlace.delete(ticket.id),
      poll: () => {},
    });
    onTestFinished(stream.close);
  }
  await Promise.all(
    Array.from({ length: AT_ONCE }, async () => {
      for (let joined = 0; joined < GUESTS / AT_ONCE; joined++) await joinAndWatch();
    }),
  );
  const expectInPlace = (guests) =>
    expect.poll(() => inPlace.size, { timeout: 120_000 }).toBe(guests);
  await expectInPlace(GUESTS);

  const busy = await newVenue(server, OPEN_LINE);
  const night = startBusyNight([server.url], busy.venue, busy.owner.token);
  expect(await server.program.stop()).toBe(0);
  await expectInPlace(0);
  await server.start();
  await Promise.all([night.progress(), expectInPlace(GUESTS)]);
  await night.endAndAudit(server.env);
}, 400_000);
