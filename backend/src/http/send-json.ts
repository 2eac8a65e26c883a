import compression from 'compression';
import type { Response } from 'express';

/** Below this, a reply fits a connection's first flight and is sent as it is. */
const COMPRESSED_FROM = 14_000;
const compress = compression();

/** Sends text that is already JSON. Only a large reply pays for the middleware. */
export function sendJson(response: Response, json: string): void {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  if (json.length < COMPRESSED_FROM) response.end(json);
  else compress(response.req, response, () => response.end(json));
}
