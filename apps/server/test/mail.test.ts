import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { run } from '../../../scripts/lib/commands.js';
import { programPath } from '../../../scripts/lib/programs.js';
import { apiAt, ok } from './people';
import { realServer } from './real-server';
import { scratchFolder } from './scratch-folder';
import { LOOPBACK_NAMES } from './server-process';

const openssl = await programPath('openssl');
const email = 'owner@example.com';
const PASSWORD = 'p@ss/w#rd';
const ELSEWHERE = `door:${encodeURIComponent(PASSWORD)}@mail.test:PORT`;
const NO_TLS = { disabledCommands: ['STARTTLS'], allowInsecureAuth: true };

/** A mail server with a certificate for mail.test, and the product set to send through it. */
async function mailing(url, smtpOptions = {}, env = {}) {
  const folder = scratchFolder();
  const [key, cert] = [join(folder, 'key.pem'), join(folder, 'cert.pem')];
  const request =
    'req -x509 -nodes -newkey rsa:2048 -subj /CN=mail.test -addext subjectAltName=DNS:mail.test';
  await run([openssl, ...request.split(' '), '-keyout', key, '-out', cert]);

  const logins = [];
  const mails = [];
  const smtp = new SMTPServer({
    key: readFileSync(key),
    cert: readFileSync(cert),
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth({ username, password }, { secure }, done) {
      logins.push({ password, secure });
      done(password === PASSWORD ? null : new Error('Wrong password'), { user: username });
    },
    async onData(stream, _, done) {
      mails.push((await stream.toArray()).join(''));
      done();
    },
    ...smtpOptions,
  }).on('error', () => {});
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());

  const server = await realServer({
    ...LOOPBACK_NAMES,
    SMTP_URL: url.replace('PORT', smtp.server.address().port),
    MAIL_FROM: 'door@example.com',
    NODE_EXTRA_CA_CERTS: cert,
    ...env,
  });
  const checked = async () => /^(\w+) +Mail .*/m.exec((await server.run('check')).output)[0];
  return { server, api: apiAt(server.url), logins, mails, checked };
}

async function expectFailure({ api, server, mails }, reason) {
  const [error] = await api.requestCode({ email });
  expect(error).toMatchObject({ status: 503, code: 'mail_failed' });
  await expect.poll(server.program.output).toMatch(reason);
  expect(server.program.output()).not.toContain(PASSWORD);
  expect(mails).toEqual([]);
}

test.each([
  ['TLS from the start', `smtps://${ELSEWHERE}`, { secure: true }],
  ['STARTTLS', `smtp://${ELSEWHERE}`, {}],
])('a code goes by mail with a password over %s', async (_, url, options) => {
  const { server, api, logins, mails, checked } = await mailing(url, options);
  await ok(api.requestCode({ email }));
  expect(logins).toEqual([{ password: PASSWORD, secure: true }]);
  const [, code] = /Subject: (\d{6})/.exec(mails[0]);
  await ok(api.verifyCode({ email, code }));
  expect(server.program.output()).not.toContain(code);
  expect(await checked()).toMatch(/^ok/);
});

test('another machine that offers no TLS gets neither the password nor the code', async () => {
  const scene = await mailing(`smtp://${ELSEWHERE}`, NO_TLS);
  await expectFailure(scene, /STARTTLS/);
  expect(await scene.checked()).toMatch(/^FIX.*needs TLS/);
  expect(scene.logins).toEqual([]);
});

test.each([
  ['the URL says so', `smtp://${ELSEWHERE}?requireTLS=false`],
  ['its server is on this machine', `smtp://${ELSEWHERE.replace('mail.test', '127.0.0.1')}`],
])('mail goes in the clear when %s', async (_, url) => {
  const { api, logins, mails } = await mailing(url, NO_TLS);
  await ok(api.requestCode({ email }));
  expect(logins).toEqual([{ password: PASSWORD, secure: false }]);
  expect(mails).toHaveLength(1);
});

test('a mail server with an unknown certificate gets no password', async () => {
  const scene = await mailing(`smtp://${ELSEWHERE}`, {}, { NODE_EXTRA_CA_CERTS: undefined });
  await expectFailure(scene, /certificate/);
  expect(scene.logins).toEqual([]);
});

test('a refused password is shown, logged and found by check', async () => {
  const scene = await mailing('smtp://door:mistyped@mail.test:PORT');
  await expectFailure(scene, /Wrong password/);
  const line = await scene.checked();
  expect(line).toMatch(/^FIX.*Wrong password.*SMTP_URL/);
  expect(line).not.toContain('mistyped');
});

test.each([
  ['before its greeting', { onConnect() {} }],
  ['on the mail itself', { onData() {} }],
])('a mail server that hangs %s is given up on while the app still waits', async (_, options) => {
  await expectFailure(await mailing(`smtp://${ELSEWHERE}`, options), /Mail failed/);
});
