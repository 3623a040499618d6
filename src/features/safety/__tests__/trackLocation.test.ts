import { FakeAppLifecycle } from '../../../../dev/fakes/fakeDeviceEvents';
import { FAKE_POSITION } from '../../../../dev/fakes/fakeGeolocation';
import { FakeStorage } from '../../../../dev/fakes/FakeStorage';
import { describeAge, formatCopiedLocation } from '../describeLocation';
import { trackLocation } from '../trackLocation';

const FIX = { ...FAKE_POSITION, measuredAt: '2027-01-10T22:00:00.000Z' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function startTracking({ keyValueStorage = new FakeStorage(), hasPermission = true } = {}) {
  const appLifecycle = new FakeAppLifecycle();
  const phone = { appLifecycle, keyValueStorage, hasPermission, state: null, reportFix: null };
  const geolocation = {
    hasPermission: async () => phone.hasPermission,
    requestPermission: async () => {},
    watchPosition(onFix) {
      phone.reportFix = onFix;
      return () => (phone.reportFix = null);
    },
  };
  trackLocation({ appLifecycle, geolocation, keyValueStorage }, state => (phone.state = state));
  await jest.advanceTimersByTimeAsync(0);
  return phone;
}

it('reports that there is no fix after 10 seconds', async () => {
  const phone = await startTracking();
  await jest.advanceTimersByTimeAsync(9_999);
  expect(phone.state).toEqual({ status: 'searching' });
  await jest.advanceTimersByTimeAsync(1);
  expect(phone.state).toEqual({ status: 'notFound' });
});

it("falls back to an earlier visit's fix after 10 seconds", async () => {
  const { reportFix, keyValueStorage } = await startTracking();
  reportFix(FIX);
  const phone = await startTracking({ keyValueStorage });
  await jest.advanceTimersByTimeAsync(10_000);
  expect(phone.state).toEqual({ status: 'lastKnown', fix: FIX });
});

it('accepts a fix that arrives after the timeout', async () => {
  const phone = await startTracking();
  await jest.advanceTimersByTimeAsync(90_000);
  phone.reportFix(FIX);
  expect(phone.state).toEqual({ status: 'current', fix: FIX });
});

it('searches on return from the settings where permission was granted', async () => {
  const phone = await startTracking({ hasPermission: false });
  expect(phone.state).toEqual({ status: 'off' });
  phone.hasPermission = true;
  phone.appLifecycle.setValue(true);
  await jest.advanceTimersByTimeAsync(0);
  expect(phone.state).toEqual({ status: 'searching' });
});

it('stops watching in the background', async () => {
  const phone = await startTracking();
  phone.appLifecycle.setValue(false);
  expect(phone.reportFix).toBeNull();
});

it.each([
  ['ignores drift within the accuracy', { latitude: -31.52766 }, -31.52764],
  ['follows a move beyond the accuracy', { latitude: -31.528 }, -31.528],
  [
    'follows a fix that is twice as accurate',
    { latitude: -31.52766, accuracyMetres: 4 },
    -31.52766,
  ],
])('%s', async (_title, changes, expectedLatitude) => {
  const phone = await startTracking();
  phone.reportFix(FIX);
  phone.reportFix({ ...FIX, ...changes });
  expect(phone.state.fix.latitude).toBe(expectedLatitude);
});

it.each([
  ['2027-01-10T22:00:59Z', 'Just now'],
  ['2027-01-10T22:01:00Z', '1 minute ago'],
  ['2027-01-11T01:59:00Z', '3 hours ago'],
  ['2027-01-12T22:00:00Z', '2 days ago'],
])('describes the age at %s as "%s"', (instant, expectedText) => {
  expect(describeAge(FIX, new Date(instant))).toBe(expectedText);
});

it('copies the age with an old fix', () => {
  expect(formatCopiedLocation(FIX, new Date('2027-01-11T01:00:00Z'))).toBe(
    '-31.52764, 138.60681 (last known, 3 hours ago)',
  );
});
