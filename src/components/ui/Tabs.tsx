import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createThemedStyles, minHeight, spacing } from '../../theme';
import type { SelectionProps } from './selection';
import { Text } from './Text';
import { FlatTouchable } from './Touchable';

/** Underlined tabs that share the width, or scroll to centre the selected tab when they do not fit. */
export function Tabs<Value extends string>({
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const { width } = useWindowDimensions();
  const [centersByValue, setCentersByValue] = useState<Record<string, number>>({});
  const scrollOffset = Math.max(0, (centersByValue[value] ?? 0) - width / 2);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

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
              setCentersByValue(centers => ({
                ...centers,
                [option.value]: layout.x + layout.width / 2,
              }))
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
