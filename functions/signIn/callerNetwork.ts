import ipaddr from 'ipaddr.js';

interface Connection {
  headers: Record<string, string | string[] | undefined>;
  socket: {remoteAddress?: string};
}

/**
 * Each proxy appends the address that it saw to `X-Forwarded-For`, and whatever comes before those is
 * the caller's own invention. So this counts from the right, where Express's `request.ip` takes the left.
 */
export function callerNetwork(
  {headers, socket}: Connection,
  trustedProxies: number,
): string {
  const hops = [
    ...String(headers['x-forwarded-for'] ?? '').split(','),
    socket.remoteAddress,
  ];
  const seen = hops.at(-1 - trustedProxies)?.trim() ?? '';
  if (!ipaddr.isValid(seen)) {
    return 'unknown';
  }
  const address = ipaddr.process(seen);
  // One IPv6 subscriber can use any address of a /64.
  return address.kind() === 'ipv6'
    ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString()
    : address.toString();
}
