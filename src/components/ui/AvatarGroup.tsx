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
  const hiddenCount = listedPersons.length - MAX_AVATAR_COUNT;
  return (
    <View style={styles.group}>
      {listedPersons.slice(0, MAX_AVATAR_COUNT).map((person, index) => (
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
