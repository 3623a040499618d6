import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { ChecklistProgress } from '../../../../domain/checklists/checklist';
import { TRIP_STAGES, type TripStage } from '../../../../domain/travel/rows';
import { getNextStage } from '../../../../domain/travel/trips';
import { Card, FlatTouchable, Icon, SplitLine, Text } from '../../../components';
import { joinDetails } from '../../../i18n/format';
import { createThemedStyles, minHeight, radius, spacing } from '../../../theme';
import { formatNumberedStage, formatStageProgress } from '../describeTrip';

// Keeps two earlier steps visible when the stepper is wider than the screen.
const LEADING_STEP_COUNT = 2;

interface StepProps {
  stage: TripStage;
  selectedIndex: number;
  isComplete: boolean;
  onPress: () => void;
}

function Step({ stage, selectedIndex, isComplete, onPress }: StepProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('travel');
  const index = TRIP_STAGES.indexOf(stage);
  const isSelected = index === selectedIndex;
  const isTinted = isComplete || index < selectedIndex;
  const unselectedColor = isTinted ? 'primary' : 'secondaryText';
  const color = isSelected ? 'onPrimary' : unselectedColor;
  const name = formatNumberedStage(stage);
  return (
    <FlatTouchable
      role="tab"
      aria-label={isComplete ? t('trip.completeStage', { name }) : name}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.step}
    >
      <View
        style={[
          styles.line,
          index <= selectedIndex && styles.activeLine,
          index === 0 && styles.hiddenLine,
        ]}
      />
      <View
        style={[
          styles.circle,
          isTinted && styles.tintedCircle,
          isSelected && styles.selectedCircle,
        ]}
      >
        {isComplete ? (
          <Icon icon={faCheck} size={16} color={color} />
        ) : (
          <Text variant="button" color={color}>
            {index + 1}
          </Text>
        )}
      </View>
      <View
        style={[
          styles.line,
          index < selectedIndex && styles.activeLine,
          getNextStage(stage) === null && styles.hiddenLine,
        ]}
      />
    </FlatTouchable>
  );
}

interface StageStepperProps {
  selectedStage: TripStage;
  getProgress: (stage: TripStage) => ChecklistProgress;
  onSelect: (stage: TripStage) => void;
}

/** Seven numbered steps. A step shows a tick once everything in it is ticked. */
export function StageStepper({
  selectedStage,
  getProgress,
  onSelect,
}: StageStepperProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('travel');
  const scrollViewRef = useRef<ScrollView>(null);
  const [stepWidth, setStepWidth] = useState(0);
  const selectedIndex = TRIP_STAGES.indexOf(selectedStage);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: Math.max(0, selectedIndex - LEADING_STEP_COUNT) * stepWidth,
    });
  }, [selectedIndex, stepWidth]);

  return (
    <Card style={styles.card}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        onContentSizeChange={width => setStepWidth(width / TRIP_STAGES.length)}
        style={styles.scroller}
        contentContainerStyle={styles.steps}
      >
        {TRIP_STAGES.map(stage => {
          const { checkedCount, itemCount } = getProgress(stage);
          return (
            <Step
              key={stage}
              stage={stage}
              selectedIndex={selectedIndex}
              isComplete={itemCount > 0 && checkedCount === itemCount}
              onPress={() => onSelect(stage)}
            />
          );
        })}
      </ScrollView>
      <SplitLine>
        <Text role="heading" variant="title">
          {t(`stages.${selectedStage}`)}
        </Text>
        <Text variant="supporting">
          {joinDetails(
            t('trip.stagePosition', { number: selectedIndex + 1, stageCount: TRIP_STAGES.length }),
            formatStageProgress(selectedStage, getProgress(selectedStage)),
          )}
        </Text>
      </SplitLine>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  card: { paddingTop: spacing.s, gap: spacing.xs },
  scroller: { marginHorizontal: -spacing.l },
  steps: { flexGrow: 1, paddingHorizontal: spacing.s },
  step: {
    flexGrow: 1,
    minWidth: minHeight.touchTarget,
    minHeight: minHeight.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
  },
  line: { flexGrow: 1, minWidth: spacing.xs, height: 3, backgroundColor: colors.divider },
  activeLine: { backgroundColor: colors.primary },
  hiddenLine: { opacity: 0 },
  circle: {
    minWidth: 36,
    minHeight: 36,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: tones.neutral.background,
  },
  tintedCircle: { backgroundColor: colors.tint },
  selectedCircle: { backgroundColor: colors.primary, boxShadow: `0 0 0 3px ${colors.tint}` },
}));
