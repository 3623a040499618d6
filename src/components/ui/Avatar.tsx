import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { Person } from '../../../domain/crew/rows';
import { fontFamily, getPersonColors } from '../../theme';

export type AvatarPerson = Pick<Person, 'id' | 'displayName' | 'colorIndex'>;

interface AvatarProps {
  person: AvatarPerson;
  size?: number;
}

export const Avatar = memo(function Avatar({ person, size = 36 }: AvatarProps): ReactElement {
  const { foreground, background } = getPersonColors(person.colorIndex);
  const [initial = ''] = person.displayName;
  return (
    <View
      role="img"
      aria-label={person.displayName}
      style={[styles.circle, { minWidth: size, minHeight: size, backgroundColor: background }]}
    >
      <Text
        style={{
          color: foreground,
          fontFamily: fontFamily.bold,
          fontSize: Math.max(16, size * 0.42),
        }}
      >
        {initial.toUpperCase()}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  circle: {
    borderRadius: 999,
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'center',
  },
});
