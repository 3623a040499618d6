import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, minHeight, radius, spacing } from '../../theme';
import { FieldError } from '../forms/FieldError';
import { Text } from '../ui/Text';
import { FlatTouchable } from '../ui/Touchable';
import { formatIsoWeekday } from './describeRecurrence';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

interface WeekdayPickerProps {
  weekdays: number[];
  error?: string;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayPicker({ weekdays, error, onChange }: WeekdayPickerProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('recurrence');
  const rowWidth = useWindowDimensions().width - 2 * spacing.l;
  const fitsOneRow = rowWidth >= ISO_WEEKDAYS.length * minHeight.touchTarget;

  function renderWeekday(weekday: number): ReactElement {
    const isSelected = weekdays.includes(weekday);
    const otherWeekdays = weekdays.filter(candidate => candidate !== weekday);
    return (
      <FlatTouchable
        key={weekday}
        role="checkbox"
        aria-label={formatIsoWeekday(weekday)}
        aria-checked={isSelected}
        onPress={() => onChange(isSelected ? otherWeekdays : [...otherWeekdays, weekday])}
        style={[styles.day, !fitsOneRow && styles.wrappedDay, isSelected && styles.selectedDay]}
      >
        <Text
          variant={isSelected ? 'button' : 'supporting'}
          color={isSelected ? 'onPrimary' : 'text'}
        >
          {moment.weekdaysMin(weekday % 7)}
        </Text>
      </FlatTouchable>
    );
  }

  return (
    <>
      <View
        role="group"
        aria-label={t('weekdays')}
        style={[styles.days, !fitsOneRow && styles.wrappedDays]}
      >
        {ISO_WEEKDAYS.map(renderWeekday)}
      </View>
      <FieldError message={error} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // Seven touch targets fit a 375-point screen only without a gap of their own.
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    rowGap: spacing.s,
  },
  wrappedDays: { justifyContent: 'flex-start', columnGap: spacing.s },
  day: {
    minWidth: minHeight.touchTarget,
    minHeight: minHeight.touchTarget,
    padding: spacing.s,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.divider,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // A quarter of the row, less the gaps.
  wrappedDay: { minWidth: '22.5%' },
  selectedDay: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
