import { once } from 'node:events';
import { DAY_MS, MINUTE_MS } from '@vqc/models/limits';
import { SMTPServer } from 'smtp-server';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from './harness';
import { apiAt, count, newMember, newPerson, newVenue, ok } from './people';

const server = await startTestServer();
const anyone = apiAt(server.url);
afterAll(server.close);

async function codeFor(email) {
  await ok(anyone.requestCode({ email }));
  return server.codes.get(email);
}

async function statusOf(call) {
  const [error] = await call;
  return error?.status ?? 200;
}

describe('a sign-in code', () => {
  test('works once, and 000000 does not stand in for it', async () => {
    const email = 'once@example.com';
    const code = await codeFor(email);
    expect(await statusOf(anyone.verifyCode({ email, code: '000000' }))).toBe(400);
    const tries = await Promise.all(
      [1, 2, 3].map(() => statusOf(anyone.verifyCode({ email, code }))),
    );
    expect(tries.sort()).toEqual([200, 400, 400]);
  });

  test('lasts 10 minutes', async () => {
    const [early, late] = [await codeFor('early@example.com'), await codeFor('late@example.com')];
    await server.advance(9 * MINUTE_MS);
    expect(await statusOf(anyone.verifyCode({ email: 'early@example.com', code: early }))).toBe(
      200,
    );
    await server.advance(MINUTE_MS);
    expect(await statusOf(anyone.verifyCode({ email: 'late@example.com', code: late }))).toBe(400);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong guesses gets a %i', async (guesses, status) => {
    const email = `guess${guesses}@example.com`;
    const code = await codeFor(email);
    await Promise.all(
      Array.from({ length: guesses }, () => anyone.verifyCode({ email, code: '000000' })),
    );
    expect(await statusOf(anyone.verifyCode({ email, code }))).toBe(status);
  });

  test('is read as people type it, and so is the email', async () => {
    const { userId } = await server.signIn('typed@example.com');
    const code = await codeFor('typed@example.com');
    const arabic = [...code].map((digit) => '٠١٢٣٤٥٦٧٨٩'[digit]).join(' ');
    const again = await ok(anyone.verifyCode({ email: ' Typed@Example.COM ', code: arabic }));
    expect(again).toMatchObject({ userId, email: 'typed@example.com' });
  });

  test('is asked for with the same reply, account or not', async () => {
    await server.signIn('known@example.com');
    expect(await anyone.requestCode({ email: 'known@example.com' })).toEqual(
      await anyone.requestCode({ email: 'unknown@example.com' }),
    );
  });

  test('is stored hashed, as a token is', async () => {
    const { token } = await server.signIn();
    const code = await codeFor('hashed@example.com');
    const { db } = server.running.context;
    const rows = [
      await db.selectFrom('signInCodes').select('hash').execute(),
      await db.selectFrom('tokens').selectAll().execute(),
    ];
    expect(JSON.stringify(rows[0])).not.toContain(code);
    expect(JSON.stringify(rows[1])).not.toContain(token);
  });

  test('is throttled per email, however it is spelt, and per address', async () => {
    const limited = await startTestServer({ env: { RATE_LIMITS: 'on' } });
    onTestFinished(limited.close);
    const ask = (email) => statusOf(apiAt(limited.url).requestCode({ email }));
    for (let n = 0; n < 8; n++) expect(await ask('busy@example.com')).toBe(200);
    expect(await ask(' BUSY@example.com')).toBe(429);
    const others = await Promise.all(Array.from({ length: 92 }, (_, n) => ask(`${n}@example.com`)));
    expect(others.filter((status) => status === 429)).toHaveLength(1);
  });
});

test('with SMTP_URL the code arrives by mail, and a failure is shown', async () => {
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _, done) =>
      done(address.startsWith('full') ? new Error('Mailbox full') : undefined),
    async onData(stream, { envelope }, done) {
      mails.push({ to: envelope.rcptTo[0].address, text: (await stream.toArray()).join('') });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  const SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
  const mailing = await startTestServer({
    env: { SMTP_URL, MAIL_FROM: 'door@example.com', LOG_LEVEL: 'silent' },
  });
  onTestFinished(() => mailing.close().then(() => smtp.close()));
  const api = apiAt(mailing.url);

  expect(await ok(api.requestCode({ email: 'Owner@Example.com' }))).toEqual({
    notice: 'The code is in your mail. It works once, for 10 minutes.',
  });
  expect(mails).toEqual([
    { to: 'owner@example.com', text: expect.stringContaining('From: door@example.com') },
  ]);
  const [, code] = /Subject: (\d{6})/.exec(mails[0].text);
  expect(await statusOf(api.verifyCode({ email: 'owner@example.com', code }))).toBe(200);
  const [error] = await api.requestCode({ email: 'full@example.com' });
  expect(error).toMatchObject({ status: 503, code: 'mail_failed' });
});

test('signing out ends one sign-in, and everywhere ends them all', async () => {
  const email = 'phones@example.com';
  const phones = [
    await newPerson(server, email),
    await newPerson(server, email),
    await newPerson(server, email),
  ];
  const statuses = () => Promise.all(phones.map(({ api }) => statusOf(api.listVenues())));
  expect(await statuses()).toEqual([200, 200, 200]);
  await ok(phones[0].api.signOut());
  expect(await statuses()).toEqual([401, 200, 200]);
  await ok(phones[1].api.signOut({ everywhere: true }));
  expect(await statuses()).toEqual([401, 401, 401]);
});

test('a sign-in in use outlives one that is not', async () => {
  const [used, unused] = [await newPerson(server), await newPerson(server)];
  for (let month = 0; month < 4; month++) {
    await server.advance(30 * DAY_MS);
    server.running.context.tokens.forgetAll();
    expect(await statusOf(used.api.listVenues())).toBe(200);
  }
  expect(await statusOf(unused.api.listVenues())).toBe(401);
});

describe('deleting an account', () => {
  test('waits until the other members have an administrator, who takes over', async () => {
    const { owner, venue } = await newVenue(server);
    const staff = await newMember(server, owner, venue);
    expect((await owner.api.deleteAccount())[0]).toMatchObject({ status: 409, code: 'last_admin' });

    const { members } = await ok(owner.api.listMembers(venue));
    const memberId = members.find(({ role }) => role === 'staff').id;
    await ok(owner.api.changeRole({ ...venue, memberId }, { role: 'admin' }));
    await ok(owner.api.deleteAccount());
    expect(await statusOf(owner.api.listVenues())).toBe(401);
    expect(await ok(staff.api.getPlan(venue))).toMatchObject({
      holderEmail: staff.email,
      members: 1,
    });
  });

  test('takes a venue with no other member along, and no other', async () => {
    const [going, staying] = [await newVenue(server), await newVenue(server)];
    const id = crypto.randomUUID();
    for (const { owner, venue } of [going, staying]) await ok(count(owner.api, venue, 2, id));
    await ok(going.owner.api.deleteAccount());

    expect(await statusOf(anyone.getLine(going.venue))).toBe(404);
    const { db } = server.running.context;
    const events = await db.selectFrom('events').select('venueId').where('id', '=', id).execute();
    expect(events).toEqual([{ venueId: staying.venue.id }]);
    const back = await newPerson(server, going.owner.email);
    expect(back.userId).not.toBe(going.owner.userId);
  });
});
