import { DAY_MS, HOUR_MS, MINUTE_MS } from '@vqc/models/limits';
import { isSilent } from '@vqc/rules';
import { afterAll, describe, expect, test } from 'vitest';
import { openCounter, press, undo } from './counter-scene';
import { startTestServer } from './harness';
import { codeOf, newMember, newPass, newPerson, ok } from './people';

const server = await startTestServer();
afterAll(server.close);

async function openDoors() {
  const scene = await openCounter(server);
  const { venue, doors } = scene;
  const isSilentNow = (door) =>
    isSilent(door.counting, Date.parse(door.lastContactAt), server.now());
  return {
    ...scene,
    change: ({ api }, deviceId, change) => api.changeDoor({ id: venue.id, deviceId }, change),
    sendAs: ({ api }, deviceId, ...presses) => ok(api.pressBatch(venue, { deviceId, presses })),
    async silentAfter(ms) {
      await server.advance(ms);
      return (await doors()).filter(isSilentNow).map(({ deviceId }) => deviceId);
    },
  };
}

test('a door has a name, its own figures and a pace, and counts until it signs off', async () => {
  const { owner, send, doors, change } = await openDoors();
  await ok(change(owner, 'b', { name: ' Basement ' }));
  await send('b', press(9, { ageMs: 6 * MINUTE_MS }), press(4), press(-1));
  const figures = { name: 'Basement', entries: 13, exits: 1, recentPeople: 5 };
  expect(await doors()).toMatchObject([{ ...figures, counting: true }]);
  await ok(change(owner, 'b', { signOff: true }));
  await ok(change(owner, 'b', { counterOpen: true }));
  expect(await doors()).toMatchObject([{ ...figures, counting: false }]);
});

describe('silence', () => {
  test('is reported from when a door opens its Counter, but not of someone who only looked', async () => {
    const { owner, venue, change, silentAfter } = await openDoors();
    const staff = await newMember(server, owner, venue);
    await ok(change(owner, 'named', { name: 'Front' }));
    for (const [person, deviceId] of [
      [staff, 'cellar'],
      [staff, 'looked'],
      [owner, 'home'],
      [owner, 'named'],
    ]) {
      await ok(change(person, deviceId, { counterOpen: true }));
    }
    await ok(change(staff, 'looked', { counterOpen: false }));
    expect(await silentAfter(2 * MINUTE_MS)).toEqual(['cellar', 'named']);
  });

  test('is reported though a reset came within a minute of it, and ended by a poll', async () => {
    const { api, venue, send, report, silentAfter } = await openDoors();
    await send('b', press(1));
    await ok(api.reset(venue));
    expect(await silentAfter(2 * MINUTE_MS)).toEqual(['b']);
    await send('a', press(1, { ageMs: MINUTE_MS }), press(1));
    await ok(api.getVenue(venue, { deviceId: 'b' }));
    await expect.poll(() => silentAfter(0)).toEqual([]);
    expect((await report()).silences).toMatchObject([{ deviceId: 'b', to: expect.any(String) }]);
  });

  test("is not reported of a door that signed out, or of a removed member's", async () => {
    const { api, owner, venue, send, sendAs, silentAfter } = await openDoors();
    const staff = await newMember(server, owner, venue);
    await sendAs(staff, 'removed', press(1));
    await Promise.all([send('left', press(1)), send('stays', press(1))]);
    const { members } = await ok(api.listMembers(venue));
    const memberId = members.find(({ userId }) => userId === staff.userId).id;
    await ok(api.removeMember({ id: venue.id, memberId }));
    await ok((await newPerson(server, owner.email)).api.signOut({ deviceId: 'left' }));
    expect(await silentAfter(2 * MINUTE_MS)).toEqual(['stays']);
  });

  test('is reported for as long as the night goes on, and not on the next', async () => {
    const { send, silentAfter } = await openDoors();
    await send('cellar', press(1));
    await server.advance(3 * HOUR_MS);
    await send('main', press(1));
    expect(await silentAfter(3 * HOUR_MS)).toEqual(['cellar', 'main']);
    expect(await silentAfter(12 * HOUR_MS)).toEqual([]);
    await send('cellar', press(1, { ageMs: 17 * HOUR_MS }));
    expect(await silentAfter(2 * MINUTE_MS)).toEqual([]);
  });

  test.each([
    ['a quiet sensor', { kind: 'sensor' }],
    ['a pass that ran out', { hours: 1 }],
  ])('is not reported of %s', async (_, given) => {
    const { owner, venue, sendAs, silentAfter } = await openDoors();
    const pass = await newPass(server, owner, venue, given);
    await server.advance(HOUR_MS - MINUTE_MS / 2);
    await sendAs(pass, pass.deviceId, press(1));
    expect(await silentAfter(2 * MINUTE_MS)).toEqual([]);
  });
});

test("two of tonight's doors never share a name", async () => {
  const { owner, send, doors, change } = await openDoors();
  await ok(change(owner, 'a', { name: 'Tür' }));
  expect(await codeOf(change(owner, 'b', { name: ' TU\u0308R ' }))).toBe('name_taken');
  await server.advance(DAY_MS);
  await ok(change(owner, 'b', { name: 'Tür' }));
  await send('a', press(1));
  expect((await doors()).map(({ name }) => name)).toEqual(['Tür 2', 'Tür']);
});

test("staff cannot undo another member's press by naming its device", async () => {
  const { api, owner, venue, send, sendAs, tally, sessions } = await openDoors();
  const staff = await newMember(server, owner, venue);
  const [earlier, later] = [press(3), press(2)];
  await send('main', earlier);
  await ok(api.reset(venue));
  await send('main', later);
  const { results } = await sendAs(staff, 'main', undo(earlier), undo(later));
  expect(results.map(({ code }) => code)).toEqual(['unknown_press', 'unknown_press']);
  expect([await tally(), await sessions()]).toMatchObject([[2, 2, 0], [{ entries: 3 }]]);
});

test('one member has at most 600 doors, which go on counting, and others have their own', async () => {
  const { api, owner, venue, send, sendAs, change } = await openDoors();
  for (let round = 0; round < 12; round += 1) {
    await Promise.all(Array.from({ length: 50 }, (_, door) => send(`${round}-${door}`, press(1))));
  }
  const oneMore = api.pressBatch(venue, { deviceId: 'more', presses: [press(1)] });
  expect(await codeOf(oneMore)).toBe('too_many_doors');
  expect(await codeOf(change(owner, 'more', { name: 'More' }))).toBe('too_many_doors');
  await send('0-0', press(1));
  const staff = await newMember(server, owner, venue);
  expect((await sendAs(staff, 'more', press(1))).present).toBe(602);
});

test('what a pass pressed in time lands late for 24 hours, and the reply holds no count', async () => {
  const { owner, venue, sendAs, tally, report } = await openDoors();
  const pass = await newPass(server, owner, venue, { hours: 1 });
  const { deviceId } = pass;
  await server.advance(HOUR_MS + MINUTE_MS);
  const [inTime, tooLate] = [press(3, { ageMs: 2 * MINUTE_MS }), press(1)];
  expect(await sendAs(pass, deviceId, inTime, tooLate)).toEqual({
    late: true,
    results: [
      { id: inTime.id, ok: true },
      { id: tooLate.id, ok: false, code: 'access_removed', message: 'This pass has ended' },
    ],
  });
  const single = (ageMs) => pass.api.press(venue, { ...press(2), deviceId, ageMs });
  expect(await ok(single(HOUR_MS))).not.toHaveProperty('present');
  expect(await codeOf(single(0))).toBe('access_removed');
  expect((await report()).latePresses).toBe(2);

  await server.advance(DAY_MS);
  expect(await codeOf(single(DAY_MS + HOUR_MS))).toBe('access_removed');
  expect(await tally()).toEqual([5, 5, 0]);
});
