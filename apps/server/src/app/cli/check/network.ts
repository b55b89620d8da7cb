import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { get } from 'node:https';
import type { TLSSocket } from 'node:tls';
import { reachOf } from '@vqc/rules';
import { WebSocket } from 'ws';
import { iso } from '../../../core/time';
import { mailTransport } from '../../../features/accounts/mail';
import type { Settings } from '../../settings';
import { ANSWER_WITHIN_MS, type Health } from '../health';
import { NAME } from '../setup/places';
import type { Finding } from './finding';

const GO_LIVE = `"${NAME} setup DOMAIN EMAIL" on a public server`;
const NOT_TRIED: Finding = ['note', 'Not tried, since the address does not answer.'];
/** Caddy and certbot renew with a third of its life left, so by now that has failed for long. */
const LAST_SHARE_OF_CERTIFICATE = 0.1;

export function checkAddress(
  url: string,
  outside: Health | Error,
  inside: Health | Error,
): Finding {
  if (outside instanceof Error) {
    const advice =
      inside instanceof Error
        ? `Start the server, and read its log: systemctl restart ${NAME}; journalctl -u ${NAME}`
        : `The server runs. Point ${new URL(url).hostname} at this machine, open ports 80 and 443, and read the proxy's log: journalctl -u caddy`;
    return ['FIX', `${url} does not work: ${outside.message}. ${advice}`];
  }
  const reach = reachOf(url);
  if (reach === 'public') return ['ok', `${url} answers.`];
  if (reach === 'wifi') return ['note', `${url} answers. Guests need to be on the same Wi-Fi.`];
  return ['FIX', `Phones cannot reach ${url}. Set HOST=0.0.0.0 or PUBLIC_URL, or run ${GO_LIVE}.`];
}

export async function checkHttps(url: string): Promise<Finding> {
  if (!url.startsWith('https:')) {
    return ['FIX', `Not in use, so phones withhold the camera and offline start. Run ${GO_LIVE}.`];
  }
  const advice = 'Caddy needs the domain to lead here, on ports 80 and 443: journalctl -u caddy';
  const request = get(`${url}/health`, { signal: AbortSignal.timeout(ANSWER_WITHIN_MS) });
  try {
    await once(request, 'response');
    const certificate = (request.socket as TLSSocket).getPeerCertificate();
    const [from, to] = [Date.parse(certificate.valid_from), Date.parse(certificate.valid_to)];
    const day = iso(to).slice(0, 10);
    return to - Date.now() > (to - from) * LAST_SHARE_OF_CERTIFICATE
      ? ['ok', `The certificate is trusted, and lasts until ${day}.`]
      : ['FIX', `The certificate ends on ${day}, and has not been renewed. ${advice}`];
  } catch (error) {
    return ['FIX', `No trusted certificate: ${(error as NodeJS.ErrnoException).code}. ${advice}`];
  } finally {
    request.destroy();
  }
}

export async function checkSockets(url: string, outside: Health | Error): Promise<Finding> {
  if (outside instanceof Error) return NOT_TRIED;
  const socket = new WebSocket(`${url}/venues/${randomUUID()}/stream`, {
    handshakeTimeout: ANSWER_WITHIN_MS,
  });
  try {
    await once(socket, 'open');
    socket.terminate();
    return ['ok', 'They get through.'];
  } catch (error) {
    return [
      'FIX',
      `They do not get through (${(error as Error).message}), so screens update only every 10 s. Have the proxy pass on the Upgrade and Connection headers.`,
    ];
  }
}

export function checkProxy({ publicUrl, trustProxy }: Settings, outside: Health | Error): Finding {
  // The server speaks no HTTPS itself, so such an address is a proxy's.
  const trustsNone = publicUrl?.startsWith('https:') && !trustProxy;
  if (trustsNone || (!(outside instanceof Error) && outside.untrustedProxy)) {
    return [
      'FIX',
      "It is not trusted, so all guests share one address, and that address's limits on tickets and pages. Set TRUST_PROXY to the proxy's address, such as 127.0.0.1.",
    ];
  }
  return outside instanceof Error
    ? NOT_TRIED
    : ['ok', "The server sees each caller's own address."];
}

export async function checkMail({ smtpUrl }: Settings): Promise<Finding> {
  if (!smtpUrl) {
    return [
      'note',
      "None is sent, so sign-in codes are in the server's log. Door passes need none. To send it, set SMTP_URL and MAIL_FROM.",
    ];
  }
  const { host } = new URL(smtpUrl);
  try {
    await mailTransport(smtpUrl).verify();
    return ['ok', `${host} accepts the connection and its settings.`];
  } catch (error) {
    const [reason] = (error as Error).message.split('\n');
    return [
      'FIX',
      `${host} failed: ${reason}. Correct the port, user or password in SMTP_URL. Mail to another machine needs TLS.`,
    ];
  }
}
