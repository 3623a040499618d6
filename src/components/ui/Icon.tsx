import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme';
import { getForegroundColor, type ForegroundColor } from './Text';

export type { IconDefinition };

interface IconProps {
  icon: IconDefinition;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative. The control that contains it supplies the label. */
export const Icon = memo(function Icon({
  icon,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  const iconColor = getForegroundColor(useTheme(), color);
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={iconColor} />
    </View>
  );
});
