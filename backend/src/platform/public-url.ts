import { isIPv6, type AddressInfo } from 'node:net';

/** The address for links in mail. Never a request's Host, which a caller can forge. */
export abstract class PublicUrl {
  abstract base: string;
}

export function urlOf({ address, port }: AddressInfo): string {
  if (address === '0.0.0.0' || address === '::')
    return `http://localhost:${port}`;
  return `http://${isIPv6(address) ? `[${address}]` : address}:${port}`;
}
