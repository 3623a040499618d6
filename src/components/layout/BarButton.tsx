import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, minHeight, radius, spacing } from '../../theme';
import { Icon, type IconDefinition } from '../ui/Icon';
import { Text, type ForegroundColor } from '../ui/Text';
import { FlatTouchable } from '../ui/Touchable';

const MAX_SHOWN_COUNT = 9;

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
  const isTab = isSelected !== undefined;
  return (
    <FlatTouchable
      role={isTab ? 'tab' : 'button'}
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.button, style]}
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
  count: {
    position: 'absolute',
    top: -spacing.xs,
    left: '52%',
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    alignItems: 'center',
    backgroundColor: colors.primary,
  },
}));
