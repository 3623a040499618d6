import type { LocationFix } from '../../services/geolocation';
import type { Services } from '../../services/services';
import type { KeyValueStorage } from '../../services/storage';
import { readValues, writeValues } from '../../sync/personStorage';

const LOCATION_TIMEOUT_MS = 10_000;
const LAST_FIX_KEY = 'v1/lastLocationFix';
const METRES_PER_DEGREE = 111_320;

export type LocationState =
  | { status: 'searching' | 'off' | 'notFound' }
  | { status: 'current' | 'lastKnown'; fix: LocationFix };

// A storage fault must not hide the live position, so reading and writing the last fix ignore it.
async function loadLastFix(storage: KeyValueStorage): Promise<LocationFix | null> {
  const [json] = await readValues(storage, [LAST_FIX_KEY]).catch(() => []);
  return json ? (JSON.parse(json) as LocationFix) : null;
}

function storeLastFix(storage: KeyValueStorage, fix: LocationFix): void {
  writeValues(storage, { [LAST_FIX_KEY]: JSON.stringify(fix) }).catch(() => undefined);
}

/** Keeps the digits still while they are read aloud, unless the phone moves or accuracy doubles. */
function stabiliseFix(shownFix: LocationFix | null, fix: LocationFix): LocationFix {
  if (shownFix === null || fix.accuracyMetres * 2 <= shownFix.accuracyMetres) {
    return fix;
  }
  const northDegrees = fix.latitude - shownFix.latitude;
  const eastDegrees =
    (fix.longitude - shownFix.longitude) * Math.cos((fix.latitude * Math.PI) / 180);
  const distanceMetres = Math.hypot(northDegrees, eastDegrees) * METRES_PER_DEGREE;
  const hasMoved = distanceMetres > Math.min(fix.accuracyMetres, shownFix.accuracyMetres);
  return hasMoved ? fix : { ...shownFix, measuredAt: fix.measuredAt };
}

/**
 * Asks for permission and reports the position until the returned function is called. It keeps
 * searching after the timeout, because a first fix without a connection can take minutes.
 */
export function trackLocation(
  {
    appLifecycle,
    geolocation,
    keyValueStorage,
  }: Pick<Services, 'appLifecycle' | 'geolocation' | 'keyValueStorage'>,
  onChange: (state: LocationState) => void,
): () => void {
  let watchController = new AbortController();
  let shownFix: LocationFix | null = null;
  let isStopped = false;

  async function watchUntilAborted(signal: AbortSignal): Promise<void> {
    const hasPermission = await geolocation.hasPermission();
    const lastFix = shownFix ?? (await loadLastFix(keyValueStorage));
    if (signal.aborted || isStopped) {
      return;
    }
    if (!hasPermission) {
      onChange({ status: 'off' });
      return;
    }
    const fallback: LocationState = lastFix
      ? { status: 'lastKnown', fix: lastFix }
      : { status: 'notFound' };
    // Someone who returns from the dialler needs the coordinates at once.
    onChange(shownFix ? fallback : { status: 'searching' });
    const timer = setTimeout(() => onChange(fallback), LOCATION_TIMEOUT_MS);
    const stopWatching = geolocation.watchPosition(
      fix => {
        clearTimeout(timer);
        shownFix = stabiliseFix(shownFix, fix);
        onChange({ status: 'current', fix: shownFix });
        storeLastFix(keyValueStorage, shownFix);
      },
      () => {
        clearTimeout(timer);
        onChange({ status: 'off' });
      },
    );
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      stopWatching();
    });
  }

  /** Also runs on a return from the system settings, where the permission can have changed. */
  function restartWatch(): void {
    watchController.abort();
    watchController = new AbortController();
    if (appLifecycle.isForeground()) {
      watchUntilAborted(watchController.signal).catch(() => onChange({ status: 'notFound' }));
    }
  }

  geolocation.requestPermission().then(restartWatch, restartWatch);
  const unsubscribe = appLifecycle.onChange(restartWatch);
  return () => {
    isStopped = true;
    unsubscribe();
    watchController.abort();
  };
}
