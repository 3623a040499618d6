import type { ReactElement } from 'react';

import { useServices } from '../../../services/ServicesContext';
import { useSessionManager } from '../../../session/sessionContexts';
import { usePreferences } from '../../../store/preferences';
import { JoinView, type JoinValues } from './JoinScreen.view';

export function JoinScreen(): ReactElement {
  const { deviceInfo } = useServices();
  const sessionManager = useSessionManager();

  async function joinHousehold(values: JoinValues): Promise<void> {
    const body = { ...values, deviceName: deviceInfo.name };
    usePreferences.setState({ mode: 'home', isEmailPromptDue: true });
    await sessionManager.enterHousehold({ method: 'POST', path: '/join', body });
  }

  return <JoinView onSubmit={joinHousehold} />;
}
