import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, minHeight, radius, spacing, useTheme } from '../../theme';
import { Icon, type IconDefinition } from './Icon';
import { getForegroundColor, Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  icon?: IconDefinition;
  onPress: () => void;
}

interface ButtonProps extends Action {
  accessibilityLabel?: string;
  variant?: 'primary' | 'secondary' | 'plain' | 'danger' | 'dangerSecondary';
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  plain: 'primary',
  danger: 'onPrimary',
  dangerSecondary: 'danger',
} as const;

export function Button({
  label,
  accessibilityLabel = label,
  icon,
  onPress,
  variant = 'primary',
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const theme = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={getForegroundColor(theme, color)} />}
      {!isBusy && icon && <Icon icon={icon} color={color} size={18} />}
      <Text variant="button" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  button: {
    minHeight: minHeight.button,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.m,
    borderRadius: radius.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.s,
  },
  primary: { backgroundColor: colors.primary },
  // The tints are close to the page colour, so a translucent border keeps the shape visible there.
  secondary: { backgroundColor: colors.tint, borderWidth: 1, borderColor: `${colors.primary}1F` },
  plain: { minHeight: minHeight.touchTarget, paddingHorizontal: spacing.m },
  danger: { backgroundColor: tones.danger.foreground },
  dangerSecondary: {
    backgroundColor: tones.danger.background,
    borderWidth: 1,
    borderColor: `${tones.danger.foreground}1F`,
  },
  disabled: { opacity: 0.5 },
}));
