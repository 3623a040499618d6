import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faWallet } from '@fortawesome/free-solid-svg-icons/faWallet';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState, type ReactElement } from 'react';
import { useController, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createId } from '../../../../domain/core/ids';
import { parseAmountCents, sumCents } from '../../../../domain/money/amount';
import { isSameCategory } from '../../../../domain/money/budgets';
import { MAX_BUDGET_LINE_COUNT, type MoneyScope } from '../../../../domain/money/rows';
import {
  AmountField,
  Chip,
  ChipGroup,
  FieldError,
  FormTextField,
  IconButton,
  Row,
  RowGroup,
  Text,
} from '../../../components';
import { formatAmount } from '../../../i18n/format';
import { spacing } from '../../../theme';
import type { BudgetFormControl } from '../budgetForm';
import { getCategoryIcon, SUGGESTED_CATEGORIES } from '../categories';

interface LineFieldProps {
  control: BudgetFormControl;
  index: number;
  initialCategory: string;
  onRemove: () => void;
}

function LineField({ control, index, initialCategory, onRemove }: LineFieldProps): ReactElement {
  const { t } = useTranslation('money');
  const categoryName = `lines.${index}.category` as const;
  const { field, fieldState } = useController({ control, name: categoryName });
  const [isRenaming, setIsRenaming] = useState(initialCategory === '');
  if (fieldState.invalid && !isRenaming) {
    setIsRenaming(true);
  }
  const category = field.value.trim() || t('budgetEditor.newCategory');
  return (
    <View style={styles.line}>
      <View style={styles.fields}>
        {isRenaming && (
          <FormTextField
            control={control}
            name={categoryName}
            label={t('budgetEditor.categoryName')}
            autoFocus
          />
        )}
        <AmountField control={control} name={`lines.${index}.limitCents`} label={category} />
      </View>
      {!isRenaming && (
        <IconButton
          icon={faPen}
          label={t('budgetEditor.rename', { category })}
          onPress={() => setIsRenaming(true)}
        />
      )}
      <IconButton
        icon={faXmark}
        label={t('budgetEditor.remove', { category })}
        onPress={onRemove}
      />
    </View>
  );
}

interface BudgetLineFieldsProps {
  control: BudgetFormControl;
  scope: MoneyScope;
  error: string | undefined;
}

/** The chosen categories with their limits and total, then the suggestions that remain. */
export function BudgetLineFields({ control, scope, error }: BudgetLineFieldsProps): ReactElement {
  const { t } = useTranslation('money');
  const { fields, append, remove } = useFieldArray({ control, name: 'lines' });
  const [lines, period] = useWatch({ control, name: ['lines', 'period'] });
  const totalCents = sumCents(lines.map(line => parseAmountCents(line.limitCents) ?? 0));
  const suggestions = SUGGESTED_CATEGORIES[scope].filter(
    category => !lines.some(line => isSameCategory(line.category.trim(), category)),
  );

  function addLine(category: string): void {
    append(
      { lineId: createId(), category, limitCents: '' },
      { shouldFocus: category !== '', focusName: `lines.${fields.length}.limitCents` },
    );
  }

  return (
    <View style={styles.lines}>
      {fields.map(({ id, category }, index) => (
        <LineField
          key={id}
          control={control}
          index={index}
          initialCategory={category}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length > 0 && (
        <RowGroup>
          <Row
            icon={faWallet}
            title={t(`budgetEditor.total.${period}`)}
            value={formatAmount(totalCents)}
          />
        </RowGroup>
      )}
      <FieldError message={error} />
      {fields.length < MAX_BUDGET_LINE_COUNT && (
        <>
          <Text variant="supporting">
            {t(fields.length === 0 ? 'budgetEditor.categoryHint' : 'budgetEditor.addAnother')}
          </Text>
          <ChipGroup label={t('budgetEditor.suggestions')}>
            {suggestions.map(category => (
              <Chip
                key={category}
                role="button"
                label={category}
                icon={getCategoryIcon(category)}
                onPress={() => addLine(category)}
              />
            ))}
            <Chip
              role="button"
              label={t('budgetEditor.addCategory')}
              icon={faPlus}
              onPress={() => addLine('')}
            />
          </ChipGroup>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.m },
  line: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.s },
  fields: { flex: 1, gap: spacing.xs },
});
