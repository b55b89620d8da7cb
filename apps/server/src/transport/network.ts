import ipaddr from 'ipaddr.js';

/** What limits count by. One IPv6 customer has a whole /64 to choose addresses from. */
export function networkOf(address = ''): string {
  if (!ipaddr.IPv6.isValid(address)) return address;
  const parsed = ipaddr.IPv6.parse(address);
  if (parsed.isIPv4MappedAddress()) return parsed.toIPv4Address().toString();
  return parsed.parts.slice(0, 4).join(':');
}
