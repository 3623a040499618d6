import { faCaravan } from '@fortawesome/free-solid-svg-icons/faCaravan';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faSuitcase } from '@fortawesome/free-solid-svg-icons/faSuitcase';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createSearchPredicate } from '../../../../domain/core/search';
import type { Table } from '../../../../domain/core/tables';
import type { PackingItem, SetupType } from '../../../../domain/travel/rows';
import { matchesSetup } from '../../../../domain/travel/setups';
import { EmptyState, PageTitle, Row, RowGroup, Screen, SearchField } from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { formatList } from '../../../i18n/format';
import { FilterChips } from '../components/FilterChips';
import { MixedRowList } from '../components/MixedRowList';
import { buildPackingSections } from '../components/packingSections';
import type { PackingActions } from '../hooks/usePackingActions';

interface PackingViewProps {
  items: PackingItem[];
  setupTypes: SetupType[];
  persons: Table<'persons'>;
  actions: PackingActions;
  onChooseSetups: () => void;
}

export function PackingView({
  items,
  setupTypes,
  persons,
  actions,
  onChooseSetups,
}: PackingViewProps): ReactElement {
  const { t } = useTranslation('travel');
  const isReadOnly = useIsReadOnly();
  const [query, setQuery] = useState('');
  const [filterValue, setFilterValue] = useState<SetupType | 'all'>('all');
  const setupFilter = setupTypes.find(setupType => setupType === filterValue);
  const setupOptions = setupTypes.map(value => ({ value, label: t(`setups.${value}`) }));
  const matchesQuery = createSearchPredicate(query);
  const isUnanswered = setupTypes.length === 0 && items.length === 0;
  const sections = buildPackingSections(
    setupFilter ? items.filter(item => matchesSetup(item, setupFilter)) : items,
    {
      persons,
      actions,
      canAdd: !isReadOnly && !isUnanswered && query.trim() === '',
      isItemVisible: item => matchesQuery(`${item.text} ${item.category}`),
      formatDetail: categoryItems => t('itemCount', { count: categoryItems.length }),
    },
  );
  const controls = (
    <>
      <RowGroup>
        <Row
          icon={faCaravan}
          title={t('packing.setups')}
          subtitle={formatList(setupOptions.map(option => option.label))}
          onPress={isReadOnly ? undefined : onChooseSetups}
        />
      </RowGroup>
      <SearchField label={t('packing.search')} value={query} onChange={setQuery} />
      <FilterChips<SetupType | 'all'>
        label={t('packing.filter')}
        options={[{ value: 'all', label: t('packing.all') }, ...setupOptions]}
        value={setupFilter ?? 'all'}
        onChange={setFilterValue}
      />
    </>
  );

  return (
    <Screen title={t('packing.title')}>
      <MixedRowList
        sections={sections}
        header={
          <>
            <PageTitle title={t('packing.title')} subtitle={t('packing.subtitle')} />
            {!isUnanswered && controls}
          </>
        }
        emptyState={
          isUnanswered ? (
            <EmptyState
              icon={faSuitcase}
              message={t('packing.empty')}
              action={{ label: t('setupQuestion.choose'), onPress: onChooseSetups }}
            />
          ) : (
            <EmptyState icon={faMagnifyingGlass} tone="neutral" message={t('packing.noMatches')} />
          )
        }
      />
    </Screen>
  );
}
