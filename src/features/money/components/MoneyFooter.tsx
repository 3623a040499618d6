import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Disclaimer, Text } from '../../../components';
import { spacing } from '../../../theme';

export function MoneyFooter(): ReactElement {
  const { t } = useTranslation('money');
  return (
    <View style={{ gap: spacing.s }}>
      <Text variant="supporting">{t('noBank')}</Text>
      <Disclaimer />
    </View>
  );
}
