import { faMoon } from '@fortawesome/free-solid-svg-icons/faMoon';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findEntryForNight, type ItineraryEntry } from '../../../../domain/travel/itinerary';
import { Banner, Row, RowGroup } from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';

interface TonightCardProps {
  itinerary: ItineraryEntry[];
  today: string;
  onOpenStay: (stayId: string) => void;
  onBookTonight: () => void;
}

/** Renders nothing unless tonight is a night of the trip. */
export function TonightCard({
  itinerary,
  today,
  onOpenStay,
  onBookTonight,
}: TonightCardProps): ReactElement | null {
  const { t } = useTranslation('travel');
  const isReadOnly = useIsReadOnly();
  const entry = useMemo(() => findEntryForNight(itinerary, today), [itinerary, today]);
  if (entry === null) {
    return null;
  }
  const { stay } = entry;
  if (stay === null) {
    return (
      <Banner
        tone="warning"
        icon={faMoon}
        message={t('stays.unbookedTonight')}
        onPress={isReadOnly ? undefined : onBookTonight}
      />
    );
  }
  return (
    <RowGroup>
      <Row
        icon={faMoon}
        title={t('stays.tonight')}
        subtitle={stay.place}
        onPress={() => onOpenStay(stay.id)}
      />
    </RowGroup>
  );
}
