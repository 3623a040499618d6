import { create } from 'zustand';
import type { KeyValueStorage } from '../services/storage';
import { readValues, writeValues } from '../sync/personStorage';
import type { AppMode, ColorScheme } from '../theme';

const STORAGE_KEY = 'v1/preferences';

/** These belong to the phone, not to a person, and survive signing out. */
export interface Preferences {
  mode: AppMode;
  colorScheme: ColorScheme | 'system';
  /** The country whose emergency numbers Safety shows, or null for the household's. */
  visitedCountry: string | null;
  areHolidaysShown: boolean;
  /** True from joining by code until This Week's prompt to add an email is opened. */
  isEmailPromptDue: boolean;
}

export const usePreferences = create<Preferences>(() => ({
  mode: 'home',
  colorScheme: 'system',
  visitedCountry: null,
  areHolidaysShown: true,
  isEmailPromptDue: false,
}));

export async function loadPreferences(storage: KeyValueStorage): Promise<void> {
  const [storedValue] = await readValues(storage, [STORAGE_KEY]);
  if (storedValue) {
    usePreferences.setState(JSON.parse(storedValue) as Preferences);
  }
}

/** Stores each change. Returns the unsubscribe function. */
export function persistPreferences(
  storage: KeyValueStorage,
  onError: (error: unknown) => void,
): () => void {
  return usePreferences.subscribe(preferences => {
    writeValues(storage, { [STORAGE_KEY]: JSON.stringify(preferences) }).catch(onError);
  });
}
