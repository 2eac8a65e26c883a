import type { Person } from './journey-server';

/** What the app keeps in the browser once this person has signed in. */
export function signedInStorage({ token, user }: Person) {
  return [{ name: 'session', value: JSON.stringify({ token, user }) }];
}
