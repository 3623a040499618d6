import { faCaravan } from '@fortawesome/free-solid-svg-icons/faCaravan';
import { faHouse } from '@fortawesome/free-solid-svg-icons/faHouse';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, radius, spacing, useTheme, type AppMode } from '../../theme';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { FlatTouchable } from '../ui/Touchable';

const MODES = [
  { mode: 'home', icon: faHouse },
  { mode: 'travel', icon: faCaravan },
] as const;

const MIN_WIDTH_WITH_ICON = 370;
const TRACK_PADDING = 3;

export function ModeToggle({ onSelect }: { onSelect: (mode: AppMode) => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const selectedMode = useTheme().mode;
  const isCompact = useWindowDimensions().width < MIN_WIDTH_WITH_ICON;
  return (
    <View role="radiogroup" aria-label={t('modes.label')} style={styles.track}>
      {MODES.map(({ mode, icon }) => (
        <FlatTouchable
          key={mode}
          role="radio"
          aria-label={t(`modes.${mode}`)}
          aria-checked={mode === selectedMode}
          hitSlop={TRACK_PADDING}
          onPress={() => onSelect(mode)}
          style={[
            styles.segment,
            isCompact && styles.compactSegment,
            mode === selectedMode && styles.selectedSegment,
          ]}
        >
          {mode === selectedMode && !isCompact && <Icon icon={icon} size={18} color="onPrimary" />}
          <Text variant="label" color={mode === selectedMode ? 'onPrimary' : 'secondaryText'}>
            {t(`modes.${mode}`)}
          </Text>
        </FlatTouchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
  },
  segment: {
    minHeight: 42,
    paddingHorizontal: 13,
    borderRadius: radius.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  compactSegment: { paddingHorizontal: spacing.s },
  selectedSegment: { backgroundColor: colors.primary },
}));
