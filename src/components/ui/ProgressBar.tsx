import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, useTheme, type Tone } from '../../theme';

interface ProgressBarProps {
  label: string;
  value: number;
  maximum: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  value,
  maximum,
  tone = 'primary',
}: ProgressBarProps): ReactElement {
  const { colors, tones } = useTheme();
  const percentage = value > 0 ? Math.round(Math.min(1, value / maximum) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={{
        height: 10,
        borderRadius: radius.pill,
        backgroundColor: colors.divider,
        overflow: 'hidden',
      }}
    >
      <View
        style={{
          flex: 1,
          width: `${percentage}%`,
          borderRadius: radius.pill,
          backgroundColor: tones[tone].foreground,
        }}
      />
    </View>
  );
}
