import { expect, type Page } from '@playwright/test';
import { chooseOption, tapButton } from './actions';

export async function openTrip(page: Page, name = 'Flinders Ranges') {
  await chooseOption(page, 'Travel');
  await tapButton(page, name);
}

export function getCheckbox(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true });
}

export async function tickItem(page: Page, name: string) {
  await getCheckbox(page, name).click();
  await expect(getCheckbox(page, name)).toBeChecked();
}

export async function addListItems(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Add item' }).first().fill(text);
  await tapButton(page, 'Add');
}
