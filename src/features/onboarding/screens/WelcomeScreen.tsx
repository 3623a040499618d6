import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { ScreenProps } from '../../../navigation/types';
import { useSessionManager } from '../../../session/sessionContexts';
import { WelcomeView } from './WelcomeScreen.view';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactElement {
  const wasRevoked = useStore(
    useSessionManager().store,
    state => state.status === 'signedOut' && state.wasRevoked,
  );
  return (
    <WelcomeView
      wasRevoked={wasRevoked}
      onSignIn={() => navigation.navigate('Email')}
      onJoin={() => navigation.navigate('Join')}
    />
  );
}
