import { faBed } from '@fortawesome/free-solid-svg-icons/faBed';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  STAY_DIRECTIONS,
  type RegularStay,
  type RegularStayItem,
} from '../../../../domain/regularStays/rows';
import { buildStayLists, calculateListProgress } from '../../../../domain/regularStays/stayLists';
import { CardList, EmptyState, Row, Screen, type BadgeProps } from '../../../components';

interface RegularStaysViewProps {
  stays: RegularStay[];
  items: readonly RegularStayItem[];
  onOpenStay: (stayId: string) => void;
  onAddStay: () => void;
}

export function RegularStaysView({
  stays,
  items,
  onOpenStay,
  onAddStay,
}: RegularStaysViewProps): ReactElement {
  const { t } = useTranslation('regularStays');
  const addAction = { label: t('add'), icon: faPlus, onPress: onAddStay };

  function listBadges(stay: RegularStay): BadgeProps[] {
    const lists = buildStayLists(items, stay.id);
    return STAY_DIRECTIONS.filter(direction => lists[direction].length > 0).map(direction => {
      const progress = calculateListProgress(stay, lists[direction]);
      return {
        label: t('listSummary', { direction: t(`directions.${direction}`), ...progress }),
        tone: progress.checkedCount === progress.itemCount ? 'success' : 'neutral',
      };
    });
  }

  return (
    <Screen title={t('title')} floatingAction={stays.length > 0 ? addAction : undefined}>
      <CardList
        sections={[{ key: 'stays', items: stays }]}
        getItemKey={stay => stay.id}
        renderItem={stay => (
          <Row
            icon={faBed}
            title={stay.name}
            subtitle={stay.frequency}
            badges={listBadges(stay)}
            onPress={() => onOpenStay(stay.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon={faBed}
            message={t('empty')}
            detail={t('emptyDetail')}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
