import type { ReactElement } from 'react';
import type { SessionCredentials } from '../../../../domain/accounts/inputs';
import { useServices } from '../../../services/ServicesContext';
import { useSessionManager } from '../../../session/sessionContexts';
import { usePreferences } from '../../../store/preferences';
import { JoinView, type JoinValues } from './JoinScreen.view';

export function JoinScreen(): ReactElement {
  const { deviceInfo } = useServices();
  const sessionManager = useSessionManager();

  async function joinHousehold(values: JoinValues): Promise<void> {
    const body = { ...values, deviceName: deviceInfo.name };
    const credentials = await sessionManager
      .getApi()
      .sendRequest<SessionCredentials>({ method: 'POST', path: '/join', body });
    usePreferences.setState({ mode: 'home' });
    await sessionManager.signIn(credentials);
  }

  return <JoinView onSubmit={joinHousehold} />;
}
