import { EventEmitter, once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

type Quality = 'good' | 'dead' | 'deaf' | 'stalled' | 'lagging';

/** The network in front of a server on loopback, which a test can break and measure. */
export interface NetworkLink {
  url: string;
  /**
   * `dead` drops every connection. `deaf` delivers requests and loses what comes back. `stalled`
   * holds all traffic and `lagging` only what comes back, until the link is `good` again. A held
   * request arrives then even if the phone has given up on it.
   */
  set(quality: Quality): void;
  /** Settles once traffic that contains this text is being held. */
  holding(text: string): Promise<void>;
  /** The connections that are open now fall silent for good. New ones work. */
  strand(): void;
  /** Bytes sent to the phone, headers included, for all but the heading font. */
  received(): number;
  close(): void;
}

export async function openNetworkLink(serverUrl: string): Promise<NetworkLink> {
  const phones = new Set<Socket>();
  const held: { text: string; deliver: () => void }[] = [];
  const holds = new EventEmitter();
  let quality: Quality = 'good';
  let received = 0;

  function carry(isHeld: boolean, text: string, deliver: () => void): void {
    if (isHeld) holds.emit('more', held.push({ text, deliver }));
    else deliver();
  }

  const relay = createServer((phone) => {
    if (quality === 'dead') return phone.destroy();
    const server = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    let askedForFont = false;
    const toServer = (text: string, deliver: () => void): void =>
      carry(quality === 'stalled', text, deliver);
    const toPhone = (text: string, deliver: () => void): void =>
      carry(quality === 'stalled' || quality === 'lagging', text, deliver);
    phones.add(phone);
    phone.on('data', (request) => {
      const text = request.toString('latin1');
      askedForFont = /^GET \S+\.woff2 /.test(text);
      toServer(text, () => server.write(request));
    });
    server.on('data', (reply) => {
      if (!askedForFont) received += reply.length;
      if (quality !== 'deaf') toPhone(reply.toString('latin1'), () => phone.write(reply));
    });
    // A close follows every error.
    phone.on('error', () => {});
    server.on('error', () => {});
    phone.on('close', () => phones.delete(phone) && toServer('', () => server.end()));
    server.on('close', () => toPhone('', () => phone.end()));
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function set(next: Quality): void {
    // A connection that has lost bytes is of no more use.
    if (next === 'dead' || quality === 'deaf') for (const phone of phones) phone.destroy();
    quality = next;
    if (next === 'dead') held.length = 0;
    if (next === 'good') for (const { deliver } of held.splice(0)) deliver();
  }

  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    set,
    holding: async (wanted) => {
      while (!held.some(({ text }) => text.includes(wanted))) await once(holds, 'more');
    },
    strand: () => {
      for (const phone of phones) phone.removeAllListeners('data');
    },
    received: () => received,
    close: () => {
      set('dead');
      relay.close();
    },
  };
}
