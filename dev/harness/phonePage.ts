import type { Page } from '@playwright/test';
import type { DeviceState } from '../fakes/deviceState';
import type { FakeClock } from '../fakes/FakeClock';
import type { TestClient } from './TestClient';

export async function setDeviceState(page: Page, changes: Partial<DeviceState>): Promise<void> {
  await page.evaluate(state => window.previewPhone?.device.setState(state), changes);
}

export function getDeviceState(page: Page): Promise<DeviceState | undefined> {
  return page.evaluate(() => window.previewPhone?.device.getState());
}

/** Opens the preview on `clock`'s time. Reloading the page afterwards is an app restart. */
export async function loadPhone(
  page: Page,
  previewUrl: string,
  clock: FakeClock,
  person?: TestClient,
): Promise<void> {
  await page.goto(previewUrl);
  await setDeviceState(page, { clockOffsetMs: clock.offsetMs });
  if (person) {
    const credentials = { token: person.token, personId: person.personId || null };
    await page.evaluate(value => window.previewPhone?.storeCredentials(value), credentials);
    await page.reload();
  }
}
