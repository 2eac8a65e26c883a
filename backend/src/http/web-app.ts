import compression from 'compression';
import express, { type RequestHandler } from 'express';
import helmet from 'helmet';
import { existsSync, readdirSync } from 'node:fs';
import type { Settings } from '../settings';

const HASHED_NAME = /[-.][0-9a-f]{32}(@\dx)?\.\w+$/;

/**
 * Serves the web build at `/`, `/app/*` and its own files' paths. Any other
 * request goes straight on to the API.
 */
export function serveWebApp(settings: Settings): RequestHandler {
  const { WEB_DIR } = settings;
  const files = existsSync(WEB_DIR) ? readdirSync(WEB_DIR) : [];
  const firstSegments = new Set(['', 'app', ...files]);
  const router = express
    .Router()
    .use(pageHeaders(settings), compression())
    .get(['/app', '/app/*screen'], (request, _response, next) => {
      request.url = '/index.html';
      next();
    })
    .use(
      express.static(WEB_DIR, {
        redirect: false,
        setHeaders: (response, path) =>
          response.setHeader(
            'Cache-Control',
            HASHED_NAME.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
          ),
      }),
    );
  return (request, response, next) =>
    firstSegments.has(request.url.split(/[/?]/, 2)[1] ?? '')
      ? router(request, response, next)
      : next();
}

/** Nothing here asks for HTTPS unless the public address has it: a home network doesn't. */
function pageHeaders({ PUBLIC_URL }: Settings): RequestHandler {
  const secure = PUBLIC_URL?.startsWith('https:') ?? false;
  return helmet({
    strictTransportSecurity: secure,
    crossOriginOpenerPolicy: secure,
    originAgentCluster: secure,
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // React Native for Web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  });
}
