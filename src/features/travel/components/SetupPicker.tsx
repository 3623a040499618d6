import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SETUP_TYPES, type SetupType } from '../../../../domain/travel/rows';
import { SetupScene } from '../../../assets/illustrations/SetupScene';
import { FlatTouchable, Icon, Text } from '../../../components';
import { createThemedStyles, radius, spacing } from '../../../theme';

/** The narrowest window that fits three tiles at the default text size. */
const THREE_COLUMN_WIDTH = 360;

interface SetupPickerProps {
  label: string;
  role: 'radio' | 'checkbox';
  selectedSetupTypes: readonly SetupType[];
  onPress: (setupType: SetupType) => void;
}

/** A picture tile for each setup. Narrow screens and large text get fewer columns. */
export function SetupPicker({
  label,
  role,
  selectedSetupTypes,
  onPress,
}: SetupPickerProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('travel');
  const { width, fontScale } = useWindowDimensions();
  const cellStyle = width >= THREE_COLUMN_WIDTH * fontScale ? styles.thirdCell : styles.halfCell;
  return (
    <View role="group" aria-label={label} style={styles.grid}>
      {SETUP_TYPES.map(setupType => {
        const isSelected = selectedSetupTypes.includes(setupType);
        const name = t(`setups.${setupType}`);
        return (
          <FlatTouchable
            key={setupType}
            role={role}
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => onPress(setupType)}
            style={[cellStyle, styles.tile, isSelected && styles.selectedTile]}
          >
            <SetupScene setupType={setupType} style={styles.scene} />
            <View style={styles.caption}>
              {/* With one word a line, the longest word sets the tile's width at any text size. */}
              <Text variant="label" align="center" color={isSelected ? 'primary' : 'text'}>
                {name.replace(' ', '\n')}
              </Text>
            </View>
            {isSelected && (
              <View style={styles.tick}>
                <Icon icon={faCheck} size={14} color="onPrimary" />
              </View>
            )}
          </FlatTouchable>
        );
      })}
      {/* Keeps a tile that is alone in the last row from stretching across it. */}
      <View style={cellStyle} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
  // A fraction of the row, less the gaps.
  thirdCell: { flexGrow: 1, minWidth: '31.5%' },
  halfCell: { flexGrow: 1, minWidth: '48%' },
  tile: {
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.tint },
  scene: { height: 72 },
  caption: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: 2, paddingVertical: 6 },
  tick: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
