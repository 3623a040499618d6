import { test as baseTest, expect, type Page } from '@playwright/test';
import { loadPhone } from '../../dev/harness/phonePage';
import type { TestClient } from '../../dev/harness/TestClient';
import { startTestServer, type TestServer } from '../../dev/harness/testServer';
import { serveBuiltPreview } from '../../dev/preview/previewServer';

export { expect };

interface Fixtures {
  /** The API on a PostgreSQL database of the test's own. */
  server: TestServer;
  /** Opens the app on a new phone, signed in as `person` if one is given. */
  openPhone: (person?: TestClient) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  server: async ({}, provideFixture) => {
    const server = await startTestServer();
    await provideFixture(server);
    await server.stop();
  },

  openPhone: async ({ browser, server }, provideFixture) => {
    const preview = await serveBuiltPreview(server.url);
    const pages: Page[] = [];
    const pageErrors = [];
    await provideFixture(async person => {
      const page = await (await browser.newContext()).newPage();
      pages.push(page);
      page.on('pageerror', error => pageErrors.push(error.stack));
      await loadPhone(page, preview.url, server.clock, person);
      return page;
    });
    await Promise.all(pages.map(page => page.context().close()));
    await preview.close();
    expect(pageErrors).toEqual([]);
  },
});
