import { MINUTE_MS } from '@vqc/models';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../../../scripts/lib/postgres.js';
import { startBusyNight } from './busy-night';
import { newDatabaseUrl } from './harness';
import { openNetworkLink } from './network-link';
import { apiAt, count, newGuest, newMember, newVenue, OPEN_LINE, ok } from './people';
import { clusterUrl, outcomeOf, query, rawStream, realServer } from './real-server';

async function startTogether(howMany, database?) {
  const settings = database ?? { DATABASE_URL: await newDatabaseUrl() };
  return Promise.all(Array.from({ length: howMany }, () => realServer(settings)));
}

/** A device that reconnects by itself. Gives the count that its stream last told it. */
function watchCount(server, venue, token) {
  let present: number | undefined;
  const stream = apiAt(server.url, token).openStream({
    venueId: venue.id,
    onEvent: (event) => {
      if (event.type === 'count') present = event.present;
    },
    onContact: () => {},
    poll: () => {},
  });
  onTestFinished(stream.close);
  return () => present;
}

describe.runIf(clusterUrl)('servers that share PostgreSQL', () => {
  test('migrate once when they start together', async () => {
    const servers = await startTogether(4);
    const { owner, venue } = await newVenue(servers[0]);
    for (const { url } of servers) await ok(count(apiAt(url, owner.token), venue, 1));
    expect((await ok(owner.api.getVenue(venue))).present).toBe(4);
  });

  test("pass a press, a call and a removal on to each other's devices", async () => {
    const [here, there] = await startTogether(2);
    const { owner, venue } = await newVenue(here, OPEN_LINE);
    const staff = await newMember(there, owner, venue);
    const guest = await newGuest(there, venue);
    const door = await rawStream(there.url, venue, staff.token);
    const phone = await rawStream(there.url, venue, guest.token);
    await Promise.all([outcomeOf(door), outcomeOf(phone)]);

    await ok(count(owner.api, venue, 3));
    await expect.poll(() => door.events).toContainEqual(expect.objectContaining({ present: 3 }));
    await ok(owner.api.callGroup(venue));
    await expect.poll(() => phone.events.at(-1)).toMatchObject({ ticket: { status: 'called' } });

    const { members } = await ok(owner.api.listMembers(venue));
    const memberId = members.find(({ userId }) => userId === staff.userId).id;
    await ok(owner.api.removeMember({ id: venue.id, memberId }));
    expect((await count(staff.api, venue, 1))[0]).toMatchObject({ code: 'access_removed' });
    await door.closed;
    expect(door.events.at(-1)).toMatchObject({ type: 'access', status: 'revoked' });
  });

  test('end a sign-in for each other', async () => {
    const [here, there] = await startTogether(2);
    const { owner, venue } = await newVenue(here);
    const elsewhere = apiAt(there.url, owner.token);
    await ok(elsewhere.getVenue(venue));
    await ok(owner.api.signOut({ everywhere: true }));
    await expect.poll(async () => (await elsewhere.getVenue(venue))[0]?.status).toBe(401);
  });

  test('expire a group and call the next one once between them', async () => {
    const servers = await startTogether(2);
    const { owner, venue } = await newVenue(servers[0], { ...OPEN_LINE, maxCapacity: 3 });
    for (let guest = 0; guest < 9; guest++) await newGuest(servers[guest % 2], venue);
    const groups = async () => {
      const rows = await query(
        servers[0].env,
        'select status, "groupNo" from tickets order by seq',
      );
      return rows.map(({ status, groupNo }) => `${status} ${groupNo}`);
    };
    const inThrees = (...states) => states.flatMap((state) => [state, state, state]);

    await ok(owner.api.changeVenue(venue, { autoCall: true }));
    await expect.poll(groups).toEqual(inThrees('called 1', 'waiting null', 'waiting null'));
    await Promise.all(servers.map((server) => server.advance(5 * MINUTE_MS)));
    const afterExpiry = inThrees('expired 1', 'called 2', 'waiting null');
    await expect.poll(groups).toEqual(afterExpiry);
    // A write on each server makes it look at what is due.
    for (const { url } of servers)
      await ok(apiAt(url, owner.token).changeVenue(venue, { name: url }));
    expect(await groups()).toEqual(afterExpiry);
  });

  test('lose nothing when one is killed and PostgreSQL restarts, and their devices agree', async () => {
    const cluster = await startPostgres();
    onTestFinished(cluster.close);
    const servers = await startTogether(2, { DATABASE_URL: cluster.url });
    const { owner, venue } = await newVenue(servers[0], OPEN_LINE);
    const devices = servers.map((server) => watchCount(server, venue, owner.token));
    const night = startBusyNight(
      servers.map(({ url }) => url),
      venue,
      owner.token,
    );

    await night.progress();
    await servers[1].program.stop('SIGKILL');
    await night.progress();
    await servers[1].start();
    await night.progress();
    await cluster.stop();
    expect((await count(owner.api, venue, 1))[0]).toMatchObject({ status: 503 });
    await cluster.start();
    await night.progress();

    const { present } = await night.endAndAudit(servers[0].env);
    await expect.poll(() => devices.map((device) => device())).toEqual([present, present]);
  }, 180_000);

  test('give up connections that fall silent, and catch up on new ones', async () => {
    const here = await realServer();
    const address = new URL(here.env.DATABASE_URL);
    const link = await openNetworkLink(address.href);
    onTestFinished(link.close);
    address.port = new URL(link.url).port;
    const there = await realServer({ DATABASE_URL: address.href });
    const { owner, venue } = await newVenue(there);
    const device = watchCount(there, venue, owner.token);
    await expect.poll(device).toBe(0);

    link.strand();
    await ok(count(apiAt(here.url, owner.token), venue, 7));
    const id = crypto.randomUUID();
    expect((await count(owner.api, venue, 1, id))[0]).toMatchObject({ status: 503 });
    const patience = { timeout: 90_000 };
    await expect.poll(async () => (await count(owner.api, venue, 1, id))[0], patience).toBeNull();
    await expect.poll(device, patience).toBe(8);
  }, 180_000);

  test('catch up on what they missed while their connection was lost', async () => {
    const [here, there] = await startTogether(2);
    const { owner, venue } = await newVenue(here);
    const door = await rawStream(there.url, venue, owner.token);
    await outcomeOf(door);
    const dropped = await query(
      here.env,
      `select pg_terminate_backend(pid) from pg_stat_activity
       where datname = current_database() and query like 'listen %'`,
    );
    expect(dropped).toHaveLength(2);
    await ok(count(owner.api, venue, 7));
    await expect.poll(() => door.events).toContainEqual(expect.objectContaining({ present: 7 }));
  });
});
