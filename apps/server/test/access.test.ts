import { randomUUID } from 'node:crypto';
import { STREAM_CLOSE_BASE } from '@vqc/models';
import { expect, test } from 'vitest';
import { CALL_NAMES, send, setScene } from './every-call';
import { apiAt, newMember, newPerson, newVenue, ok } from './people';
import { outcomeOf, rawStream, realServer } from './real-server';

const CALLERS = ['nobody', 'guest', 'outsider', 'otherAdmin', 'removed', 'staff', 'admin'];

// What each caller gets, in the order above. "yes" is past every check of who is asking.
const ANYONE = ['yes', 'yes', 'yes', 'yes', 'yes', 'yes', 'yes'];
const USERS = [401, 401, 'yes', 'yes', 'yes', 'yes', 'yes'];
const GUESTS = [401, 'yes', ...Array(5).fill('guest_only')];
const VISITORS = [401, 'yes', 404, 404, 'access_removed', 'yes', 'yes'];
const MEMBERS = [401, 404, 404, 404, 'access_removed', 'yes', 'yes'];
const ADMINS = [401, 404, 404, 404, 'access_removed', 'admin_only', 'yes'];

// Written out here rather than read from the routes, so that a wrong level there fails. Calls that
// use something up come after those that need it.
const TABLE = {
  health: ANYONE,
  requestCode: ANYONE,
  verifyCode: ANYONE,
  startGuest: ANYONE,
  getLine: ANYONE,
  getBoard: ANYONE,
  listVenues: USERS,
  createVenue: USERS,
  previewInvite: USERS,
  getVenue: VISITORS,
  stream: VISITORS,
  joinLine: GUESTS,
  getTicket: GUESTS,
  press: MEMBERS,
  pressBatch: MEMBERS,
  recount: MEMBERS,
  settleExits: MEMBERS,
  listDoors: MEMBERS,
  changeDoor: MEMBERS,
  reset: MEMBERS,
  listSessions: MEMBERS,
  getSessionSummary: MEMBERS,
  getSessionReport: MEMBERS,
  changeSession: MEMBERS,
  listEvents: MEMBERS,
  getAnalytics: MEMBERS,
  exportEvents: MEMBERS,
  exportSessions: MEMBERS,
  listTickets: MEMBERS,
  issueTicket: MEMBERS,
  getPaperTicket: MEMBERS,
  callGroup: MEMBERS,
  markNoShow: MEMBERS,
  undoNoShow: MEMBERS,
  callAgain: MEMBERS,
  scan: MEMBERS.with(1, 401),
  scanManually: MEMBERS,
  correctParty: MEMBERS,
  leaveLine: GUESTS,
  changeVenue: ADMINS,
  changeJoinCode: ADMINS,
  removeRange: ADMINS,
  endLine: ADMINS,
  listMembers: ADMINS,
  changeRole: ADMINS,
  removeMember: ADMINS,
  listInvites: ADMINS,
  createInvite: ADMINS,
  withdrawInvite: ADMINS,
  getPlan: ADMINS,
  verifyReceipt: ADMINS.with(1, 401),
  acceptInvite: USERS,
  deleteAccount: USERS,
  signOut: USERS,
};

function verdictOf({ status, code, text }) {
  if (status === 403 && code !== 'plan_limit') return code;
  if (status === 401 || status >= 500) return status;
  return status === 404 && /venue/i.test(text) ? 404 : 'yes';
}

test('the table names every route', () => {
  expect(Object.keys(TABLE).sort()).toEqual([...CALL_NAMES, 'stream'].sort());
});

test('every route and the stream let in exactly the callers of the table', async () => {
  const server = await realServer();
  const { owner, staff, guest, venue, sample } = await setScene(server);
  const removed = await newMember(server, owner, venue, 'admin');
  const { members } = await ok(owner.api.listMembers(venue));
  const memberId = members.find(({ userId }) => userId === removed.userId).id;
  await ok(owner.api.removeMember({ id: venue.id, memberId }));
  const [outsider, { owner: otherAdmin }] = [await newPerson(server), await newVenue(server)];
  const callers = { nobody: {}, guest, outsider, otherAdmin, removed, staff, admin: owner };

  async function attempt(name, { token, email }) {
    if (name === 'stream') {
      const outcome = await outcomeOf(await rawStream(server.url, venue, token ?? randomUUID()));
      if (outcome === 'open') return 'yes';
      return outcome === STREAM_CLOSE_BASE + 403 ? 'access_removed' : outcome - STREAM_CLOSE_BASE;
    }
    // Deleting an account ends its sign-in.
    const current = name === 'signOut' && email ? (await server.signIn(email)).token : token;
    return verdictOf(await send(server.url, name, current, sample(name)));
  }

  for (const [name, expected] of Object.entries(TABLE)) {
    const verdicts = [];
    for (const caller of CALLERS) verdicts.push(await attempt(name, callers[caller]));
    expect.soft(verdicts, name).toEqual(expected);
  }
});

test("nothing of another venue is reached through one's own", async () => {
  const server = await realServer();
  const { owner, guest, venue, sample } = await setScene(server);
  const other = await setScene(server);
  const state = () =>
    Promise.all([
      guest.api.getVenueAsGuest(venue),
      owner.api.listInvites(venue),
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
