import type { Response } from 'express';

/** Sends text that is already JSON. */
export function sendJson(response: Response, json: string): void {
  response.setHeader('Content-Type', 'application/json; charset=utf-8');
  response.end(json);
}
