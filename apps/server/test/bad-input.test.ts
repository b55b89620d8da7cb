import { calls, routes, streamAuthSchema } from '@vqc/models';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CALL_NAMES, send, setScene } from './every-call';
import { outcomeOf, rawStream, realServer } from './real-server';

const SEED = 7;
/** Some spoiled requests still succeed, and after these the next call would find nothing there. */
const USES_UP_THE_SCENE = [
  'changeVenue',
  'changeJoinCode',
  'changeBoardKey',
  'deleteVenue',
  'leaveLine',
  'endLine',
  'scan',
  'withdrawInvite',
];
const AWKWARD = [
  ...[null, true, [], [null], {}, { constructor: 1 }, -1, 0, 1.5, 2 ** 31, 2 ** 53, -1e308],
  ...['', ' ', '\0', '🎉', '\ud800', "'; --", 'constructor', '9'.repeat(30), 'x'.repeat(3000)],
  ...['0000-01-01', '9999-12-31T23:59:59Z', '2026-02-30'],
];
const BROKEN_JSON = [
  '',
  '{',
  'null',
  '[]',
  '7',
  '"text"',
  '{"__proto__":{"a":1}}',
  '{"a":1e999}',
  '\0',
];
const BROKEN_PATHS = ['%00', '%', '%ff', '%F0%9F%8E%89', 'constructor', "'", 'x'.repeat(300)];

const generated = (numRuns) =>
  fc.sample(fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' })), {
    seed: SEED,
    numRuns,
  });
const VALUES = [...AWKWARD, ...generated(8)];

/** The sample with one thing wrong at a time: a field, a list's field, a parameter or the JSON. */
function* spoil(name, sample) {
  const { params, input } = sample(name);
  const fields = { ...calls[name].input?.fields, constructor: null };
  for (const [key, field] of Object.entries(fields)) {
    for (const value of VALUES) {
      yield { params, input: { ...input, [key]: value } };
      if (field?.innerType) yield { params, input: { ...input, [key]: [value] } };
      for (const inner of Object.keys(field?.innerType?.fields ?? {})) {
        const [item] = sample(name).input[key];
        yield { params, input: { ...input, [key]: [{ ...item, [inner]: value }] } };
      }
    }
  }
  for (const text of BROKEN_JSON) yield { params, input: text };
  for (const [, key] of routes[name][1].matchAll(/:(\w+)/g)) {
    for (const value of BROKEN_PATHS) yield { params: { ...params, [key]: value }, input };
  }
}

test('bad input on any route gets an answer that is no server error', async () => {
  const server = await realServer();
  let scene = await setScene(server);
  const failures = [];
  for (const name of CALL_NAMES) {
    const { owner, guest, sample } = scene;
    for (const request of spoil(name, sample)) {
      const endsSignIn = name === 'signOut' || name === 'deleteAccount';
      const user = endsSignIn ? await server.signIn() : owner;
      const { token } = routes[name][2] === 'guest' ? guest : user;
      const { status, code, text } = await send(server.url, name, token, request);
      const isFine = status < 300 || (status < 500 && /^[a-z_]+$/.test(code ?? ''));
      if (!isFine)
        failures.push(
          `${name} ${JSON.stringify(request.input).slice(0, 150)}: ${text.slice(0, 150)}`,
        );
    }
    if (USES_UP_THE_SCENE.includes(name)) scene = await setScene(server);
  }
  expect(failures.slice(0, 20)).toEqual([]);
}, 300_000);

test('bad messages on the stream, before and after signing in, leave the server serving', async () => {
  const server = await realServer();
  const { owner, guest, venue } = await setScene(server);
  const auth = { type: 'auth', token: owner.token };
  const spoiled = Object.keys(streamAuthSchema.fields).flatMap((key) =>
    VALUES.map((value) => JSON.stringify({ ...auth, [key]: value })),
  );
  const messages = [...BROKEN_JSON, ...spoiled, Buffer.from([0xff, 0])];

  for (const message of messages) {
    const stream = await rawStream(server.url, venue);
    stream.socket.send(message);
    expect(['open', 1009, 4400, 4401], `${message}`).toContain(await outcomeOf(stream));
    stream.socket.close();
    await stream.closed;
  }
  for (const token of [owner.token, guest.token]) {
    for (const message of messages) {
      const stream = await rawStream(server.url, venue, token);
      await outcomeOf(stream);
      stream.socket.send(message);
      stream.socket.close();
      await stream.closed;
    }
  }
  for (const id of BROKEN_PATHS) {
    const outcome = await rawStream(server.url, { id }, owner.token).then(outcomeOf, () => 4404);
    expect([4400, 4404], id).toContain(outcome);
  }
  expect(await outcomeOf(await rawStream(server.url, venue, owner.token))).toBe('open');
  expect(server.program.output()).not.toContain('"level":50');
});
