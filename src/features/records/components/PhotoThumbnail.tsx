import { faCloudArrowDown } from '@fortawesome/free-solid-svg-icons/faCloudArrowDown';
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Badge, FlatTouchable, Icon, type BadgeProps } from '../../../components';
import { createThemedStyles, radius, spacing } from '../../../theme';

interface PhotoThumbnailProps {
  /** `null` shows that the photo has not been downloaded. */
  uri: string | null;
  label: string;
  badge: BadgeProps | null;
  onPress: () => void;
}

export function PhotoThumbnail({ uri, label, badge, onPress }: PhotoThumbnailProps): ReactElement {
  const styles = useStyles();
  return (
    <FlatTouchable
      role="button"
      aria-label={badge ? `${label}, ${badge.label}` : label}
      onPress={() => onPress()}
      style={styles.tile}
    >
      {uri === null ? (
        <Icon icon={faCloudArrowDown} size={32} color="outline" />
      ) : (
        <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      )}
      {badge && (
        <View style={styles.badge}>
          <Badge {...badge} />
        </View>
      )}
    </FlatTouchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    overflow: 'hidden',
  },
  badge: {
    position: 'absolute',
    left: spacing.xs,
    right: spacing.xs,
    bottom: spacing.xs,
    alignItems: 'center',
  },
}));
