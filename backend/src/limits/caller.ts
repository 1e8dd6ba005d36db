import type { IncomingMessage } from 'node:http';
import ipaddr from 'ipaddr.js';

/** A home is commonly given a whole /56, and can call from any address in it. */
const SUBSCRIBER_PREFIX = 56;

export function forwardedAddressesOf({ headersDistinct }: IncomingMessage): string[] {
  const headers = headersDistinct['x-forwarded-for'] ?? [];
  return headers.flatMap((header) => header.split(',')).map((address) => address.trim());
}

/**
 * The network that a request came from. Google's front end appends the address it saw to
 * X-Forwarded-For, so only the last entry is not the caller's own claim.
 */
export function callerOf(request: IncomingMessage): string {
  const text = forwardedAddressesOf(request).at(-1) ?? request.socket.remoteAddress ?? '';
  if (!ipaddr.isValid(text)) return 'unknown';
  const address = ipaddr.process(text);
  if (address.kind() === 'ipv4') return address.toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${text}/${SUBSCRIBER_PREFIX}`).toString();
}
