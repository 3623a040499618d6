import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useServices } from '../../services/ServicesContext';
import { createThemedStyles, durationMs, minHeight } from '../../theme';
import { Icon } from './Icon';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onChange: (isChecked: boolean) => void;
}

/** Plays when it mounts, so that the untouched rows of a list hold no animation state. */
function ScaleAnimation({ children }: { children: ReactElement }): ReactElement {
  const scale = useSharedValue(0.8);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  useEffect(() => scale.set(withTiming(1, { duration: durationMs.entrance })), [scale]);
  return <Animated.View style={scaleStyle}>{children}</Animated.View>;
}

/** The round tick of a task or list item. It is disabled while the household is read-only. */
export function Checkbox({
  label,
  isChecked,
  isDisabled = false,
  onChange,
}: CheckboxProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const isInactive = useIsReadOnly() || isDisabled;
  const [toggleCount, setToggleCount] = useState(0);

  function toggleChecked(): void {
    if (!isChecked) {
      haptics.playConfirmation();
    }
    setToggleCount(toggleCount + 1);
    onChange(!isChecked);
  }

  const circle = (
    <View style={[styles.circle, isChecked && styles.checkedCircle]}>
      {isChecked && <Icon icon={faCheck} size={16} color="onPrimary" />}
    </View>
  );
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isInactive}
      onPress={toggleChecked}
      style={[styles.target, isInactive && styles.inactive]}
    >
      {toggleCount === 0 ? circle : <ScaleAnimation key={toggleCount}>{circle}</ScaleAnimation>}
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  target: {
    width: 60,
    minHeight: minHeight.touchTarget,
    paddingLeft: 16,
    alignSelf: 'stretch',
    alignItems: 'flex-start',
    justifyContent: 'center',
  },
  inactive: { opacity: 0.45 },
  circle: {
    width: 32,
    height: 32,
    borderRadius: 16,
    borderWidth: 2,
    borderColor: colors.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checkedCircle: {
    backgroundColor: tones.success.foreground,
    borderColor: tones.success.foreground,
  },
}));
