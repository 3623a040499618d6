import type { ReactElement } from 'react';
import type { SessionCredentials } from '../../../../domain/accounts/inputs';
import type { ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { useSessionManager } from '../../../session/sessionContexts';
import { requestEmailCode } from '../requestEmailCode';
import { CodeView } from './CodeScreen.view';

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactElement {
  const { email } = route.params;
  const { deviceInfo } = useServices();
  const sessionManager = useSessionManager();

  async function verifyCode(code: string): Promise<void> {
    const body = { email, code, deviceName: deviceInfo.name };
    const api = sessionManager.getApi();
    await sessionManager.signIn(
      await api.sendRequest<SessionCredentials>({ method: 'POST', path: '/auth/verify', body }),
    );
  }

  return (
    <CodeView
      email={email}
      onSubmit={verifyCode}
      onResend={() => requestEmailCode(sessionManager.getApi(), email)}
    />
  );
}
