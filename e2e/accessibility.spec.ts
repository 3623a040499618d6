import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { serveBuiltPreview } from '../dev/preview/previewServer';
import { openStoriesPage, showStory } from '../dev/storybook/storyPage';

// The rules that also hold on a phone. The others concern the structure of web documents.
const RULE_IDS = [
  'aria-command-name',
  'aria-dialog-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'role-img-alt',
];

for (const colorScheme of ['light', 'dark'] as const) {
  test(`no story has an unlabelled control or a contrast failure in the ${colorScheme} theme`, async ({
    page,
  }) => {
    test.setTimeout(20 * 60_000);
    const preview = await serveBuiltPreview();
    await page.emulateMedia({ colorScheme });
    const failures = [];
    page.on('pageerror', error => failures.push(error.message));
    for (const storyId of await openStoriesPage(page, preview.url)) {
      await showStory(page, storyId);
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .withRules(RULE_IDS)
        .analyze();
      failures.push(...violations.map(({ id, nodes }) => `${storyId}: ${id}: ${nodes[0].html}`));
    }
    await preview.close();
    expect(failures).toEqual([]);
  });
}
