import { DAY_MS, MINUTE_MS } from '@vqc/models/limits';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { issueSignInLink } from '../src/features/accounts/links';
import { startTestServer } from './harness';
import { apiAt, codeOf, newPerson, ok } from './people';
import { ANNEX, pathOf } from './staff-scene';

const email = 'owner@example.com';
const [HOME, MOBILE, STRANGER] = ['127.0.1.1', '127.0.1.2', '127.0.1.3'];

/** A server behind a proxy, so that each call can come from a network of its own. */
async function setUp(env = {}) {
  const server = await startTestServer({
    env: { RATE_LIMITS: 'on', TRUST_PROXY: '127.0.0.1', LOG_LEVEL: 'silent', ...env },
  });
  onTestFinished(server.close);
  async function post(path, network, body) {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': network };
    const request = { method: 'POST', headers, body: JSON.stringify({ email, ...body }) };
    return (await fetch(`${server.url}/auth/${path}`, request)).status;
  }
  return {
    server,
    anyone: apiAt(server.url),
    /** Resolves to the code, or to the status of the refusal. */
    async ask(network) {
      const status = await post('request-code', network);
      return status === 200 ? server.codes.get(email) : status;
    },
    guess: (network, code = '000000') => post('verify', network, { code }),
  };
}

describe('a stranger', () => {
  test.each(['on', 'off'])(
    'cannot spoil the code that the owner waits for, with limits %s',
    async (RATE_LIMITS) => {
      const { ask, guess } = await setUp({ RATE_LIMITS });
      const code = await ask(HOME);
      for (let n = 0; n < 30; n++) await Promise.all([guess(STRANGER), ask(STRANGER)]);
      expect([await guess(HOME), await guess(HOME), await guess(HOME, code)]).toEqual([
        400, 400, 200,
      ]);
    },
  );

  test('who asks all day leaves the owner codes', async () => {
    const { server, ask, guess } = await setUp();
    for (let round = 0; round < 6; round++) {
      await server.advance(11 * MINUTE_MS);
      for (let n = 0; n < 8; n++) await ask(STRANGER);
      expect(await ask(STRANGER)).toBe(429);
      expect(await guess(HOME, await ask(HOME))).toBe(200);
    }
  });

  test('does not stop a phone that changed network from using its code', async () => {
    const { ask, guess } = await setUp();
    const code = await ask(HOME);
    for (let n = 0; n < 6; n++) await guess(STRANGER);
    expect(await guess(MOBILE, code)).toBe(200);
  });

  test('gains no guesses and no codes by having many networks', async () => {
    const { server, ask, guess } = await setUp();
    const code = await ask(STRANGER);
    for (let n = 0; n < 3; n++) await guess(`127.0.2.${n}`);
    expect(await guess('127.0.2.9', code)).toBe(400);
    for (let n = 0; n < 2; n++) await guess(STRANGER);
    expect(await guess(STRANGER, code)).toBe(400);

    let codes = 1;
    for (let n = 0; n < 60; n++) {
      await server.advance(MINUTE_MS);
      if ((await ask(`127.0.3.${n}`)) !== 429) codes += 1;
    }
    expect(codes).toBe(40);
  });
});

test('a send that fails neither spoils the last code nor counts towards the limit', async () => {
  const { server, ask, guess } = await setUp();
  const code = await ask(HOME);
  const mail = vi.spyOn(server.codes, 'set').mockImplementation(() => {
    throw new Error('Mail is down');
  });
  for (let n = 0; n < 12; n++) expect(await ask(HOME)).toBe(503);
  mail.mockRestore();
  expect(await guess(HOME, code)).toBe(200);
  expect(await guess(HOME, await ask(HOME))).toBe(200);
});

test('a domain without a dot is refused, unless an account already has that address', async () => {
  const { server, anyone } = await setUp();
  for (const slip of [
    'fay@gmailcom',
    'fay@gmail.',
    'fay@.com',
    'fay@gmail..com',
    'fay@gmail,com',
  ]) {
    const [error] = await anyone.requestCode({ email: slip });
    expect(error, slip).toMatchObject({ status: 400, field: 'email' });
    expect(error.message).toBe('email must be an address like name@example.com');
  }
  const user = { id: crypto.randomUUID(), email: 'me@localhost', createdAt: 0 };
  await server.running.context.writer.runAcross([], ({ trx }) =>
    trx.insertInto('users').values(user).execute(),
  );
  expect((await server.signIn(user.email)).userId).toBe(user.id);
  expect((await server.signIn('\u202aFay\u200b@Gmail.com\u202c')).email).toBe('fay@gmail.com');
});

test("setup's link signs in once, for a day, and a fresh one ends the last", async () => {
  const { server, anyone } = await setUp();
  async function newKey() {
    const link = await issueSignInLink(server.running.context.db, email, server.url, server.now());
    return { key: new URL(link).hash.slice(1) };
  }
  const [replaced, fresh] = [await newKey(), await newKey()];
  expect(await codeOf(anyone.verifyLink(replaced))).toBe('not_found');
  expect(await ok(anyone.verifyLink(fresh))).toMatchObject({ email });
  expect(await codeOf(anyone.verifyLink(fresh))).toBe('not_found');
  const aged = await newKey();
  await server.advance(DAY_MS);
  expect(await codeOf(anyone.verifyLink(aged))).toBe('not_found');
});

test('with OWNERS, only they create venues, and others get a code only by invite or as members', async () => {
  const { server, anyone } = await setUp({ OWNERS: ` Owner@Example.com, second@example.com` });
  const owner = await newPerson(server, email);
  await ok(owner.api.createVenue(ANNEX));
  const venue = await ok(owner.api.createVenue(ANNEX));
  expect(await ok(owner.api.getPlan(venue))).toMatchObject({ plan: 'pro', proUntil: null });

  const sam = 'sam@example.com';
  const ownersReply = await anyone.requestCode({ email });
  async function codeForSam(invite) {
    server.codes.delete(sam);
    expect(await anyone.requestCode({ email: sam, invite })).toEqual(ownersReply);
    return server.codes.get(sam);
  }
  expect([await codeForSam(), await codeForSam('22222222')]).toEqual([undefined, undefined]);

  const invite = await ok(owner.api.createInvite(venue, { role: 'admin' }));
  const signIn = await ok(anyone.verifyCode({ email: sam, code: await codeForSam(invite.link) }));
  const api = apiAt(server.url, signIn.token);
  await ok(api.acceptInvite(invite));
  expect((await api.createVenue(ANNEX))[0]).toMatchObject({ status: 403 });
  expect(await codeForSam()).toMatch(/^\d{6}$/);

  await ok(owner.api.removeMember(await pathOf(owner, venue, signIn)));
  expect([await codeForSam(), await codeForSam(invite.code)]).toEqual([undefined, undefined]);
});
