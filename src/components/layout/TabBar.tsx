import type { ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, spacing } from '../../theme';
import type { IconDefinition } from '../ui/Icon';
import { BarButton } from './BarButton';

/** The width of the tab with the longest label, at the default text size. */
const WIDEST_TAB_WIDTH = 75;

interface TabBarProps {
  tabs: readonly { name: string; label: string; icon: IconDefinition }[];
  selectedName: string | undefined;
  onSelect: (name: string) => void;
}

export function TabBar({ tabs, selectedName, onSelect }: TabBarProps): ReactElement {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const equalWidth = width / tabs.length;
  const hasEqualWidths = equalWidth >= WIDEST_TAB_WIDTH * fontScale;
  return (
    <View style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      <ScrollView
        horizontal
        role="tablist"
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
      >
        {tabs.map(({ name, label, icon }) => (
          <BarButton
            key={name}
            icon={icon}
            label={label}
            color={name === selectedName ? 'primary' : 'secondaryText'}
            isSelected={name === selectedName}
            style={[styles.tab, hasEqualWidths && { minWidth: equalWidth }]}
            onPress={() => onSelect(name)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.divider },
  content: { flexGrow: 1, paddingVertical: spacing.s },
  tab: { flexGrow: 1, paddingHorizontal: spacing.xs },
}));
