import { createContext, useEffect } from 'react';
import { create } from 'zustand';

/** A text field inside a sheet must use the sheet's own input, which moves it above the keyboard. */
export const IsInSheetContext = createContext(false);

const useOpenSheetCount = create<number>(() => 0);

/** Counts the calling sheet as open for as long as it is mounted. */
export function useOpenSheetRegistration(): void {
  useEffect(() => {
    useOpenSheetCount.setState(count => count + 1);
    return () => useOpenSheetCount.setState(count => count - 1);
  }, []);
}

export function useIsAnySheetOpen(): boolean {
  return useOpenSheetCount(count => count > 0);
}
