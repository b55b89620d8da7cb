import { once } from 'node:events';
import { createServer, request } from 'node:http';
import { type AddressInfo, connect } from 'node:net';
import { pipeline } from 'node:stream';

export interface Switchboard {
  /** `HOST:PORT`, to give a browser as its proxy. */
  address: string;
  close(): void;
}

/**
 * A browser's only way out. It puts one site through to a port on loopback and drops all else, so
 * that any browser can open that site under its real name with no name server.
 */
export async function openSwitchboard(site: string, port: number): Promise<Switchboard> {
  const isSite = (url = ''): boolean => URL.parse(url)?.hostname === new URL(site).hostname;
  const ignore = (): void => {};
  const proxy = createServer((incoming, outgoing) => {
    const { url = '', method, headers } = incoming;
    if (!isSite(url)) return outgoing.destroy();
    const path = url.slice(new URL(url).origin.length);
    const onward = request({ host: '127.0.0.1', port, path, method, headers }, (reply) =>
      pipeline(reply, outgoing.writeHead(Number(reply.statusCode), reply.headers), ignore),
    );
    return incoming.pipe(onward.on('error', () => outgoing.destroy()));
  }).on('connect', ({ url }, socket) => {
    if (!isSite(`https://${url}`)) return socket.destroy();
    socket.write('HTTP/1.1 200 Connected\r\n\r\n');
    return pipeline(socket, connect(port, '127.0.0.1'), socket, ignore);
  });
  // WebKit asks a proxy for a plain WebSocket as it does for a page.
  proxy.on('upgrade', ({ url = '', headers }, socket) => {
    if (!isSite(url)) return socket.destroy();
    const onward = connect(port, '127.0.0.1');
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`);
    onward.write([`GET ${new URL(url).pathname} HTTP/1.1`, ...lines, '', ''].join('\r\n'));
    return pipeline(socket, onward, socket, ignore);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    address: `127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    close: () => proxy.close().closeAllConnections(),
  };
}
