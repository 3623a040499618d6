import type { ReactElement } from 'react';
import { create } from 'zustand';
import { HelpSheet } from './HelpSheet';

const useHelpState = create<{ routeName: string | null }>(() => ({ routeName: null }));

export function openHelp(routeName: string): void {
  useHelpState.setState({ routeName });
}

export function HelpHost(): ReactElement {
  const { routeName } = useHelpState();
  return (
    <HelpSheet routeName={routeName} onClose={() => useHelpState.setState({ routeName: null })} />
  );
}
