import type { ReactElement } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, minHeight, radius, spacing } from '../../theme';
import { Icon, type IconDefinition } from '../ui/Icon';
import { Text, type ForegroundColor } from '../ui/Text';
import { FlatTouchable } from '../ui/Touchable';

const MAX_SHOWN_COUNT = 9;
/** From this font scale, the default gap between labels looks like a space between words. */
const LARGE_FONT_SCALE = 1.5;

interface BarButtonProps {
  icon: IconDefinition;
  label: string;
  accessibilityLabel?: string;
  color?: ForegroundColor;
  count?: number;
  /** Makes the button a tab. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** An icon above its label, for the top bar and the tab bar. */
export function BarButton({
  icon,
  label,
  accessibilityLabel = label,
  color = 'secondaryText',
  count = 0,
  isSelected,
  style,
  onPress,
}: BarButtonProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
  const isTab = isSelected !== undefined;
  return (
    <FlatTouchable
      role={isTab ? 'tab' : 'button'}
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.button, hasLargeText && styles.spaced, style]}
    >
      <Icon icon={icon} size={22} color={color} />
      <Text variant="caption" color={color}>
        {label}
      </Text>
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="caption" color="onPrimary" maxFontSizeMultiplier={1.2}>
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </FlatTouchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    minWidth: minHeight.touchTarget,
    minHeight: minHeight.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  spaced: { marginHorizontal: spacing.s },
  count: {
    position: 'absolute',
    top: -spacing.xs,
    left: '58%',
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    alignItems: 'center',
    backgroundColor: colors.primary,
  },
}));
