import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, spacing } from '../../theme';
import type { SelectionProps } from './selection';
import { Text } from './Text';
import { FlatTouchable } from './Touchable';

const TRACK_PADDING = 3;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value> & { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => (
        <FlatTouchable
          key={option.value}
          role="radio"
          aria-label={option.label}
          aria-checked={option.value === value}
          hitSlop={TRACK_PADDING}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.selectedSegment]}
        >
          <Text variant="label" color={option.value === value ? 'onPrimary' : 'secondaryText'}>
            {option.label}
          </Text>
        </FlatTouchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: TRACK_PADDING,
    borderRadius: radius.sheet + TRACK_PADDING,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    minHeight: 44,
    paddingHorizontal: spacing.s,
    borderRadius: radius.sheet,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
