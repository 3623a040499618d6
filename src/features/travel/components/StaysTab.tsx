import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { countUnbookedNights, type ItineraryEntry } from '../../../../domain/travel/itinerary';
import {
  Button,
  CardList,
  EmptyState,
  Row,
  type Action,
  type BadgeProps,
} from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { formatAmount } from '../../../i18n/format';
import { formatStayDates } from '../describeTrip';

interface StaysTabProps {
  itinerary: ItineraryEntry[];
  today: string;
  header: ReactNode;
  addAction: Action;
  onOpenStay: (stayId: string) => void;
  onBookNights: (entry: ItineraryEntry) => void;
  onShareItinerary: () => void;
}

export function StaysTab({
  itinerary,
  today,
  header,
  addAction,
  onOpenStay,
  onBookNights,
  onShareItinerary,
}: StaysTabProps): ReactElement {
  const { t } = useTranslation('travel');
  const isReadOnly = useIsReadOnly();
  const unbookedCount = countUnbookedNights(itinerary);
  const hasStays = itinerary.some(entry => entry.stay !== null);
  const section = {
    key: 'itinerary',
    title: t('stays.itinerary'),
    detail:
      unbookedCount === 0
        ? t('stays.allBooked')
        : t('stays.unbookedCount', { count: unbookedCount }),
    items: itinerary,
  };

  function renderEntry(entry: ItineraryEntry): ReactElement {
    const { stay } = entry;
    if (stay === null) {
      return (
        <Row
          icon={faMoon}
          iconTone="warning"
          title={t('stays.unbooked')}
          subtitle={formatStayDates(entry, today)}
          onPress={isReadOnly ? undefined : () => onBookNights(entry)}
        />
      );
    }
    const paymentBadge: BadgeProps = stay.paid
      ? { label: t('stays.paid'), tone: 'success', icon: faCheck }
      : { label: t('stays.unpaid'), tone: 'neutral' };
    return (
      <Row
        icon={faLocationDot}
        title={stay.place}
        subtitle={formatStayDates(stay, today)}
        badges={stay.costCents > 0 ? [paymentBadge] : []}
        value={stay.costCents > 0 ? formatAmount(stay.costCents) : undefined}
        onPress={() => onOpenStay(stay.id)}
      />
    );
  }

  return (
    <CardList
      sections={hasStays ? [section] : []}
      getItemKey={entry => entry.stay?.id ?? entry.checkIn}
      renderItem={renderEntry}
      header={
        <>
          {header}
          {hasStays && (
            <Button
              variant="secondary"
              icon={faPaperPlane}
              label={t('stays.send')}
              onPress={onShareItinerary}
            />
          )}
        </>
      }
      emptyState={
        <EmptyState
          icon={faLocationDot}
          message={t('stays.empty')}
          detail={t('stays.emptyDetail')}
          action={addAction}
        />
      }
    />
  );
}
