import ipaddr from 'ipaddr.js';

const IPV6_NETWORK_PART_COUNT = 4;
// Some proxies append the client's port in X-Forwarded-For.
const ADDRESS_WITH_PORT = /^(?:\[(.+)\]|([\d.]+)):\d+$/;

/** The subject of a per-address rate limit. One IPv6 customer holds a whole /64. */
export function getNetworkKey(clientAddress: string): string {
  const host = clientAddress.replace(ADDRESS_WITH_PORT, '$1$2');
  if (!ipaddr.isValid(host)) return 'unknown';
  const address = ipaddr.process(host);
  return 'parts' in address ? address.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':') : address.toString();
}

/** `hostname` is a URL's, so an IPv6 address has brackets. */
export function isLoopbackHost(hostname: string): boolean {
  const host = hostname.replace(/^\[(.+)\]$/, '$1').toLowerCase();
  return host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback');
}
