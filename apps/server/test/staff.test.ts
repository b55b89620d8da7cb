import { DAY_MS, MINUTE_MS } from '@vqc/models/limits';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from './harness';
import { count, newMember, newPerson, newVenue, ok } from './people';

const server = await startTestServer();
afterAll(server.close);

async function codeOf(call) {
  const [error] = await call;
  return error?.code ?? 'ok';
}

function buyPro(person, venue, receipt = `stand-in:${crypto.randomUUID()}`) {
  return person.api.verifyReceipt({ venueId: venue.id, receipt });
}

async function proVenue() {
  const made = await newVenue(server);
  await ok(buyPro(made.owner, made.venue));
  return made;
}

async function pathOf(admin, venue, person) {
  const { members } = await ok(admin.api.listMembers(venue));
  return { id: venue.id, memberId: members.find(({ email }) => email === person.email).id };
}

describe('an invite', () => {
  test('lets in one person, from its link or its code however typed', async () => {
    const { owner, venue } = await proVenue();
    const { code, link } = await ok(owner.api.createInvite(venue, { role: 'admin' }));
    const [first, second] = [await newPerson(server), await newPerson(server)];
    await ok(owner.api.acceptInvite({ code }));
    expect(await ok(first.api.acceptInvite({ code: link }))).toMatchObject({
      id: venue.id,
      role: 'admin',
    });
    const typed = ` ${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase();
    expect(await codeOf(first.api.acceptInvite({ code: typed }))).toBe('ok');
    expect(await codeOf(second.api.acceptInvite({ code }))).toBe('not_found');
  });

  test("dies when withdrawn, with its creator's role, or after 7 days", async () => {
    const { owner, venue } = await proVenue();
    const other = await newMember(server, owner, venue, 'admin');
    const invite = (by) => ok(by.api.createInvite(venue, { role: 'staff' }));
    const [withdrawn, orphaned, aged] = [
      await invite(owner),
      await invite(other),
      await invite(owner),
    ];
    await ok(owner.api.withdrawInvite({ id: venue.id, code: withdrawn.code }));
    await ok(owner.api.changeRole(await pathOf(owner, venue, other), { role: 'staff' }));
    await server.advance(7 * DAY_MS - MINUTE_MS);
    expect((await ok(owner.api.listInvites(venue))).invites).toEqual([aged]);

    await server.advance(MINUTE_MS);
    const { api } = await newPerson(server);
    for (const dead of [withdrawn, orphaned, aged])
      expect(await codeOf(api.acceptInvite(dead))).toBe('not_found');
  });

  test('cannot be guessed at speed', async () => {
    const limited = await startTestServer({ env: { RATE_LIMITS: 'on' } });
    onTestFinished(limited.close);
    const { api } = await newPerson(limited);
    for (let n = 0; n < 20; n++)
      expect(await codeOf(api.previewInvite({ code: '22222222' }))).toBe('not_found');
    expect(await codeOf(api.acceptInvite({ code: '22222222' }))).toBe('too_fast');
  });
});

test('a role change and a removal reach the device, and only a new invite undoes the removal', async () => {
  const { owner, venue } = await newVenue(server);
  const staff = await newPerson(server);
  const used = await ok(owner.api.createInvite(venue, { role: 'staff' }));
  await ok(staff.api.acceptInvite(used));
  const heard = [];
  const stream = staff.api.openStream({
    venueId: venue.id,
    onEvent: (event) => event.type === 'access' && heard.push(`${event.status} ${event.role}`),
    onContact: (connected) => connected || heard.push('closed'),
    poll() {},
  });
  onTestFinished(stream.close);
  await expect.poll(() => heard).toEqual(['active staff']);

  const path = await pathOf(owner, venue, staff);
  await ok(owner.api.changeRole(path, { role: 'admin' }));
  await ok(owner.api.removeMember(path));
  await expect
    .poll(() => heard)
    .toEqual(['active staff', 'active admin', 'revoked admin', 'closed']);
  expect(await codeOf(count(staff.api, venue, 1))).toBe('access_removed');
  expect(await codeOf(staff.api.acceptInvite(used))).toBe('not_found');

  await ok(staff.api.acceptInvite(await ok(owner.api.createInvite(venue, { role: 'staff' }))));
  expect(await ok(count(staff.api, venue, 1))).toMatchObject({ present: 1 });
});

test('last seen follows use', async () => {
  const { owner, venue } = await newVenue(server);
  await server.advance(5 * MINUTE_MS);
  const before = server.now();
  await expect
    .poll(async () => Date.parse((await ok(owner.api.listMembers(venue))).members[0].lastSeenAt))
    .toBeGreaterThanOrEqual(before);
});

test('two administrators who remove each other at once leave one, who cannot step down', async () => {
  const { owner, venue } = await newVenue(server);
  const other = await newMember(server, owner, venue, 'admin');
  const paths = [await pathOf(owner, venue, owner), await pathOf(owner, venue, other)];
  const outcomes = await Promise.all([
    codeOf(owner.api.removeMember(paths[1])),
    codeOf(other.api.removeMember(paths[0])),
  ]);
  expect(outcomes.toSorted()).toEqual(['access_removed', 'ok']);

  const left = outcomes.indexOf('ok');
  const { api } = [owner, other][left];
  expect(await codeOf(api.changeRole(paths[left], { role: 'staff' }))).toBe('last_admin');
  expect(await codeOf(api.removeMember(paths[left]))).toBe('last_admin');
});

describe('plans', () => {
  const basics = { name: 'Annex', maxCapacity: 10, groupSize: 2, arrivalWindowMin: 5 };

  test('Free holds one venue and two members, also when requests come together', async () => {
    const owner = await newPerson(server);
    const created = await Promise.all([1, 2].map(() => codeOf(owner.api.createVenue(basics))));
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
    const { owner, venue } = await proVenue();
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
    const { owner, venue } = await proVenue();
    const annex = await ok(owner.api.createVenue(basics));
    await newMember(server, owner, venue);
    const third = await newMember(server, owner, venue);
    await server.advance(30 * DAY_MS);

    expect(await codeOf(owner.api.createVenue(basics))).toBe('plan_limit');
    expect(await codeOf(owner.api.createInvite(venue, { role: 'staff' }))).toBe('plan_limit');
    expect(await codeOf(owner.api.exportEvents(venue))).toBe('plan_limit');
    expect(await codeOf(count(third.api, venue, 1))).toBe('ok');
    expect(await codeOf(count(owner.api, annex, 1))).toBe('ok');
  });
});
