import { applyDecorators, SetMetadata } from '@nestjs/common';
import { ApiBearerAuth, ApiExtension, ApiParam } from '@nestjs/swagger';

/**
 * - `anyone`: no token is read.
 * - `guest`: no token is needed, but one that is sent must be valid.
 * - `signedIn`: any session, a paired relative's too.
 * - `account`: a user with an email account, so not a paired relative.
 * - `member`, `admin`: of the circle that the path names as `:circleId`.
 * - `coordinator`: staff of the operator.
 */
export type Audience =
  | 'anyone'
  | 'guest'
  | 'signedIn'
  | 'account'
  | 'member'
  | 'admin'
  | 'coordinator';

export const AUDIENCE = Symbol('audience');

/** Declares who may call a route. A route without it refuses everyone. */
export function Allow(audience: Audience): MethodDecorator {
  const needsToken = audience !== 'anyone' && audience !== 'guest';
  const inCircle = audience === 'member' || audience === 'admin';
  return applyDecorators(
    SetMetadata(AUDIENCE, audience),
    ApiExtension('x-audience', audience),
    ...(needsToken ? [ApiBearerAuth()] : []),
    ...(inCircle ? [ApiParam({ name: 'circleId', type: String })] : []),
  );
}
