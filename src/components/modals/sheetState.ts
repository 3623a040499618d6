import { createContext, useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

/** A text field inside a sheet must use the sheet's own input, which moves it above the keyboard. */
export const IsInSheetContext = createContext(false);

interface OpenSheet {
  close: () => void;
}

const useOpenSheets = create<{ sheets: OpenSheet[] }>(() => ({ sheets: [] }));

/** Lists the calling sheet as open for as long as it is mounted. */
export function useOpenSheetRegistration(onClose: () => void): void {
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    const sheet = { close: () => closeSheet() };
    useOpenSheets.setState(({ sheets }) => ({ sheets: [...sheets, sheet] }));
    return () =>
      useOpenSheets.setState(({ sheets }) => ({ sheets: sheets.filter(other => other !== sheet) }));
  }, []);
}

export function useIsAnySheetOpen(): boolean {
  return useOpenSheets(({ sheets }) => sheets.length > 0);
}

/** Resolves once every sheet has unmounted. */
export function closeAllSheets(): Promise<void> {
  const { sheets } = useOpenSheets.getState();
  if (sheets.length === 0) {
    return Promise.resolve();
  }
  return new Promise(resolve => {
    const unsubscribe = useOpenSheets.subscribe(state => {
      if (state.sheets.length === 0) {
        unsubscribe();
        resolve();
      }
    });
    sheets.forEach(sheet => sheet.close());
  });
}
