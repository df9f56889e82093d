import {expect, type Page, test as base} from '@playwright/test';
import {type RunningServer, startServer} from './server';

interface TestFixtures {
  /** Opens another phone, with storage of its own. */
  newPage: () => Promise<Page>;
}

/** Each worker has one real server. An uncaught error in any page fails the test. */
export const test = base.extend<TestFixtures, {server: RunningServer}>({
  server: [
    async ({}, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    {scope: 'worker', timeout: 60_000},
  ],

  baseURL: ({server}, provide) => provide(server.url),

  newPage: async ({browser}, provide) => {
    const pages: Page[] = [];
    const errors: Error[] = [];
    await provide(async () => {
      const page = await (await browser.newContext()).newPage();
      page.on('pageerror', error => errors.push(error));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
    expect(errors).toEqual([]);
  },

  page: async ({newPage}, provide) => provide(await newPage()),
});

export {expect};
