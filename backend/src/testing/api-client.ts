import type { User } from '@family-care/domain';
import { randomUUID } from 'node:crypto';
import request from 'supertest';

export const PASSWORD = 'olive window harbour';

export type ApiClient = ReturnType<typeof apiClient>;
export type SignedIn = ApiClient & { token: string; user: User };

/** Each call is a supertest request: await it, or chain `.expect()` and `.set()`. */
export function apiClient(url: string | (() => string), token?: string) {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const call =
    (method: 'get' | 'post' | 'put' | 'patch' | 'delete') =>
    (path: string, body?: object) => {
      const agent = request(typeof url === 'string' ? url : url());
      return agent[method](path).set(headers).send(body);
    };
  return {
    get: call('get'),
    post: call('post'),
    put: call('put'),
    patch: call('patch'),
    delete: call('delete'),
  };
}

export function signUpBody(overrides: object = {}) {
  return {
    name: 'Ana',
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
    phone: '+34 600 123 456',
    timeZone: 'Europe/Madrid',
    ...overrides,
  };
}

export async function signUpAt(
  url: string | (() => string),
  overrides: object = {},
): Promise<SignedIn> {
  const { body } = await apiClient(url)
    .post('/auth/signup', signUpBody(overrides))
    .expect(201);
  return { ...apiClient(url, body.token), ...body };
}
