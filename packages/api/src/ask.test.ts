import { once } from 'node:events';
import { createServer } from 'node:http';
import { SERVER_TIME_HEADER } from '@vqc/models/routes';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createApi } from './client';
import { NO_CONNECTION } from './result';
import * as transport from './transport';
import * as webTransport from './transport.web';

// These answers come from a network, never from the product, so the other end is a bare server.
async function apiAnsweredBy(listener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}`;
  return { server, api: createApi({ baseUrl: () => url, token: () => null }) };
}

const OWN_HEADERS = { [SERVER_TIME_HEADER]: 1, 'content-type': 'application/json' };

describe.each([
  ['axios', transport.exchange],
  ['fetch', webTransport.exchange],
])('by %s', (_, exchange) => {
  beforeEach(() => void vi.spyOn(transport, 'exchange').mockImplementation(exchange));
  afterEach(() => void vi.useRealTimers());

  test("a captive portal's page is no connection", async () => {
    const { api } = await apiAnsweredBy((_request, reply) => reply.end('<h1>Free Wi-Fi</h1>'));
    expect(await api.health()).toEqual([NO_CONNECTION, null]);
  });

  test('a reply that is cut off is no connection', async () => {
    const { api } = await apiAnsweredBy((_request, reply) =>
      reply.writeHead(200, OWN_HEADERS).write('{"venues":[', () => reply.destroy()),
    );
    expect(await api.listVenues()).toEqual([NO_CONNECTION, null]);
  });

  test('a reply that stalls times out after 15 s', async () => {
    const { api, server } = await apiAnsweredBy((_request, reply) =>
      reply.writeHead(200, OWN_HEADERS).write('{'),
    );
    vi.useFakeTimers({ toFake: ['setTimeout'] });
    const answer = api.listVenues();
    await once(server, 'request');
    vi.advanceTimersByTime(15_000);
    expect((await answer)[0]).toMatchObject({ status: 0, code: 'timeout' });
  });
});
