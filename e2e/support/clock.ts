import type { Page } from '@playwright/test';
import { setDeviceState } from '../../dev/harness/phonePage';
import type { TestServer } from '../../dev/harness/testServer';

/** Advances the server's clock and the phone's, then restarts the app. */
export async function advanceDays(server: TestServer, phone: Page, dayCount: number) {
  server.clock.advanceDays(dayCount);
  await setDeviceState(phone, { clockOffsetMs: server.clock.offsetMs });
  await phone.reload();
}
