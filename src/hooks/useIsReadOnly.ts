import { createContext, useContext } from 'react';

export const ReadOnlyContext = createContext(false);

/** True while the subscription has expired. A screen then offers no edit that would be refused. */
export function useIsReadOnly(): boolean {
  return useContext(ReadOnlyContext);
}
