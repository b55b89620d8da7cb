import type { Exchange } from './exchange';

/** axios would be two fifths of a guest's first download. */
export const exchange: Exchange = async ({ url, ...request }) => {
  // A door reports its Counter closed as the page goes.
  const reply = await fetch(url, { ...request, keepalive: request.method === 'PATCH' });
  const { status, headers } = reply;
  return { status, header: (name) => headers.get(name), text: await reply.text() };
};
