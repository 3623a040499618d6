import { expect, type Page } from '@playwright/test';

/** A string matches a whole label, or the title at the start of a row's label. */
function toLabelPattern(name: string | RegExp) {
  return typeof name === 'string'
    ? new RegExp(`^${name.replace(/[$()*+.?[\]^|]/g, '\\$&')}(,|$)`)
    : name;
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name: toLabelPattern(name) });
}

export async function tapButton(page: Page, name: string | RegExp) {
  await getButton(page, name).click();
}

export async function tapDialogButton(page: Page, name: string) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: toLabelPattern(name) })
    .last()
    .click();
}

export async function fillField(page: Page, name: string, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

export async function chooseOption(page: Page, name: string) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function openMenuRow(page: Page, name: string) {
  await openTab(page, 'More');
  await tapButton(page, name);
}

/** `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateOrTime(page: Page, rowLabel: string, value: string) {
  await tapButton(page, rowLabel);
  const picker = page.getByRole('dialog', { name: rowLabel, exact: true });
  await picker.getByLabel(rowLabel).fill(value);
  await picker.getByRole('button', { name: 'Done' }).click();
  await expect(picker).toBeHidden();
}
