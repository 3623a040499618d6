import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import type { EntriesByDate } from '../../../../domain/calendar/entries';
import { listMonthWeeks } from '../../../../domain/calendar/months';
import { addMonths, getMonthStart, toUtcMoment } from '../../../../domain/dates/calendarDates';
import { Button, Card, IconButton, Text } from '../../../components';
import { formatMonth } from '../../../i18n/format';
import { durationMs, spacing } from '../../../theme';
import { DayCell } from './DayCell';

const DRAG_THRESHOLD = 16;
const SWIPE_DISTANCE = 48;
// In a narrower window, "September 2027" does not fit beside the controls.
const FULL_TITLE_MIN_WIDTH = 380;

export interface MonthCardProps {
  /** Its month is the one shown. */
  selectedDate: string;
  today: string;
  entriesByDate: EntriesByDate;
  onSelectDate: (date: string) => void;
}

export function MonthCard({
  selectedDate,
  today,
  entriesByDate,
  onSelectDate,
}: MonthCardProps): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const { width } = useWindowDimensions();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateX: dragOffset.get() }] }));

  function moveMonth(monthCount: number): void {
    const monthStart = addMonths(getMonthStart(selectedDate), monthCount);
    onSelectDate(monthStart === getMonthStart(today) ? today : monthStart);
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(({ translationX }) => dragOffset.set(translationX))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && Math.abs(translationX) >= SWIPE_DISTANCE) {
        const direction = -Math.sign(translationX);
        moveMonth(direction);
        dragOffset.set(direction * SWIPE_DISTANCE);
      }
      dragOffset.set(withTiming(0, { duration: durationMs.entrance }));
    });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" accessibilityLiveRegion="polite" variant="heading">
          {width < FULL_TITLE_MIN_WIDTH
            ? toUtcMoment(selectedDate).format('MMM YYYY')
            : formatMonth(selectedDate)}
        </Text>
        <View style={styles.controls}>
          {selectedDate !== today && (
            <Button
              variant="plain"
              label={t('common:dates.today')}
              style={styles.todayButton}
              onPress={() => onSelectDate(today)}
            />
          )}
          <IconButton
            icon={faChevronLeft}
            label={t('previousMonth')}
            onPress={() => moveMonth(-1)}
          />
          <IconButton icon={faChevronRight} label={t('nextMonth')} onPress={() => moveMonth(1)} />
        </View>
      </View>
      <View aria-hidden style={styles.week}>
        {[...t('weekdayInitials')].map((initial, index) => (
          <Text key={index} variant="supporting" align="center" style={styles.column}>
            {initial}
          </Text>
        ))}
      </View>
      <GestureDetector gesture={swipeGesture}>
        <Animated.View style={dragStyle}>
          {listMonthWeeks(selectedDate).map((week, weekIndex) => (
            <View key={weekIndex} style={styles.week}>
              {week.map((date, dayIndex) =>
                date === null ? (
                  <View key={dayIndex} style={styles.column} />
                ) : (
                  <DayCell
                    key={date}
                    date={date}
                    today={today}
                    entries={entriesByDate.get(date)}
                    isSelected={date === selectedDate}
                    onSelect={onSelectDate}
                  />
                ),
              )}
            </View>
          ))}
        </Animated.View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xs, gap: spacing.xs },
  header: { paddingLeft: spacing.m, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  controls: { marginLeft: 'auto', flexDirection: 'row', alignItems: 'center' },
  todayButton: { paddingHorizontal: spacing.s },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
});
