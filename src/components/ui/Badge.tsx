import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme, type Tone } from '../../theme';
import { Icon, type IconDefinition } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconDefinition;
}

export function Badge({ label, tone = 'primary', icon }: BadgeProps): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
      {icon && <Icon icon={icon} size={13} color={tone} />}
      <Text variant="caption" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: spacing.s,
    paddingVertical: 3,
    borderRadius: radius.badge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
});
