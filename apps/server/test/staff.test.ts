import { DAY_MS, MINUTE_MS } from '@vqc/models/limits';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from './harness';
import { codeOf, count, newMember, newPerson, newVenue, ok } from './people';
import { pathOf, proVenue } from './staff-scene';

const server = await startTestServer();
afterAll(server.close);

describe('an invite', () => {
  test('lets in one person, from its link or its code however typed', async () => {
    const { owner, venue } = await proVenue(server);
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
    const { owner, venue } = await proVenue(server);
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

  test('promotes someone who is staff already, but never twice and never downwards', async () => {
    const { owner, venue } = await proVenue(server);
    const member = await newMember(server, owner, venue);
    const invite = (role) => ok(owner.api.createInvite(venue, { role }));
    const roleAfter = async (used) => (await ok(member.api.acceptInvite(used))).role;
    const promotion = await invite('admin');
    expect(await roleAfter(promotion)).toBe('admin');
    expect(await roleAfter(await invite('staff'))).toBe('admin');
    await ok(owner.api.changeRole(await pathOf(owner, venue, member), { role: 'staff' }));
    expect(await roleAfter(promotion)).toBe('staff');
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

test('a member leaves, but the last administrator cannot', async () => {
  const { owner, venue } = await newVenue(server);
  const staff = await newMember(server, owner, venue);
  expect((await owner.api.leaveVenue(venue))[0]).toMatchObject({ status: 409, code: 'last_admin' });
  await ok(staff.api.leaveVenue(venue));
  expect(await ok(staff.api.listVenues())).toEqual({ venues: [] });
  expect(await codeOf(count(staff.api, venue, 1))).toBe('access_removed');
  expect((await ok(owner.api.listMembers(venue))).members).toHaveLength(1);
});

test('the door of someone who signs out, leaves or is removed is no longer counting', async () => {
  const { owner, venue } = await proVenue(server);
  const [twoPhones, leaving, removed] = [
    await newMember(server, owner, venue),
    await newMember(server, owner, venue),
    await newMember(server, owner, venue),
  ];
  const doors = {
    first: twoPhones,
    second: await newPerson(server, twoPhones.email),
    leaving,
    removed,
  };
  for (const [deviceId, { api }] of Object.entries(doors)) {
    await ok(api.press(venue, { kind: 'in', delta: 1, deviceId }));
  }
  async function counting() {
    const listed = await ok(owner.api.listDoors(venue));
    return listed.doors.filter((door) => door.counting).map((door) => door.deviceId);
  }
  await ok(doors.first.api.signOut({ deviceId: 'first' }));
  await ok(leaving.api.leaveVenue(venue));
  await ok(owner.api.removeMember(await pathOf(owner, venue, removed)));
  expect(await counting()).toEqual(['second']);
  await ok(doors.second.api.signOut());
  expect(await counting()).toEqual([]);
});
