import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faRoute } from '@fortawesome/free-solid-svg-icons/faRoute';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Trip } from '../../../../domain/travel/rows';
import { groupTripsByStatus } from '../../../../domain/travel/trips';
import { SetupScene } from '../../../assets/illustrations/SetupScene';
import { CardList, EmptyState, PageTitle, Row, Screen } from '../../../components';
import { radius } from '../../../theme';
import { TripCard, type TripSummary } from '../components/TripCard';
import { formatTripDetails } from '../describeTrip';

interface TripsViewProps {
  trips: readonly Trip[];
  today: string;
  summariseTrip: (trip: Trip) => TripSummary;
  onOpenTrip: (tripId: string) => void;
  onPlanTrip: () => void;
}

export function TripsView({
  trips,
  today,
  summariseTrip,
  onOpenTrip,
  onPlanTrip,
}: TripsViewProps): ReactElement {
  const { t } = useTranslation('travel');
  const planAction = { label: t('trips.plan'), icon: faPlus, onPress: onPlanTrip };
  const { current, upcoming, ended, completed } = groupTripsByStatus(trips, today);
  const featuredTrips = current.length > 0 ? current : upcoming.slice(0, 1);
  const hasUnfinishedTrip = trips.length > completed.length;
  const sections = [
    { key: 'ended', title: t('trips.ended'), detail: t('trips.endedDetail'), items: ended },
    {
      key: 'later',
      title: t('trips.later'),
      items: upcoming.filter(trip => !featuredTrips.includes(trip)),
    },
    { key: 'completed', title: t('trips.completed'), items: completed },
  ];
  return (
    <Screen title={t('trips.title')} floatingAction={hasUnfinishedTrip ? planAction : undefined}>
      <CardList
        sections={sections}
        getItemKey={trip => trip.id}
        renderItem={trip => (
          <Row
            leading={<SetupScene setupType={trip.setupType} style={styles.thumbnail} />}
            title={trip.name}
            subtitle={formatTripDetails(trip, today)}
            onPress={() => onOpenTrip(trip.id)}
          />
        )}
        header={
          <>
            <PageTitle title={t('trips.title')} />
            {featuredTrips.map(trip => (
              <TripCard
                key={trip.id}
                {...summariseTrip(trip)}
                today={today}
                onPress={() => onOpenTrip(trip.id)}
              />
            ))}
            {!hasUnfinishedTrip && (
              <EmptyState
                icon={faRoute}
                message={t(trips.length === 0 ? 'trips.empty' : 'trips.nonePlanned')}
                detail={t('trips.emptyDetail')}
                action={planAction}
              />
            )}
          </>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 64, height: 64, borderRadius: radius.field },
});
