import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Plan } from '../../../../domain/subscription/status';
import { Badge, Card, Icon, Text } from '../../../components';
import { formatAmount } from '../../../i18n/format';
import { createThemedStyles, spacing } from '../../../theme';

const BENEFIT_NAMES = ['people', 'modes', 'offline', 'privacy'] as const;

export function PlanCard({ plan }: { plan: Plan }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('subscription');
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text variant="heading">{t('planName')}</Text>
        <Badge label={t('duration')} />
      </View>
      {plan.priceCents !== null && (
        <Text variant="display">{t('price', { amount: formatAmount(plan.priceCents) })}</Text>
      )}
      {BENEFIT_NAMES.map(name => (
        <View key={name} style={styles.benefit}>
          <Icon icon={faCircleCheck} color="success" />
          <Text>{t(`benefits.${name}`)}</Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { borderWidth: 2, borderColor: colors.primary, gap: spacing.s },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.m },
}));
