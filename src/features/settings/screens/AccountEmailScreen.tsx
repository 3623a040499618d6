import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components';
import type { ScreenProps } from '../../../navigation/types';
import { usePersonSession } from '../../../session/sessionContexts';
import { CodeView, EmailView, requestEmailCode } from '../../onboarding';
import { ACCOUNT_KEY } from '../hooks/useAccount';

export function AccountEmailScreen({ navigation }: ScreenProps<'AccountEmail'>): ReactElement {
  const { t } = useTranslation('settings');
  const { api } = usePersonSession();

  async function sendCode(email: string): Promise<void> {
    await requestEmailCode(api, email);
    navigation.navigate('AccountCode', { email });
  }

  return (
    <EmailView title={t('email.title')} description={t('email.description')} onSubmit={sendCode} />
  );
}

export function AccountCodeScreen({ navigation, route }: ScreenProps<'AccountCode'>): ReactElement {
  const { t } = useTranslation('settings');
  const { api, queryClient } = usePersonSession();
  const { email } = route.params;

  async function saveEmail(code: string): Promise<void> {
    await api.sendRequest({ method: 'PUT', path: '/account/email', body: { email, code } });
    void queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY });
    showToast(t('email.saved'));
    navigation.pop(2);
  }

  return (
    <CodeView email={email} onSubmit={saveEmail} onResend={() => requestEmailCode(api, email)} />
  );
}
