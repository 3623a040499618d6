import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, minHeight, spacing } from '../../theme';
import type { SelectionProps } from './selection';
import { Text } from './Text';
import { FlatTouchable } from './Touchable';

// Leaves part of the previous tab visible, which shows that the bar scrolls.
const SCROLL_MARGIN = 72;

/** Underlined tabs that share the width, and scroll when they do not fit. */
export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const [offsetsByValue, setOffsetsByValue] = useState<Record<string, number>>({});
  const selectedOffset = offsetsByValue[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SCROLL_MARGIN) });
  }, [selectedOffset]);

  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {options.map(option => (
          <FlatTouchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetsByValue(offsets => ({ ...offsets, [option.value]: layout.x }))
            }
            style={[styles.tab, option.value === value && styles.selectedTab]}
          >
            <Text variant="label" color={option.value === value ? 'primary' : 'secondaryText'}>
              {option.label}
            </Text>
          </FlatTouchable>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.divider },
  content: { flexGrow: 1, paddingHorizontal: spacing.xs },
  tab: {
    flexGrow: 1,
    minHeight: minHeight.touchTarget + 2,
    paddingHorizontal: spacing.m,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.primary },
}));
