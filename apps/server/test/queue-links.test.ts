import { readTicketLink } from '@vqc/rules';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from './harness';
import { apiAt, type Guest, ok } from './people';
import { later, leave, openLine, read, refusalOf } from './queue-scene';
import { outcomeOf, rawStream } from './real-server';

const server = await startTestServer();
afterAll(() => server.close());

/** Another browser, which has only the link. */
async function opened({ api, ticket }: Guest) {
  const { link } = await ok(api.linkTicket({ ticketId: ticket.id }));
  const token = String(readTicketLink(link)?.key);
  return { link, token, api: apiAt(server.url, token), ticket };
}

test('a link does all that its ticket can, and keeps its key in the fragment', async () => {
  const line = await openLine(server);
  const guest = await line.join();
  const friend = await opened(guest);
  expect(friend.link.split('#')[0]).toBe(line.venue.joinUrl);
  for (const secret of [guest.token, guest.ticket.token]) expect(friend.link).not.toContain(secret);

  const { events } = await rawStream(server.url, line.venue, friend.token);
  await ok(line.api.changeJoinCode(line.venue));
  await line.call();
  await expect.poll(() => events.at(-1)?.ticket).toMatchObject({ status: 'called' });
  expect(await read(friend)).toEqual(await read(guest));
  expect((await ok(later(friend))).status).toBe('waiting');
  await leave(await opened(friend));
  expect((await read(guest)).status).toBe('left');
  await expect.poll(() => events.at(-1)?.ticket).toMatchObject({ status: 'left' });
});

test("a link opens none of its guest's other tickets, and joins no line", async () => {
  const [line, other] = [await openLine(server), await openLine(server)];
  const guest = await line.join();
  const friend = await opened(guest);
  const [here, there] = await Promise.all(
    [line, other].map(({ venue }) => rawStream(server.url, venue, friend.token)),
  );
  await Promise.all([here, there].map(outcomeOf));
  await leave(guest);

  for (const { venue } of [line, other]) {
    const { joinCode } = venue;
    const { id: ticketId } = await ok(guest.api.joinLine({ joinCode }));
    for (const call of [friend.api.getTicket, friend.api.leaveLine, friend.api.linkTicket]) {
      expect((await refusalOf(call({ ticketId })))?.status).toBe(404);
    }
    expect((await refusalOf(friend.api.joinLine({ joinCode })))?.status).toBe(403);
  }
  expect(await ok(friend.api.getVenue(line.venue))).toMatchObject({ ticket: { status: 'left' } });
  expect(await ok(friend.api.getVenue(other.venue))).toMatchObject({ ticket: null });

  await line.hold(true);
  await expect.poll(() => here.events.at(-1)?.ticket).toMatchObject({ held: true });
  const heard = [...here.events, ...there.events].flatMap(({ ticket }) => ticket?.id ?? []);
  expect(new Set(heard)).toEqual(new Set([guest.ticket.id]));
});
