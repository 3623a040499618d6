import { faFolderOpen } from '@fortawesome/free-solid-svg-icons/faFolderOpen';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CATEGORIES_BY_KIND, getKnownCategory } from '../../../../domain/records/categories';
import { createRenewalDuePredicate, sortRecords } from '../../../../domain/records/renewals';
import { Chip, ChipScroller, EmptyState, PageTitle, Screen } from '../../../components';
import { RecordList, type AreaViewProps } from '../components/RecordList';

const CATEGORY_FILTERS = ['all', ...CATEGORIES_BY_KIND.records] as const;
export type CategoryFilter = (typeof CATEGORY_FILTERS)[number];

interface RecordsViewProps extends AreaViewProps {
  filter: CategoryFilter;
  onSelectFilter: (filter: CategoryFilter) => void;
}

export function RecordsView({
  records,
  viewer,
  filter,
  onSelectFilter,
  onOpen,
  onAdd,
}: RecordsViewProps): ReactElement {
  const { t } = useTranslation('records');
  const category = filter === 'all' ? undefined : filter;
  const listedRecords = sortRecords(
    records.filter(record => category === undefined || getKnownCategory(record) === category),
    viewer.today,
  );
  const dueCount = listedRecords.filter(createRenewalDuePredicate(viewer.today)).length;
  const sections = [
    { key: 'due', title: t('records.dueSection'), items: listedRecords.slice(0, dueCount) },
    {
      key: 'other',
      title: dueCount > 0 ? t('records.otherSection') : undefined,
      items: listedRecords.slice(dueCount),
    },
  ];
  const addAction = {
    label: t('kinds.records.add'),
    icon: faPlus,
    onPress: () => onAdd('records', category),
  };
  const hasControls = records.length > 0 || category !== undefined;
  const filters = (
    <ChipScroller label={t('records.filterLabel')}>
      {CATEGORY_FILTERS.map(value => (
        <Chip
          key={value}
          variant="filter"
          label={t(`records.filters.${value}`)}
          isSelected={value === filter}
          onPress={() => onSelectFilter(value)}
        />
      ))}
    </ChipScroller>
  );
  const emptyText = category
    ? { message: t('records.emptyCategory', { category: t(`records.filters.${category}`) }) }
    : { message: t('kinds.records.empty'), detail: t('kinds.records.emptyDetail') };
  return (
    <Screen
      title={t('records.title')}
      floatingAction={listedRecords.length > 0 ? addAction : undefined}
    >
      <RecordList
        sections={sections}
        viewer={viewer}
        introduction={<PageTitle title={t('records.title')} subtitle={t('records.subtitle')} />}
        searchLabel={hasControls ? t('records.search') : null}
        filters={hasControls && filters}
        emptyState={<EmptyState icon={faFolderOpen} {...emptyText} action={addAction} />}
        onOpen={onOpen}
      />
    </Screen>
  );
}
