import { faForward } from '@fortawesome/free-solid-svg-icons/faForward';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '../../../../domain/crew/rows';
import type { Trip } from '../../../../domain/travel/rows';
import { Avatar, Button, Row, RowGroup, Sheet } from '../../../components';
import { formatDateRange } from '../../../i18n/format';

interface TripAwaySheetProps {
  isOpen: boolean;
  trip: Trip;
  travellers: Person[];
  today: string;
  onChooseCover: (personId: string) => void;
  onSkipTasks: () => void;
  onClose: () => void;
}

export function TripAwaySheet({
  isOpen,
  trip,
  travellers,
  today,
  onChooseCover,
  onSkipTasks,
  onClose,
}: TripAwaySheetProps): ReactElement {
  const { t } = useTranslation('away');
  return (
    <Sheet
      isOpen={isOpen}
      title={t('tripOffer.title')}
      subtitle={formatDateRange(trip.startDate, trip.endDate, today)}
      onClose={onClose}
    >
      <RowGroup>
        {travellers.map(person => (
          <Row
            key={person.id}
            leading={<Avatar person={person} />}
            title={person.displayName}
            subtitle={t('tripOffer.chooseCover')}
            onPress={() => onChooseCover(person.id)}
          />
        ))}
      </RowGroup>
      <Button
        icon={faForward}
        label={t('tripOffer.skipTasks', { count: travellers.length })}
        onPress={onSkipTasks}
      />
      <Button variant="plain" label={t('tripOffer.decline')} onPress={onClose} />
    </Sheet>
  );
}
