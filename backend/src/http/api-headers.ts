import type { RequestHandler } from 'express';
import type { Settings } from '../settings';

/** The few of helmet's headers that mean something on JSON, and no caching. */
export function apiHeaders({ PUBLIC_URL }: Settings): RequestHandler {
  const headers = new Map([
    ['Cache-Control', 'no-store'],
    ['X-Content-Type-Options', 'nosniff'],
    ['Content-Security-Policy', "default-src 'none'; frame-ancestors 'none'"],
  ]);
  if (PUBLIC_URL?.startsWith('https:')) {
    headers.set(
      'Strict-Transport-Security',
      'max-age=31536000; includeSubDomains',
    );
  }
  return (_request, response, next) => {
    response.setHeaders(headers);
    next();
  };
}
