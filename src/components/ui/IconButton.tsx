import type { ReactElement } from 'react';
import { minHeight } from '../../theme';
import { Icon, type IconDefinition } from './Icon';
import type { ForegroundColor } from './Text';
import { FlatTouchable } from './Touchable';

interface IconButtonProps {
  icon: IconDefinition;
  label: string;
  color?: ForegroundColor;
  isDisabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  color = 'secondaryText',
  isDisabled = false,
  onPress,
}: IconButtonProps): ReactElement {
  const size = minHeight.touchTarget;
  return (
    <FlatTouchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        opacity: isDisabled ? 0.35 : 1,
      }}
    >
      <Icon icon={icon} color={color} />
    </FlatTouchable>
  );
}
