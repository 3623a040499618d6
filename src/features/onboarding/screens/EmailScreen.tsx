import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '../../../navigation/types';
import { useSessionManager } from '../../../session/sessionContexts';
import { requestEmailCode } from '../requestEmailCode';
import { EmailView } from './EmailScreen.view';

export function EmailScreen({ navigation }: ScreenProps<'Email'>): ReactElement {
  const { t } = useTranslation('onboarding');
  const sessionManager = useSessionManager();

  async function sendCode(email: string): Promise<void> {
    await requestEmailCode(sessionManager.getApi(), email);
    navigation.navigate('Code', { email });
  }

  return (
    <EmailView title={t('email.title')} description={t('email.description')} onSubmit={sendCode} />
  );
}
