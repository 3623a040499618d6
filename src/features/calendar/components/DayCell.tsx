import { memo, type ReactElement } from 'react';

import { View } from 'react-native';
import type { CalendarEntry } from '../../../../domain/calendar/entries';
import { getDayOfMonth } from '../../../../domain/dates/calendarDates';
import { FlatTouchable, Text } from '../../../components';
import { i18n } from '../../../i18n';
import { formatLongDate } from '../../../i18n/format';
import { createThemedStyles, minHeight, radius, useTheme } from '../../../theme';
import { getEntryAppearance } from '../entryAppearance';

const MAX_MARKER_COUNT = 3;
const MARKER_SIZE = 6;
const NUMBER_SIZE = 36;

interface DayCellProps {
  date: string;
  today: string;
  entries: readonly CalendarEntry[] | undefined;
  isSelected: boolean;
  onSelect: (date: string) => void;
}

/** A trip is a band behind the day numbers. Any other entry is a dot below them. */
export const DayCell = memo(function DayCell({
  date,
  today,
  entries = [],
  isSelected,
  onSelect,
}: DayCellProps): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const isToday = date === today;
  const trips = entries.filter(entry => entry.kind === 'trip');
  const markedEntries = entries.filter(entry => entry.kind !== 'trip').slice(0, MAX_MARKER_COUNT);
  const unselectedColor = isToday ? 'primary' : 'text';
  const labelParts = [
    formatLongDate(date, today),
    isToday && i18n.t('dates.today'),
    entries.length > 0 && i18n.t('calendar:entryCount', { count: entries.length }),
  ];
  return (
    <FlatTouchable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      <View
        style={[
          styles.band,
          trips.length > 0 && styles.tripBand,
          trips.every(trip => trip.firstDate === date) && styles.bandStart,
          trips.every(trip => trip.lastDate === date) && styles.bandEnd,
        ]}
      >
        <View style={[styles.number, isToday && styles.today, isSelected && styles.selected]}>
          <Text
            adjustsFontSizeToFit
            numberOfLines={1}
            variant={isToday || isSelected ? 'button' : 'supporting'}
            color={isSelected ? 'onPrimary' : unselectedColor}
          >
            {getDayOfMonth(date)}
          </Text>
        </View>
      </View>
      <View style={styles.markers}>
        {markedEntries.map(entry => (
          <View
            key={entry.key}
            style={[
              styles.marker,
              { backgroundColor: tones[getEntryAppearance(entry).tone].foreground },
            ]}
          />
        ))}
      </View>
    </FlatTouchable>
  );
});

const useStyles = createThemedStyles(({ colors, tones }) => ({
  cell: { flex: 1, minHeight: minHeight.touchTarget, gap: 2 },
  band: { alignItems: 'center' },
  tripBand: { backgroundColor: `${tones.success.foreground}24` },
  bandStart: { borderTopLeftRadius: radius.button, borderBottomLeftRadius: radius.button },
  bandEnd: { borderTopRightRadius: radius.button, borderBottomRightRadius: radius.button },
  number: {
    minWidth: NUMBER_SIZE,
    maxWidth: '100%',
    minHeight: NUMBER_SIZE,
    borderRadius: NUMBER_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  today: { backgroundColor: colors.tint },
  selected: { backgroundColor: colors.primary },
  markers: { height: MARKER_SIZE, flexDirection: 'row', justifyContent: 'center', gap: 2 },
  marker: { width: MARKER_SIZE, borderRadius: MARKER_SIZE / 2 },
}));
