import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ChecklistProgress } from '../../../../domain/checklists/checklist';
import type { Person } from '../../../../domain/crew/rows';
import type { Trip } from '../../../../domain/travel/rows';
import { isOverBudget, type TripTotals } from '../../../../domain/travel/trips';
import { SetupScene } from '../../../assets/illustrations/SetupScene';
import { Avatar, Badge, ProgressBar, SplitLine, Text, Touchable } from '../../../components';
import { createThemedStyles, radius, spacing } from '../../../theme';
import {
  formatBudgetSummary,
  formatNumberedStage,
  formatStageProgress,
  formatTripDetails,
  formatTripTiming,
} from '../describeTrip';

export interface TripSummary {
  trip: Trip;
  totals: TripTotals;
  stageProgress: ChecklistProgress;
  travellers: Person[];
}

interface TripCardProps extends TripSummary {
  today: string;
  onPress: () => void;
}

/** The picture card of a trip that is under way or next. */
export function TripCard({
  trip,
  totals,
  stageProgress,
  travellers,
  today,
  onPress,
}: TripCardProps): ReactElement {
  const styles = useStyles();
  const timingText = formatTripTiming(trip, today);
  const detailsText = formatTripDetails(trip, today);
  const stageText = formatNumberedStage(trip.stage);
  const progressText = formatStageProgress(trip.stage, stageProgress);
  const budgetText = formatBudgetSummary(totals);
  const isOver = isOverBudget(totals);
  const label = [trip.name, timingText, detailsText, stageText, progressText, budgetText]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable role="button" aria-label={label} onPress={() => onPress()} style={styles.card}>
      <SetupScene setupType={trip.setupType} style={styles.scene} />
      <View style={styles.content}>
        <View>
          <SplitLine>
            <Text variant="title">{trip.name}</Text>
            <Badge label={timingText} />
          </SplitLine>
          <Text variant="supporting">{detailsText}</Text>
        </View>
        <View style={styles.progress}>
          <SplitLine>
            <Text variant="label">{stageText}</Text>
            <Text variant="supporting">{progressText}</Text>
          </SplitLine>
          <ProgressBar
            label={stageText}
            value={stageProgress.checkedCount}
            maximum={stageProgress.itemCount}
          />
        </View>
        <SplitLine>
          <View style={styles.travellers}>
            {travellers.map(person => (
              <Avatar key={person.id} person={person} size={32} />
            ))}
          </View>
          <Text variant={isOver ? 'label' : 'supporting'} color={isOver ? 'danger' : undefined}>
            {budgetText}
          </Text>
        </SplitLine>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  scene: { width: '100%', aspectRatio: 360 / 162 },
  content: { padding: spacing.l, gap: spacing.m },
  progress: { gap: 6 },
  travellers: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
}));
