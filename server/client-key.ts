import { isIP } from 'node:net';
import {
  convertIPv4BinaryToString,
  convertIPv4MappedIPv6ToIPv4,
  convertIPv6ToBinary,
  isIPv4MappedIPv6,
} from 'hono/utils/ipaddr';

/**
 * Names a client for the rate limit. Each proxy appends the address that it saw to
 * X-Forwarded-For, so only the last entries are believed: the client can write the rest.
 */
export function clientKey(peer: string, forwardedFor: string | undefined, proxies: number): string {
  const forwarded = proxies > 0 ? forwardedFor?.split(',').at(-proxies)?.trim() : undefined;
  const address = forwarded && isIP(forwarded) ? forwarded : peer;
  if (isIP(address) !== 6) return address;

  const bits = convertIPv6ToBinary(address.replace(/%.*/, ''));
  if (isIPv4MappedIPv6(bits)) return convertIPv4BinaryToString(convertIPv4MappedIPv6ToIPv4(bits));
  // One IPv6 subscriber holds a whole /64.
  return `${(bits >> 64n).toString(16)}/64`;
}
