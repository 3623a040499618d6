import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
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
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function toggleChecked(): void {
    if (!isChecked) {
      haptics.playConfirmation();
    }
    scale.set(
      withSequence(
        withTiming(0.8, { duration: durationMs.press }),
        withTiming(1, { duration: durationMs.entrance }),
      ),
    );
    onChange(!isChecked);
  }

  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      disabled={isInactive}
      onPress={toggleChecked}
      style={[styles.target, isInactive && styles.inactive]}
    >
      <Animated.View style={[styles.circle, isChecked && styles.checkedCircle, scaleStyle]}>
        {isChecked && <Icon icon={faCheck} size={16} color="onPrimary" />}
      </Animated.View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  target: {
    width: 60,
    minHeight: minHeight.touchTarget,
    paddingLeft: 16,
    alignSelf: 'stretch',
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
