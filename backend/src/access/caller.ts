import { Refusal } from '@family-care/domain';
import { createParamDecorator, type ExecutionContext } from '@nestjs/common';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import type { Caller, CircleAccess } from '../db/queries/sessions';

export type { Caller };

/** The caller of a `member` or `admin` route. */
export type CircleCaller = Caller & CircleAccess;

type CheckedRequest = Request & { caller?: Caller };

export function requestOf(context: ExecutionContext): CheckedRequest {
  return context.getArgByIndex(0);
}

/** The acting user, from the token alone. Undefined for a guest. */
export const Acting = createParamDecorator(
  (_: unknown, context) => requestOf(context).caller,
);

/**
 * The caller's IPv4 address or IPv6 /64 (one household holds all of that),
 * seen through the trusted proxies. For keys of guess limits.
 */
export const Network = createParamDecorator((_: unknown, context) => {
  const { ip = '' } = requestOf(context);
  // Some proxies add the port, which changes with every connection.
  const bare = ip.replace(/^(?:([\d.]+)|\[(.+)\]):\d+$/, '$1$2');
  if (!ipaddr.isValid(bare)) return 'unknown';
  const address = ipaddr.process(bare);
  return address.toByteArray().slice(0, 8).join('.');
});

export function signedOut(): Refusal {
  return new Refusal({
    status: 401,
    code: 'signedOut',
    text: { en: 'Please sign in again.', es: 'Vuelve a iniciar sesión.' },
  });
}
