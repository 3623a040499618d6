import type { ReactElement } from 'react';
import { groupTripsByStatus } from '../../../../domain/travel/trips';
import type { ScreenProps } from '../../../navigation/types';
import { useActor, useRow, useRows, useToday } from '../../../sync/hooks';
import { useCheckActions } from '../hooks/useCheckActions';
import { useTravelSetups } from '../hooks/useTravelSetups';
import { ChecksView } from './ChecksScreen.view';

/** A tab that offers every trip and setup, or, pushed with a `tripId`, one trip's check. */
export function ChecksScreen({ navigation, route }: ScreenProps<'Checks'>): ReactElement {
  const today = useToday();
  const { selectedSetupTypes } = useTravelSetups();
  const { current, upcoming, ended } = groupTripsByStatus(useRows('trips'), today);
  const trip = useRow('trips', route.params?.tripId);
  return (
    <ChecksView
      trips={trip ? [trip] : [...current, ...upcoming, ...ended]}
      setupTypes={trip ? [] : selectedSetupTypes}
      checkItems={useRows('checkItems')}
      today={today}
      timezone={useActor().timezone}
      actions={useCheckActions()}
      onChooseSetups={() => navigation.navigate('TravelSetups')}
      onOpenStageChecklists={setupType => navigation.navigate('StageChecklists', { setupType })}
    />
  );
}
