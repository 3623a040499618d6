import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { canEditAbsence } from '../../../../domain/absences/permissions';
import { createId } from '../../../../domain/core/ids';
import type { Person } from '../../../../domain/crew/rows';
import type { Trip } from '../../../../domain/travel/rows';
import { showErrorToast, showToast } from '../../../components';
import type { Navigation } from '../../../navigation/types';
import { useActor, useCrew, useMutate, useRows, useToday } from '../../../sync/hooks';
import { TripAwaySheet } from './TripAwaySheet';

interface TripAwayOfferProps {
  trip: Trip;
  isOffered: boolean;
  onDismiss: () => void;
}

/** Offers Away for the travellers who are not yet away. It returns after each one's cover is chosen. */
export function TripAwayOffer({ trip, isOffered, onDismiss }: TripAwayOfferProps): ReactElement {
  const { t } = useTranslation('away');
  const navigation = useNavigation<Navigation>();
  const isFocused = useIsFocused();
  const mutate = useMutate();
  const actor = useActor();
  const today = useToday();
  const submittedTravellersRef = useRef<Person[]>(null);
  const period = { from: trip.startDate, to: trip.endDate };
  const absentIds = useRows('absences')
    .filter(({ from, to }) => from <= period.from && to >= period.to)
    .map(absence => absence.personId);
  const travellers = useCrew().filter(
    person =>
      trip.travellerIds.includes(person.id) &&
      !absentIds.includes(person.id) &&
      canEditAbsence(person, actor),
  );

  async function skipTasks(): Promise<void> {
    // The sheet still receives taps while it closes.
    if (submittedTravellersRef.current === travellers) {
      return;
    }
    submittedTravellersRef.current = travellers;
    onDismiss();
    for (const { id: personId } of travellers) {
      await mutate('createAbsence', {
        id: createId(),
        personId,
        ...period,
        isSkippedByDefault: true,
      });
    }
    showToast(t('tripOffer.saved'));
  }

  return (
    <TripAwaySheet
      isOpen={isOffered && isFocused && travellers.length > 0 && period.to >= today}
      trip={trip}
      travellers={travellers}
      today={today}
      onChooseCover={personId => navigation.navigate('AbsenceEditor', { personId, ...period })}
      onSkipTasks={() => void skipTasks().catch(showErrorToast)}
      onClose={onDismiss}
    />
  );
}
