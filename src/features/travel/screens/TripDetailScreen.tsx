import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip, TripStage } from '../../../../domain/travel/rows';
import { calculateStageProgress } from '../../../../domain/travel/trips';
import { MissingScreen, requestConfirmation, showErrorToast, showToast } from '../../../components';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import type { Navigation, ScreenProps } from '../../../navigation/types';
import { useServices } from '../../../services/ServicesContext';
import { useMutate, useRow, useTable, useToday } from '../../../sync/hooks';
import { TripAwayOffer } from '../../away';
import { useCheckActions } from '../hooks/useCheckActions';
import { usePackingActions } from '../hooks/usePackingActions';
import { useTripContent } from '../hooks/useTripContent';
import { formatItinerary } from '../describeTrip';
import { TripDetailView, type TripTabName } from './TripDetailScreen.view';

function ExistingTrip({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation('travel');
  const navigation = useNavigation<Navigation>();
  const { sharing } = useServices();
  const mutate = useMutate();
  const today = useToday();
  const isReadOnly = useIsReadOnly();
  const content = useTripContent(trip);
  const [tabName, setTabName] = useState<TripTabName>('stages');
  // Local state, so that another phone's selection does not replace the list that is being ticked.
  const [stage, setStage] = useState(trip.stage);
  const tripId = trip.id;

  function selectStage(selectedStage: TripStage): void {
    setStage(selectedStage);
    if (!isReadOnly && trip.completedAt === null && selectedStage !== trip.stage) {
      mutate('updateTrip', { id: tripId, stage: selectedStage }).catch(showErrorToast);
    }
  }

  async function completeTrip(): Promise<void> {
    const { checkedCount, itemCount } = calculateStageProgress(tripId, 'homeReset', content);
    const isConfirmed = await requestConfirmation({
      title: t('trip.finishTitle'),
      message: t('trip.finishMessage', { count: itemCount - checkedCount }),
      confirmLabel: t('trip.finish'),
    });
    if (isConfirmed) {
      await mutate('completeTrip', { id: tripId });
      showToast(t('trip.finished'));
      navigation.goBack();
    }
  }

  function shareItinerary(): void {
    const message = formatItinerary(trip, content.itinerary, today);
    sharing.shareContent({ title: trip.name, message }).catch(showErrorToast);
  }

  return (
    <TripDetailView
      trip={trip}
      content={content}
      persons={useTable('persons')}
      today={today}
      tabName={tabName}
      stage={stage}
      checkActions={useCheckActions()}
      packingActions={usePackingActions(tripId)}
      stayActions={{
        onPaidChange: (id, paid) =>
          void mutate('updateTripStay', { id, paid }).catch(showErrorToast),
        onEdit: stayId => navigation.navigate('TripStayEditor', { tripId, stayId }),
      }}
      onSelectTab={setTabName}
      onSelectStage={selectStage}
      onComplete={() => void completeTrip().catch(showErrorToast)}
      onReopen={() => void mutate('reopenTrip', { id: tripId }).catch(showErrorToast)}
      onEditTrip={() => navigation.navigate('TripEditor', { tripId })}
      onOpenDepartureCheck={() => navigation.navigate('Checks', { tripId })}
      onAddStay={(checkIn, nights) =>
        navigation.navigate('TripStayEditor', { tripId, checkIn, nights })
      }
      onShareItinerary={shareItinerary}
      onAddExpense={() => navigation.navigate('TripExpenseEditor', { tripId })}
      onOpenExpense={transactionId =>
        navigation.navigate('TripExpenseEditor', { tripId, transactionId })
      }
    />
  );
}

export function TripDetailScreen({ navigation, route }: ScreenProps<'TripDetail'>): ReactElement {
  const trip = useRow('trips', route.params.tripId);
  if (trip === undefined) {
    return <MissingScreen />;
  }
  return (
    <>
      <ExistingTrip key={trip.id} trip={trip} />
      <TripAwayOffer
        trip={trip}
        isOffered={route.params.isAwayOffered ?? false}
        onDismiss={() => navigation.setParams({ isAwayOffered: false })}
      />
    </>
  );
}
