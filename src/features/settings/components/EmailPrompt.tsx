import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components';

/** For someone who joined by code, and so has no way yet to sign in on another phone. */
export function EmailPrompt({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation('settings');
  return <Banner tone="primary" icon={faEnvelope} message={t('emailPrompt')} onPress={onPress} />;
}
