import type { TestClient } from '../harness/TestClient';

export const DEMO_TIMEZONE = 'Australia/Sydney';

/** The Taylors: Sam and Jo, Mia who is fifteen, and Leo who is seven and has no phone. */
export interface DemoHousehold {
  sam: TestClient;
  jo: TestClient;
  mia: TestClient;
  /** Managed by Jo. */
  leoId: string;
  today: string;
}
