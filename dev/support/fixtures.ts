import {
  test as baseTest,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { createTranslator, type Translate } from '../../mobile/src/locales/catalog';
import type { Schemas } from '../src/apiClient';
import { PREVIEW_URL, SERVER_PORT_PARAMETER, TOKEN_STORAGE_KEY } from '../src/previewSettings';
import { START_TIME, TestClock } from './clock';
import { servePreview } from './preview';
import { createScenario, type Scenario, type ScenarioOptions } from './scenario';
import { runWithServer, type TestServer } from './server';
import { createUser, type TestUser } from './users';

export type Options = {
  /** The language of the browser, of new users and of `t`. */
  language: Schemas['Language'];
};

type AppOptions = Omit<BrowserContextOptions, 'storageState'> & { localStorage?: Record<string, string> };

type Fixtures = {
  server: TestServer;
  clock: TestClock;
  t: Translate;
  /** The default building. A test uses either this or `createScenario`. */
  scenario: Scenario;
  createScenario: (options?: ScenarioOptions) => Promise<Scenario>;
  /** Signs up a user who belongs to no building. */
  createUser: (email: string) => Promise<TestUser>;
  /** Opens the app in a browser context of its own, signed in if `user` is given. */
  openApp: (user?: TestUser, options?: AppOptions) => Promise<Page>;
};

function createStorageState(items: Record<string, string>) {
  const localStorage = Object.entries(items).map(([name, value]) => ({ name, value }));
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}

export const test = baseTest.extend<Options & Fixtures>({
  language: ['en', { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  server: ({}, provide, testInfo) => runWithServer(testInfo.outputDir, provide),

  clock: [
    async ({ server }, provide) => {
      const clock = new TestClock(server);
      await clock.setTime(START_TIME);
      await provide(clock);
    },
    { auto: true },
  ],

  t: ({ language }, provide) => provide(createTranslator(language)),

  createUser: ({ server, language }, provide) => provide((email) => createUser(server, email, language)),

  createScenario: ({ server, language }, provide) =>
    provide((options) => createScenario(server, language, options)),

  scenario: async ({ server, language }, provide) => provide(await createScenario(server, language)),

  openApp: async ({ browser, server, clock, language }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await provide(async (user, { localStorage, ...contextOptions } = {}) => {
      const storageState = createStorageState({
        ...(user && { [TOKEN_STORAGE_KEY]: user.token }),
        ...localStorage,
      });
      const context = await browser.newContext({ locale: `${language}-CH`, storageState, ...contextOptions });
      contexts.push(context);
      context.on('weberror', (webError) =>
        pageErrors.push(webError.error().stack || webError.error().message),
      );
      await servePreview(context);
      await clock.attachContext(context);
      const page = await context.newPage();
      await page.goto(`${PREVIEW_URL}/?${SERVER_PORT_PARAMETER}=${server.port}`);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});
