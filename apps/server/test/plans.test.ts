import { DAY_MS, HOUR_MS, SECOND_MS } from '@vqc/models/limits';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from './harness';
import { codeOf, count, newMember, newPerson, newVenue, ok } from './people';
import { outcomeOf, rawStream, realServer } from './real-server';
import { ANNEX, buyPro, pathOf, proVenue } from './staff-scene';

const server = await startTestServer();
afterAll(server.close);

test('Free holds one venue and two members, also when requests come together', async () => {
  const owner = await newPerson(server);
  const created = await Promise.all([1, 2].map(() => codeOf(owner.api.createVenue(ANNEX))));
  expect(created.sort()).toEqual(['ok', 'plan_limit']);

  const [venue] = (await ok(owner.api.listVenues())).venues;
  const invited = await Promise.all(
    [1, 2].map(async () => [
      await newPerson(server),
      await ok(owner.api.createInvite(venue, { role: 'staff' })),
    ]),
  );
  const refusals = await Promise.all(
    invited.map(async ([{ api }, invite]) => (await api.acceptInvite(invite))[0]),
  );
  expect(refusals.filter(Boolean)).toEqual([
    { status: 403, code: 'plan_limit', message: expect.stringContaining('2 members') },
  ]);
});

test('a receipt belongs to one account, and restoring it adds no time', async () => {
  const [first, second] = [await newVenue(server), await newVenue(server)];
  expect(await codeOf(buyPro(first.owner, first.venue, 'made up'))).toBe('receipt_refused');
  await ok(buyPro(first.owner, first.venue, 'stand-in:one'));
  const bought = await ok(first.owner.api.getPlan(first.venue));
  expect(await codeOf(buyPro(second.owner, second.venue, 'stand-in:one'))).toBe('receipt_taken');
  await server.advance(DAY_MS);
  await ok(buyPro(first.owner, first.venue, 'stand-in:one'));
  expect(await ok(first.owner.api.getPlan(first.venue))).toEqual({ ...bought, plan: 'pro' });
});

test('the plan follows the buyer, then the longest-standing administrator', async () => {
  const { owner, venue } = await proVenue(server);
  const second = await newMember(server, owner, venue, 'admin');
  const buyer = await newMember(server, owner, venue, 'admin');
  await ok(buyPro(buyer, venue));
  expect(await ok(owner.api.getPlan(venue))).toMatchObject({ holderEmail: buyer.email });
  await ok(second.api.removeMember(await pathOf(owner, venue, buyer)));
  expect(await ok(owner.api.getPlan(venue))).toMatchObject({
    holderEmail: owner.email,
    plan: 'pro',
  });
  await ok(second.api.changeRole(await pathOf(owner, venue, owner), { role: 'staff' }));
  expect(await ok(second.api.getPlan(venue))).toMatchObject({
    holderEmail: second.email,
    plan: 'free',
  });
});

test('when Pro ends nothing can be added, and every door still counts', async () => {
  const { owner, venue } = await proVenue(server);
  const annex = await ok(owner.api.createVenue(ANNEX));
  await newMember(server, owner, venue);
  const third = await newMember(server, owner, venue);
  await server.advance(30 * DAY_MS);

  expect(await codeOf(owner.api.createVenue(ANNEX))).toBe('plan_limit');
  expect(await codeOf(owner.api.createInvite(venue, { role: 'staff' }))).toBe('plan_limit');
  expect(await codeOf(owner.api.exportEvents(venue))).toBe('plan_limit');
  expect(await codeOf(count(third.api, venue, 1))).toBe('ok');
  expect(await codeOf(count(owner.api, annex, 1))).toBe('ok');
});

test('Pro goes with a demotion, which the list of members foretells, and returns with the role', async () => {
  const { owner, venue } = await proVenue(server);
  const second = await newMember(server, owner, venue, 'admin');
  const path = await pathOf(owner, venue, owner);
  async function planAs(role) {
    await ok(second.api.changeRole(path, { role }));
    return (await ok(second.api.getVenue(venue))).plan;
  }
  expect((await ok(second.api.listMembers(venue))).proUserIds).toEqual([owner.userId]);
  expect([await planAs('staff'), await planAs('admin')]).toEqual(['free', 'pro']);
  expect((await ok(second.api.getPlan(venue))).holderEmail).toBe(owner.email);
});

test('a venue is not handed to someone whose free plan has one already', async () => {
  const [{ owner, venue }, other] = [await newVenue(server), await newVenue(server)];
  const collector = other.owner;
  await ok(collector.api.acceptInvite(await ok(owner.api.createInvite(venue, { role: 'admin' }))));
  const path = await pathOf(owner, venue, owner);
  for (const handOver of [
    () => owner.api.leaveVenue(venue),
    () => owner.api.changeRole(path, { role: 'staff' }),
    () => collector.api.removeMember(path),
    () => owner.api.deleteAccount(),
    () => owner.api.createVenue(ANNEX),
  ]) {
    expect(await codeOf(handOver())).toBe('plan_limit');
  }
  expect((await ok(owner.api.listVenues())).createRefusal.code).toBe('plan_limit');

  await ok(collector.api.deleteVenue(other.venue));
  await ok(owner.api.leaveVenue(venue));
  expect(await codeOf(collector.api.createVenue(ANNEX))).toBe('plan_limit');
  expect(await codeOf(owner.api.createVenue(ANNEX))).toBe('ok');
});

test("a grant reaches an open socket, and its last day ends by the venue's own clock", async () => {
  const real = await realServer();
  const { owner, venue } = await newVenue(real, { timeZone: 'Asia/Tokyo' });
  const stream = await rawStream(real.url, venue, owner.token);
  await outcomeOf(stream);
  async function plansHeard() {
    await real.advance(SECOND_MS);
    stream.socket.send('{"type":"ping"}');
    return stream.events.filter(({ type }) => type === 'plan').map(({ plan }) => plan);
  }
  await expect.poll(plansHeard).toEqual(['free']);

  const lastDay = new Date(Date.now() + 3 * DAY_MS).toISOString().slice(0, 10);
  await real.run('plan', 'grant', owner.email, '--until', lastDay);
  await expect.poll(plansHeard).toEqual(['free', 'pro']);
  const { proUntil } = await ok(owner.api.getPlan(venue));
  expect(proUntil).toBe(`${lastDay}T14:59:59.999Z`);

  await real.advance(Date.parse(proUntil) + HOUR_MS - Date.now());
  await expect.poll(plansHeard).toEqual(['free', 'pro', 'free']);
});
