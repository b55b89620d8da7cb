import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, MINUTE_MS } from '@vqc/models/limits';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from './harness';
import { type Guest, ok } from './people';
import { type LineScene, leave, openLine, read, refusalOf } from './queue-scene';
import { startServerProcess } from './server-process';

const server = await startTestServer({ frozenAt: Date.now() });
afterAll(() => server.close());

const stored = ({ ticket }: Guest) =>
  server.running.context.db
    .selectFrom('tickets')
    .selectAll()
    .where('id', '=', ticket.id)
    .executeTakeFirstOrThrow();

test.each<[string, (line: LineScene, guest: Guest) => Promise<unknown>]>([
  ['admission', (line, guest) => line.scan(guest, { early: true })],
  ['leaving', (_, guest) => leave(guest)],
  ['a no-show', (line, guest) => line.noShow(guest)],
  ['its deadline', (line) => line.call().then(() => server.advance(5 * MINUTE_MS))],
  ['a day of waiting', () => server.advance(DAY_MS)],
  ['removal', (line) => ok(line.api.removeRange(line.venue, { from: 1, to: 1 }))],
  ['End line', (line) => ok(line.api.endLine(line.venue))],
])('a ticket ended by %s loses its push target, and a day later its guest', async (_, end) => {
  const line = await openLine(server);
  const guest = await line.join(1, 'push-address');
  expect((await stored(guest)).pushTarget).toBe('push-address');

  await end(line, guest);
  await server.advance(DAY_MS - 1);
  expect(await stored(guest)).toMatchObject({
    pushTarget: null,
    customerId: guest.ticket.customerId,
  });
  await server.advance(1);
  expect((await stored(guest)).customerId).toBeNull();
});

test("a guest reaches only their own ticket, and staff see nobody's token", async () => {
  const line = await openLine(server);
  const [mine, theirs] = [await line.join(), await line.join(1, 'push-address')];
  const ticket = { ticketId: theirs.ticket.id };
  expect((await refusalOf(mine.api.getTicket(ticket)))?.status).toBe(404);
  expect((await refusalOf(mine.api.leaveLine(ticket)))?.status).toBe(404);

  const secrets = new RegExp(`${theirs.ticket.token}|${theirs.ticket.customerId}|push-address`);
  const guestView = await ok(mine.api.getVenueAsGuest(line.venue));
  const staffViews = [await line.live(), await line.call(), await line.scan(theirs)];
  expect(JSON.stringify([guestView, staffViews])).not.toMatch(secrets);
  expect(guestView).not.toHaveProperty('present');
});

test("staff read a live paper ticket again, but never a guest's or another venue's", async () => {
  const [line, elsewhere] = [await openLine(server), await openLine(server)];
  const paperOf = ({ id }: { id: string }) =>
    line.api.getPaperTicket({ id: line.venue.id, ticketId: id });
  const paper = await ok(line.api.issueTicket(line.venue));
  expect((await ok(paperOf(paper))).ticket).toMatchObject({ token: paper.token, position: 1 });
  const foreign = await ok(elsewhere.api.issueTicket(elsewhere.venue));
  expect((await refusalOf(paperOf(foreign)))?.status).toBe(404);

  const guest = await line.join();
  expect(await ok(paperOf(guest.ticket))).toEqual({ ticket: null });
  await leave(guest);
  await server.advance(DAY_MS);
  expect((await stored(guest)).customerId).toBeNull();
  expect(await ok(paperOf(guest.ticket))).toEqual({ ticket: null });
});

test("a guest's version does not reveal door traffic", async () => {
  const line = await openLine(server);
  const guest = await line.join();
  await line.count(7);
  expect((await read(guest)).version).toBe(guest.ticket.version);
});

test("a guest's address and browser are neither stored nor logged", async () => {
  const real = await startServerProcess({
    LOG_LEVEL: 'info',
    RATE_LIMITS: 'on',
    TRUST_PROXY: '127.0.0.1',
  });
  onTestFinished(real.close);
  const { joinCode } = (await openLine(real)).venue;
  const post = async (path: string, body: object, token = '') => {
    const headers = {
      'x-forwarded-for': '203.0.113.77',
      'user-agent': 'TelltaleBrowser/1',
      'content-type': 'application/json',
      authorization: `Bearer ${token}`,
    };
    const reply = await fetch(real.url + path, {
      method: 'POST',
      headers,
      body: JSON.stringify(body),
    });
    return (await reply.json()) as { token: string };
  };
  const { token } = await post('/auth/anonymous', {});
  const ticket = await post('/queue/join', { joinCode }, token);
  await post('/queue/join', { joinCode: 7 }, token);
  await real.program.stop();

  const { DATA_DIR } = real.env;
  const files = (await readdir(DATA_DIR)).map((name) => readFile(join(DATA_DIR, name), 'latin1'));
  const everything = [real.program.output(), ...(await Promise.all(files))].join();
  expect(everything.includes(ticket.token)).toBe(true);
  expect(everything.match(/203\.0\.113\.77|Telltale/)).toBeNull();
});
