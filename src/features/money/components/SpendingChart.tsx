import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import type { CategoryTotal } from '../../../../domain/money/periodTotals';
import { Card, EditButton, FlatTouchable, SplitLine, Text } from '../../../components';
import { minHeight, spacing, useTheme } from '../../../theme';
import { describeCategoryTotal } from '../describeMoney';

const BAR_HEIGHT = 10;
// Keeps a small amount visible, with its ends still round.
const MIN_BAR_PERCENTAGE = 3;

/** One category's figures above its bar, whose full width is the category's limit. */
export function CategoryBar({
  total,
  title = total.category,
}: {
  total: CategoryTotal;
  title?: string;
}): ReactElement {
  const { colors, tones } = useTheme();
  const { spentCents, limitCents } = total;
  const isOver = limitCents !== null && spentCents > limitCents;
  const budgetedColor = isOver ? tones.danger.foreground : colors.primary;
  const fraction = limitCents ? Math.min(1, spentCents / limitCents) : 1;
  const barShape = { height: BAR_HEIGHT, rx: BAR_HEIGHT / 2 };
  return (
    <View style={styles.bar}>
      <SplitLine>
        <Text variant="label">{title}</Text>
        <Text variant={isOver ? 'label' : 'supporting'} color={isOver ? 'danger' : undefined}>
          {describeCategoryTotal(total)}
        </Text>
      </SplitLine>
      <View aria-hidden>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Rect {...barShape} width="100%" fill={colors.divider} />
          {spentCents > 0 && (
            <Rect
              {...barShape}
              width={`${Math.max(MIN_BAR_PERCENTAGE, fraction * 100)}%`}
              fill={limitCents === null ? colors.outline : budgetedColor}
            />
          )}
        </Svg>
      </View>
    </View>
  );
}

interface SpendingChartProps {
  totals: readonly CategoryTotal[];
  onOpenCategory: (category: string) => void;
  onEdit?: () => void;
}

export function SpendingChart({
  totals,
  onOpenCategory,
  onEdit,
}: SpendingChartProps): ReactElement {
  const { t } = useTranslation('money');
  return (
    <View>
      <View style={styles.titleLine}>
        <Text role="heading" variant="heading" style={styles.title}>
          {t('budget.chartTitle')}
        </Text>
        {onEdit && <EditButton accessibilityLabel={t('budget.edit')} onPress={onEdit} />}
      </View>
      <Card style={styles.card}>
        {totals.length === 0 && (
          <Text variant="supporting" style={styles.row}>
            {t('budget.noCategories')}
          </Text>
        )}
        {totals.map(total => (
          <FlatTouchable
            key={total.category}
            role="button"
            aria-label={`${total.category}, ${describeCategoryTotal(total)}`}
            onPress={() => onOpenCategory(total.category)}
            style={styles.row}
          >
            <CategoryBar total={total} />
          </FlatTouchable>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: minHeight.touchTarget,
    marginTop: -spacing.s,
    // Aligns the button's label, not its padding, with the card's edge.
    marginRight: -spacing.m,
  },
  title: { flex: 1 },
  card: { gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.s },
  row: { paddingVertical: 10 },
  bar: { gap: 6 },
});
