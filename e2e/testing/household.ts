import type { Page } from '@playwright/test';
import { expect, type JourneyServer } from './fixtures';
import { field, fillSignUp, shown } from './screens';

const controls = ['button', 'tab', 'radio', 'switch', 'checkbox'] as const;

/** Presses controls by name, one after another. A dialog's wins over the page's. */
export async function tap(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) {
    await controls
      .map((role) => page.getByRole(role, { name, exact: true }))
      .reduce((either, other) => either.or(other))
      .last()
      .click();
  }
}

export async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) {
    await field(page, label).fill(value);
  }
}

export async function sees(page: Page, ...texts: (string | RegExp)[]) {
  for (const text of texts)
    await expect(shown(page, text).first()).toBeVisible();
}

export async function signUp(page: Page, name: string) {
  await tap(page, 'Create account');
  await fillSignUp(page, { name, email: `${name.toLowerCase()}@example.com` });
}

export function inviteCodeOn(page: Page) {
  return shown(page, /^[A-Z0-9]{6}$/).innerText();
}

/** With the admin on the relative's member page, and her phone on Welcome. */
export async function pair({ admin, relative }: Record<string, Page>) {
  await tap(admin, 'Make a pairing code');
  const code = await shown(admin, /^\w{5}-\w{5}$/).innerText();
  await tap(relative, 'Pair this phone with a code');
  await fill(relative, { 'Pairing code': code });
  await tap(relative, 'Pair');
  await sees(relative, /^Hello, /);
}

/** Phones whose clocks move with the server's, also while they are offline. */
export function household(server: JourneyServer, openPhone) {
  const phones: Page[] = [];
  return {
    async open({ path = '/', ...options } = {}): Promise<Page> {
      const phone: Page = await openPhone({ ...options, path: 'about:blank' });
      await phone.clock.install({ time: server.clock.now() });
      await phone.goto(path);
      phones.push(phone);
      return phone;
    },

    /** Moves to a day of January 2027 and a time in Madrid. */
    async at(day: number, time: string) {
      server.clock.set(`2027-01-${day}T${time}:00+01:00`);
      await server.runJobs();
      for (const { clock } of phones) {
        // The last minute passes, so that the app's own timers notice.
        await clock.setSystemTime(server.clock.now() - 60_000);
        await clock.fastForward(60_000);
      }
    },
  };
}
