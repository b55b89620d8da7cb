import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/** The network in front of a server on loopback, which a test can break and measure. */
export interface NetworkLink {
  url: string;
  /** `dead` drops every connection. `deaf` delivers requests and loses what comes back. */
  set(quality: 'good' | 'dead' | 'deaf'): void;
  /** The connections that are open now fall silent for good. New ones work. */
  strand(): void;
  /** Bytes sent to the phone, headers included, for all but the heading font. */
  received(): number;
  close(): void;
}

export async function openNetworkLink(serverUrl: string): Promise<NetworkLink> {
  const phones = new Set<Socket>();
  let quality = 'good';
  let received = 0;

  const relay = createServer((phone) => {
    if (quality === 'dead') return phone.destroy();
    const server = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    let askedForFont = false;
    phones.add(phone);
    phone.on('data', (request) => {
      askedForFont = /^GET \S+\.woff2 /.test(request.toString('latin1'));
      server.write(request);
    });
    server.on('data', (reply) => {
      if (!askedForFont) received += reply.length;
      if (quality === 'good') phone.write(reply);
    });
    // A close follows every error.
    phone.on('error', () => {}).on('close', () => phones.delete(phone) && server.destroy());
    server.on('error', () => {}).on('close', () => phone.end());
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function set(next: string): void {
    // A connection that has lost bytes is of no more use.
    if (next === 'dead' || quality === 'deaf') for (const phone of phones) phone.destroy();
    quality = next;
  }

  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    set,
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
