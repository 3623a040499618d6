import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlatTouchable, getRowLabel, Icon, Text } from '../../../components';
import { minHeight, spacing } from '../../../theme';
import { describeEntry } from '../describeEntry';
import { getEntryAppearance } from '../entryAppearance';
import type { EntryRowProps } from './CalendarEntryRow';

/** An entry below a day's tasks. It takes one line when its title and time fit. */
export const CompactEntryRow = memo(function CompactEntryRow(props: EntryRowProps): ReactElement {
  const { entry, onOpenEntry } = props;
  const { icon, tone } = getEntryAppearance(entry);
  const description = describeEntry(props);
  const visibilityIcon = description.badges?.[0]?.icon;
  return (
    <FlatTouchable
      role="button"
      aria-label={getRowLabel(description)}
      onPress={() => onOpenEntry(entry)}
      style={styles.row}
    >
      <View style={styles.icon}>
        <Icon icon={icon} color={tone} />
      </View>
      <View style={styles.texts}>
        <View style={styles.title}>
          <Text>{description.title}</Text>
          {visibilityIcon && <Icon icon={visibilityIcon} size={14} color="private" />}
        </View>
        <Text variant="supporting">{description.subtitle}</Text>
      </View>
    </FlatTouchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: minHeight.touchTarget,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
  },
  icon: { width: spacing.xxl, alignItems: 'center' },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.s,
  },
  title: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.s },
});
