import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const features = join(__dirname, '../../frontend/src/features');

/** Each route's path by name. Read as text, since the screens can't load in Node. */
export const routePaths: Record<string, string> = Object.fromEntries(
  readdirSync(features, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('routes.ts'))
    .flatMap((file) => [
      ...readFileSync(join(features, file), 'utf8').matchAll(
        /(\w+): \{[^{}]*?\bpath: '([^']*)'/g,
      ),
    ])
    .map(([, name, path]) => [name, path]),
);

export function linkTo(route: string, params: Record<string, string> = {}) {
  const query = new URLSearchParams(params);
  const path = routePaths[route].replace(/\/:(\w+)\??/g, (_, name) => {
    query.delete(name);
    return params[name] ? `/${params[name]}` : '';
  });
  return `/app/${path}${query.size ? `?${query}` : ''}`;
}
