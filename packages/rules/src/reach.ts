/** Who can open an address: this machine alone, phones on the same Wi-Fi, or anyone. */
export type Reach = 'machine' | 'wifi' | 'public';

const THIS_MACHINE = /^((.+\.)?localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])$/;
const PRIVATE_IPV4 =
  /^(10\.\d+|172\.(1[6-9]|2\d|3[01])|192\.168|169\.254|100\.(6[4-9]|[7-9]\d|1[01]\d|12[0-7]))(\.\d+){2}$/;
const PRIVATE_IPV6 = /^\[(f[cd]..|fe[89ab].):/;
/** A name with no dot, or with an ending that public name servers do not know. */
const PRIVATE_NAME = /^[^.:]+$|\.(local|localdomain|lan|home|home\.arpa|internal|test)$/;

export function reachOf(url: string): Reach {
  const host = new URL(url).hostname.toLowerCase().replace(/\.$/, '');
  if (THIS_MACHINE.test(host)) return 'machine';
  return [PRIVATE_IPV4, PRIVATE_IPV6, PRIVATE_NAME].some((kind) => kind.test(host))
    ? 'wifi'
    : 'public';
}
