import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { HOUR_MS, STREAM_CLOSE_BASE } from '@vqc/models';
import { readTicketLink } from '@vqc/rules';
import { expect, test } from 'vitest';
import { CALL_NAMES, send, setScene } from './every-call';
import { apiAt, newMember, newPass, newPerson, newVenue, ok } from './people';
import { outcomeOf, rawStream, realServer } from './real-server';
import { pathOf } from './staff-scene';

const [YES, NO, GONE] = ['yes', 'admin_only', 'access_removed'];
const PEOPLE = [
  'nobody',
  'guest',
  'ticketLink',
  'outsider',
  'otherAdmin',
  'removed',
  'staff',
  'admin',
];
const PASSES = ['sensor', 'display', 'otherDoor', 'removedDoor', 'ranOutDoor', 'door'];

// What each of them gets, in the orders above. "yes" is past every check of who is asking.
const ANYONE = PEOPLE.map(() => YES);
const USERS = [401, 401, 401, YES, YES, YES, YES, YES];
const GUESTS = [401, YES, YES, ...Array(5).fill('guest_only')];
const VISITORS = [401, YES, YES, 404, 404, GONE, YES, YES];
const MEMBERS = [401, 404, 404, 404, 404, GONE, YES, YES];
const ADMINS = [401, 404, 404, 404, 404, GONE, NO, YES];
/** For a call that names its venue in the body. */
const signedIn = (verdicts) => verdicts.toSpliced(1, 2, 401, 401);

const ANY_PASS = PASSES.map(() => YES);
const NO_PASS = PASSES.map(() => NO);
const DOORS = [NO, NO, 404, GONE, GONE, YES];
const READERS = [NO, YES, 404, GONE, GONE, YES];
const PRESSERS = [YES, NO, 404, GONE, GONE, YES];
/** A pass that has run out gets an answer for each press, by when it was made. */
const DELIVERERS = [YES, NO, 404, GONE, YES, YES];

// Written out here rather than read from the routes, so that a wrong level there fails. Calls that
// use something up come after those that need it.
const TABLE = [
  [
    ANYONE,
    ANY_PASS,
    'health requestCode verifyCode verifyLink startGuest getLine getBoard acceptPass',
  ],
  [USERS, NO_PASS, 'listVenues createVenue previewInvite exportAllNights'],
  [VISITORS, READERS, 'getVenue stream'],
  [GUESTS.with(2, 'guest_only'), NO_PASS, 'joinLine'],
  [GUESTS, NO_PASS, 'getTicket runLate linkTicket'],
  [MEMBERS, PRESSERS, 'press'],
  [MEMBERS, DELIVERERS, 'pressBatch'],
  [MEMBERS, DOORS, 'recount settleExits listDoors changeDoor answerNewNight reset'],
  [MEMBERS, NO_PASS, 'listSessions getSessionSummary getSessionReport changeSession listEvents'],
  [MEMBERS, NO_PASS, 'getAnalytics getWeekPattern exportEvents exportSessions exportNights'],
  [MEMBERS, DOORS, 'getQueue changeQueue listTickets issueTicket getPaperTicket'],
  [MEMBERS, DOORS, 'callGroup markNoShow undoNoShow callAgain'],
  [signedIn(MEMBERS), DOORS, 'scan'],
  [MEMBERS, DOORS, 'scanManually correctParty'],
  [GUESTS, NO_PASS, 'leaveLine'],
  [ADMINS, NO_PASS, 'changeVenue changeJoinCode changeBoardKey strikeRecount getPlan'],
  [ADMINS, NO_PASS, 'findPlace removeRange removeBurst allowBurst endLine'],
  [ADMINS, NO_PASS, 'listMembers changeRole removeMember listInvites createInvite withdrawInvite'],
  [ADMINS, NO_PASS, 'listPasses createPass removePass'],
  [signedIn(ADMINS), NO_PASS, 'verifyReceipt'],
  [USERS, NO_PASS, 'acceptInvite'],
  [MEMBERS, NO_PASS, 'leaveVenue'],
  [ADMINS, NO_PASS, 'deleteVenue'],
  [USERS, NO_PASS, 'deleteAccount'],
  [USERS, [NO, NO, YES, YES, YES, YES], 'signOut'],
].flatMap(([people, passes, names]) => names.split(' ').map((name) => ({ name, people, passes })));
const NEED_A_NEW_SCENE = ['deleteVenue', 'deleteAccount', 'signOut'];

function verdictOf({ status, code, text }) {
  if (status === 403 && code !== 'plan_limit') return code;
  if (status === 401 || status >= 500) return status;
  return status === 404 && /venue/i.test(text) ? 404 : 'yes';
}

test('the table names every route', () => {
  expect(TABLE.map(({ name }) => name).sort()).toEqual([...CALL_NAMES, 'stream'].sort());
});

async function gatherCallers(server) {
  const { owner, staff, guest, venue, sample } = await setScene(server);
  const removed = await newMember(server, owner, venue, 'admin');
  await ok(owner.api.removeMember(await pathOf(owner, venue, removed)));
  const other = await newVenue(server);
  const { link } = await ok(guest.api.linkTicket({ ticketId: guest.ticket.id }));
  const pass = (given) => newPass(server, owner, venue, given);
  const callers = {
    nobody: {},
    guest,
    ticketLink: { token: readTicketLink(link).key },
    outsider: await newPerson(server),
    otherAdmin: other.owner,
    removed,
    staff,
    admin: owner,
    sensor: await pass({ kind: 'sensor' }),
    display: await pass({ kind: 'display' }),
    otherDoor: await newPass(server, other.owner, other.venue),
    removedDoor: await pass(),
    ranOutDoor: await pass({ hours: 1 }),
    door: await pass(),
  };
  await ok(owner.api.removePass({ ...venue, passId: callers.removedDoor.id }));
  await server.advance(HOUR_MS);
  return { callers, venue, sample };
}

test('every route and the stream let in exactly the callers of the table', async () => {
  const server = await realServer();
  let scene = await gatherCallers(server);

  async function attempt(name, { token }) {
    if (name !== 'stream')
      return verdictOf(await send(server.url, name, token, scene.sample(name)));
    const stream = await rawStream(server.url, scene.venue, token ?? randomUUID());
    const closing = once(stream.socket, 'close');
    if ((await outcomeOf(stream)) === 'open') return YES;
    const [code, reason] = await closing;
    return verdictOf({ status: code - STREAM_CLOSE_BASE, code: `${reason}`, text: 'venue' });
  }

  for (const { name, people, passes } of TABLE) {
    if (NEED_A_NEW_SCENE.includes(name)) scene = await gatherCallers(server);
    const verdicts = [];
    for (const caller of [...PASSES, ...PEOPLE])
      verdicts.push(await attempt(name, scene.callers[caller]));
    expect.soft(verdicts, name).toEqual([...passes, ...people]);
  }
}, 120_000);

test("nothing of another venue is reached through one's own", async () => {
  const server = await realServer();
  const { owner, guest, venue, sample } = await setScene(server);
  const other = await setScene(server);
  const state = () =>
    Promise.all([
      guest.api.getVenueAsGuest(venue),
      owner.api.listInvites(venue),
      owner.api.listPasses(venue),
      owner.api.listSessions(venue),
    ]);
  const before = await state();

  const calls = [
    'getSessionReport',
    'changeSession',
    'correctParty',
    'changeRole',
    'removeMember',
    'withdrawInvite',
    'removePass',
    'markNoShow',
    'undoNoShow',
    'callAgain',
  ];
  for (const name of calls) {
    const { params, input } = sample(name);
    const crossed = { params: { ...params, id: other.venue.id }, input };
    const { text } = await send(server.url, name, other.owner.token, crossed);
    for (const id of [params.sessionId, params.ticketId, params.memberId])
      expect.soft(text, name).not.toContain(id);
  }
  const scan = { token: guest.ticket.token, early: true };
  expect(await ok(other.owner.api.scan(scan))).toEqual({ result: 'invalid', reason: 'unknown' });
  const stranger = apiAt(server.url, other.guest.token);
  for (const call of [stranger.getTicket, stranger.leaveLine]) {
    expect((await call({ ticketId: guest.ticket.id }))[0]).toMatchObject({ status: 404 });
  }
  expect(await state()).toEqual(before);
});
