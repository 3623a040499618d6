import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Table } from '../../../domain/core/tables';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Avatar } from './Avatar';
import { Text } from './Text';

const MAX_AVATAR_COUNT = 2;

interface AvatarGroupProps {
  personIds: readonly string[];
  persons: Table<'persons'>;
}

export function AvatarGroup({ personIds, persons }: AvatarGroupProps): ReactElement {
  const styles = useStyles();
  const listedPersons = [...new Set(personIds)]
    .flatMap(id => persons.get(id) ?? [])
    .sort((left, right) => left.colorIndex - right.colorIndex);
  // The count replaces an avatar, so that a large group is no wider than a pair.
  const shownCount =
    listedPersons.length > MAX_AVATAR_COUNT ? MAX_AVATAR_COUNT - 1 : listedPersons.length;
  const hiddenCount = listedPersons.length - shownCount;
  return (
    <View style={styles.group}>
      {listedPersons.slice(0, shownCount).map((person, index) => (
        <View key={person.id} style={index > 0 && styles.overlapping}>
          <Avatar person={person} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption" color="secondaryText" style={styles.hiddenCount}>
          {`+${hiddenCount}`}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flexDirection: 'row', alignItems: 'center' },
  overlapping: {
    marginLeft: -spacing.s,
    marginRight: -2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.card,
  },
  hiddenCount: { marginLeft: spacing.xs },
}));
