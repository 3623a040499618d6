import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from './Text';

export function Disclaimer(): ReactElement {
  const { t } = useTranslation();
  return <Text variant="supporting">{t('disclaimer')}</Text>;
}
