import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { JourneyServer, type Person } from './journey-server';
import { signedInStorage } from './signed-in-storage';

export { expect };
export { expectAccessible, screenshot } from './inspect';
export { PASSWORD, type JourneyServer, type Person } from './journey-server';

type PhoneOptions = BrowserContextOptions & { as?: Person; path?: string };

type Fixtures = {
  /** Where the server's clock starts: `test.use({ startsAt })`. */
  startsAt: string;
  /** Extra settings for the server: `test.use({ environment })`. */
  environment: Record<string, string>;
  server: JourneyServer;
  /** Opens the app on one more phone, signed in `as` someone or not at all. */
  openPhone(options?: PhoneOptions): Promise<Page>;
};

const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
  timezoneId: 'Europe/Madrid',
};

async function inTemporaryFolder(work: (folder: string) => Promise<void>) {
  const folder = mkdtempSync(join(tmpdir(), 'family-care-e2e-'));
  await work(folder).finally(() =>
    rmSync(folder, { recursive: true, force: true }),
  );
}

/** Collects uncaught errors and breaches of the content security policy. */
async function watchForFaults(context: BrowserContext, faults: string[]) {
  context.on('weberror', (event) =>
    faults.push(event.error().stack ?? String(event.error())),
  );
  context.on('console', (line) => {
    if (line.text().startsWith('A screen crashed')) faults.push(line.text());
  });
  await context.addInitScript(() =>
    addEventListener(
      'securitypolicyviolation',
      ({ violatedDirective, blockedURI }) => {
        throw new Error(
          `Content security policy: ${violatedDirective} blocked ${blockedURI}`,
        );
      },
    ),
  );
}

export const test = base.extend<Fixtures, { emptyServer: JourneyServer }>({
  startsAt: ['2027-01-12T07:00:00Z', { option: true }],
  environment: [{}, { option: true }],

  emptyServer: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
    ({}, provide) =>
      inTemporaryFolder(async (folder) => {
        const server = new JourneyServer(folder);
        await server.start();
        await server.stop();
        await provide(server);
      }),
    { scope: 'worker', timeout: 120_000 },
  ],

  server: ({ emptyServer, startsAt, environment }, provide) =>
    inTemporaryFolder(async (folder) => {
      const server = new JourneyServer(folder, environment);
      server.copyDatabaseOf(emptyServer);
      server.clock.set(startsAt);
      await server.start();
      await provide(server);
      await server.stop();
    }),

  openPhone: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await provide(async ({ as, path = '/', ...options } = {}) => {
      const context = await browser.newContext({
        ...PHONE,
        baseURL: server.url,
        storageState: as && {
          cookies: [],
          origins: [{ origin: server.url, localStorage: signedInStorage(as) }],
        },
        ...options,
      });
      contexts.push(context);
      await watchForFaults(context, faults);
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });
    for (const context of contexts) await context.close();
    expect(faults, 'errors in the pages').toEqual([]);
  },
});
