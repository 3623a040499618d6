import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, Section } from '../../../components';
import { getCategoryIcon } from '../categories';

interface CategoryPickerProps {
  categories: readonly string[];
  value: string;
  onChange: (category: string) => void;
}

export function CategoryPicker({ categories, value, onChange }: CategoryPickerProps): ReactElement {
  const { t } = useTranslation('money');
  return (
    <Section title={t('category')}>
      <ChipGroup label={t('category')}>
        {[...new Set(categories)].map(category => (
          <Chip
            key={category}
            label={category}
            icon={getCategoryIcon(category)}
            isSelected={category === value}
            onPress={() => onChange(category)}
          />
        ))}
      </ChipGroup>
    </Section>
  );
}
