import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, useTheme, type Tone } from '../../theme';
import { Icon, type IconDefinition } from './Icon';

interface IconTileProps {
  icon: IconDefinition;
  tone?: Tone;
  isLarge?: boolean;
}

export function IconTile({ icon, tone = 'primary', isLarge = false }: IconTileProps): ReactElement {
  const { tones } = useTheme();
  const size = isLarge ? 72 : 44;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: isLarge ? radius.sheet : radius.field,
        backgroundColor: tones[tone].background,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon icon={icon} size={isLarge ? 32 : 20} color={tone} />
    </View>
  );
}
