import { DAY_MS, HOUR_MS, MINUTE_MS } from '@vqc/models/limits';
import { describe, expect, test } from 'vitest';
import { codeOf, iso, pluck, useHistoryServer } from './history-scene';
import { apiAt, newGuest, newMember, OPEN_LINE, ok } from './people';

const openVenue = useHistoryServer();
const openClub = (settings = {}) =>
  openVenue('2027-01-02T12:00Z', { dayStartHour: 6, ...settings });
const at = (time) => iso(`2027-01-02T${time}Z`);

const hire = ({ server, owner, venue }) => newMember(server, owner, venue);

test('an hour with no presses has its row, also when it holds the peak', async () => {
  const scene = await openClub();
  await scene.pressAt(at('20:30'), 100);
  await scene.pressAt(at('22:10'), -100);
  const { id } = await scene.resetAt(at('23:59'));
  expect((await scene.report(id)).periods).toEqual([
    { at: at('20:00'), entries: 100, exits: 0, peak: 100 },
    { at: at('21:00'), entries: 0, exits: 0, peak: 100 },
    { at: at('22:00'), entries: 0, exits: 100, peak: 100 },
  ]);
});

test('it says who worked which door, when one was silent, and who undid a press late', async () => {
  const scene = await openClub();
  const { api, venue, owner, server } = scene;
  const { code } = await ok(api.createPass(venue, { kind: 'door', name: 'Terrace' }));
  const { token } = await ok(apiAt(server.url).acceptPass({ code, deviceId: 'phone' }));
  const pressOnTerrace = (time) => {
    scene.setTime(at(time));
    return ok(apiAt(server.url, token).press(venue, { kind: 'in', delta: 2, deviceId: 'phone' }));
  };
  await pressOnTerrace('21:00');
  await scene.pressAt(at('21:19:30'), 5);
  await pressOnTerrace('21:20');
  const slip = await scene.pressAt(at('21:20'), 3);
  const { id } = await scene.resetAt(at('21:20:10'));
  scene.setTime(at('21:30'));
  await scene.deliver({ kind: 'undo', target: slip.id });

  expect(await scene.report(id)).toMatchObject({
    shifts: [
      { name: 'Terrace', author: 'Terrace', from: at('21:00'), to: at('21:20'), entries: 4 },
      { deviceId: 'main', author: owner.email, entries: 5 },
    ],
    silences: [{ name: 'Terrace', from: at('21:00'), to: at('21:20') }],
    corrections: [{ kind: 'undo', at: at('21:30'), delta: -3, author: owner.email }],
  });
  const { sessionId } = await ok(api.getVenue(venue));
  expect((await scene.report(sessionId)).corrections).toEqual([]);
});

describe('a mistaken recount', () => {
  async function mistype() {
    const scene = await openClub();
    await scene.pressAt(at('21:00'), 8);
    await scene.recountAt(at('22:00'), 1000);
    const { sessionId, id } = scene.venue;
    const [{ id: eventId }] = (await scene.report(sessionId)).corrections;
    const strike = (reason = 'Typo', api = scene.api) =>
      api.strikeRecount({ id, eventId }, { reason });
    return { scene, strike, report: () => scene.report(sessionId) };
  }

  test('leaves no peak once an administrator strikes it out, and stays in the list', async () => {
    const { scene, strike, report } = await mistype();
    await scene.recountAt(at('22:00:20'), 10);
    expect((await scene.resetAt(at('23:00'))).peak).toBe(1000);
    await scene.sumUp();
    expect(await codeOf(strike('Typo', (await hire(scene)).api))).toBe('admin_only');
    expect(await codeOf(strike(' '))).toBe('bad_input');
    await ok(strike());
    await ok(strike('Again'));

    expect(await report()).toMatchObject({
      breaches: [],
      corrections: [
        { presentAfter: 10, struck: null },
        { presentAfter: 1000, struck: { author: scene.owner.email, reason: 'Typo' } },
      ],
    });
    expect(await scene.list()).toMatchObject([{ peak: 10, mostOver: 0, amended: true }]);
    expect(Math.max(...pluck((await scene.day('2027-01-02')).occupancy, 'peak'))).toBe(10);
  });

  test('stays while the live count rests on it', async () => {
    const { scene, strike, report } = await mistype();
    expect(await codeOf(strike())).toBe('recount_in_force');
    await scene.recountAt(at('22:01'), 7);
    await ok(strike());
    expect((await report()).session).toMatchObject({ peak: 8, presentAtEnd: 7 });
    expect((await ok(scene.api.getVenue(scene.venue))).present).toBe(7);
  });

  test('that was never put right leaves the night as its presses have it', async () => {
    const { scene, strike } = await mistype();
    await scene.pressAt(at('22:30'), -3);
    await scene.resetAt(at('23:00'));
    await ok(strike());
    await scene.deliver({ kind: 'in', delta: 1, ageMs: 90 * MINUTE_MS }, 'basement');
    expect(await scene.list()).toMatchObject([{ peak: 9, exits: 3, presentAtEnd: 6 }]);
  });
});

test("a note is not replaced unseen, and staff cannot change an administrator's", async () => {
  const scene = await openClub();
  const staff = await hire(scene);
  const session = { id: scene.venue.id, sessionId: scene.venue.sessionId };
  await ok(staff.api.changeSession(session, { note: 'Rain', noteWas: '' }));
  await ok(staff.api.changeSession(session, { note: 'Rain', noteWas: '' }));
  const save = (noteWas) => scene.api.changeSession(session, { note: 'Police came', noteWas });
  expect(await codeOf(save(''))).toBe('changed_meanwhile');
  await ok(save('Rain'));

  expect(await codeOf(staff.api.changeSession(session, { note: '' }))).toBe('admin_only');
  const renamed = await ok(staff.api.changeSession(session, { name: 'Gala', note: 'Police came' }));
  expect(renamed).toEqual({ name: 'Gala', note: 'Police came' });
});

test('the line costs what was free while people waited, and how far off the forecast was', async () => {
  const scene = await openClub({ ...OPEN_LINE, groupSize: 1 });
  const { server, api, venue } = scene;
  await scene.pressAt(at('20:00'), 10);
  await scene.pressAt(at('21:00'), 90);
  const { ticket } = await newGuest(server, venue);
  await server.running.context.db
    .updateTable('tickets')
    .set({ turnAtJoining: Date.parse(at('21:33')) })
    .where('id', '=', ticket.id)
    .execute();
  await scene.pressAt(at('21:30'), -40);
  scene.setTime(at('21:40'));
  await ok(api.callGroup(venue));
  await scene.pressAt(at('23:00'), -60);

  expect((await scene.report(venue.sessionId)).lineCost).toEqual({
    gaveUp: 1,
    percentFull: 90,
    medianForecastErrorMs: 7 * MINUTE_MS,
  });
});

describe('what to expect', () => {
  /** Ten Saturdays in Berlin, across the end of summer time, with 10, 20 … 100 guests. */
  async function playSaturdays() {
    const settings = { dayStartHour: 6, timeZone: 'Europe/Berlin' };
    const scene = await openVenue('2026-08-28T12:00Z', settings);
    for (let week = 1; week <= 10; week += 1) {
      const day = iso(Date.parse('2026-08-22') + week * 7 * DAY_MS).slice(0, 10);
      const opens = Date.parse(`${day}T22:00${week < 10 ? '+02:00' : '+01:00'}`);
      await scene.pressAt(opens, 5 * week);
      await scene.pressAt(opens + HOUR_MS, 5 * week);
      await scene.pressAt(opens + 2.5 * HOUR_MS, -1);
      await scene.resetAt(opens + 2 * DAY_MS);
      await scene.upgrade();
    }
    await scene.pressAt('2026-11-06T22:00+01:00', 3);
    await scene.resetAt('2026-11-06T23:30+01:00');
    await scene.sumUp();
    return scene;
  }

  test('a running night has the band of the last 8 on its weekday, and its place so far', async () => {
    const scene = await playSaturdays();
    await scene.pressAt('2026-11-07T22:20+01:00', 40);
    const { usual } = await scene.report((await ok(scene.api.getVenue(scene.venue))).sessionId);
    expect(usual).toMatchObject({ nights: 8, entries: 33 });
    expect(usual.band).toHaveLength(11);
    expect([usual.band[0], usual.band[4]]).toEqual([
      { at: iso('2026-11-07T22:00+01:00'), low: 20, high: 45 },
      { at: iso('2026-11-07T23:00+01:00'), low: 40, high: 90 },
    ]);
  });

  test("the week's pattern has the hours that were counted, and no count left standing", async () => {
    const { api, venue } = await playSaturdays();
    expect(await ok(api.getWeekPattern(venue))).toEqual({
      from: '2026-08-29',
      to: '2026-11-06',
      hours: [
        { weekday: 5, hour: 22, days: 1, peak: 3, percent: 3 },
        { weekday: 6, hour: 22, days: 10, peak: 28, percent: 28 },
        { weekday: 6, hour: 23, days: 10, peak: 55, percent: 55 },
        { weekday: 6, hour: 0, days: 10, peak: 55, percent: 55 },
      ],
    });
  });

  test('a night is compared with a morning on the same day', async () => {
    const scene = await openClub();
    await scene.pressAt(at('23:00'), 4);
    const night = await scene.resetAt(at('23:10'));
    await scene.pressAt('2027-01-09T09:00Z', 8);
    const morning = await scene.resetAt('2027-01-09T09:10Z');
    const { curve } = await scene.report(morning.id, { compare: night.id });
    expect([curve[0], curve.at(-1)]).toMatchObject([
      { at: iso('2027-01-09T09:00Z'), peak: 8, compared: 0 },
      { at: iso('2027-01-09T23:00Z'), peak: 0, compared: 4 },
    ]);
  });
});
