import type { Request, RequestHandler } from 'express';
import type { Log } from '../platform/log';

/** The route's pattern and not the URL, which may hold anything. */
export function routeOf({ method, route }: Request): string {
  return `${method} ${route?.path ?? '(no route)'}`;
}

export function logRequests(log: Log): RequestHandler {
  return (request, response, next) => {
    const start = performance.now();
    response.on('finish', () => {
      const ms = Math.round(performance.now() - start);
      const status = response.statusCode;
      log.debug({ route: routeOf(request), status, ms }, 'Answered');
    });
    next();
  };
}
