import type { Page } from '@playwright/test';

const SETTLE_INTERVAL_MS = 80;
// A skeleton never stops pulsing.
const MAX_SETTLE_CHECK_COUNT = 10;

export async function openStoriesPage(page: Page, previewUrl: string): Promise<string[]> {
  await page.goto(`${previewUrl}stories.html`);
  await page.evaluate(() => Promise.all([...document.fonts].map(font => font.load())));
  return page.evaluate(() => window.storyIds);
}

/** Resolves once lists and sheets have measured and positioned themselves. */
export async function showStory(page: Page, storyId: string): Promise<void> {
  await page.evaluate(id => window.showStory(id), storyId);
  let previousMarkup = '';
  for (let checkCount = 0; checkCount < MAX_SETTLE_CHECK_COUNT; checkCount++) {
    await page.waitForTimeout(SETTLE_INTERVAL_MS);
    const markup = await page.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
      return document.body.innerHTML;
    });
    if (markup === previousMarkup) {
      return;
    }
    previousMarkup = markup;
  }
}
