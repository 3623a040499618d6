import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles, radius, spacing } from '../../theme';
import { RowGroup } from './Card';

const PULSE_DURATION_MS = 800;

export function Skeleton({ rowCount = 3 }: { rowCount?: number }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <Animated.View key={index} style={[styles.row, pulseStyle]}>
            <View style={styles.circle} />
            <View style={styles.lines}>
              <View style={[styles.line, { width: '70%' }]} />
              <View style={[styles.line, { width: '45%' }]} />
            </View>
          </Animated.View>
        ))}
      </RowGroup>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.m, padding: spacing.l },
  circle: { width: 36, height: 36, borderRadius: radius.pill, backgroundColor: colors.divider },
  lines: { flex: 1, gap: spacing.s },
  line: { height: 14, borderRadius: radius.badge, backgroundColor: colors.divider },
}));
