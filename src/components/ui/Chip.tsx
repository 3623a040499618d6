import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createThemedStyles, minHeight, radius, spacing } from '../../theme';
import { Avatar, type AvatarPerson } from './Avatar';
import { Icon, type IconDefinition } from './Icon';
import { Text } from './Text';
import { FlatTouchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected?: boolean;
  /** A checkbox chip shows a tick while selected. A button chip has no `isSelected`. */
  role?: 'radio' | 'checkbox' | 'button';
  /** A filter fills with the accent colour; a form choice takes its tint. */
  variant?: 'filter' | 'choice';
  person?: AvatarPerson;
  icon?: IconDefinition;
  onPress: () => void;
}

export function Chip({
  label,
  isSelected,
  role = 'radio',
  variant = 'choice',
  person,
  icon,
  onPress,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const selectedColor = variant === 'filter' ? 'onPrimary' : 'primary';
  const color = isSelected ? selectedColor : 'text';
  return (
    <FlatTouchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, person && styles.withAvatar, isSelected && styles[variant]]}
    >
      {person && (
        <View style={styles.avatarRing}>
          <Avatar person={person} size={34} />
        </View>
      )}
      {icon && <Icon icon={icon} size={18} color={color} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
      {role === 'checkbox' && isSelected && <Icon icon={faCheck} size={14} color={color} />}
    </FlatTouchable>
  );
}

interface ChipGroupProps {
  label: string;
  children: ReactNode;
}

/** Wraps onto further lines. */
export function ChipGroup({ label, children }: ChipGroupProps): ReactElement {
  return (
    <View role="group" aria-label={label} style={useStyles().group}>
      {children}
    </View>
  );
}

/** One line that scrolls from edge to edge, across the page's gutter. */
export function ChipScroller({ label, children }: ChipGroupProps): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chip: {
    minHeight: minHeight.touchTarget,
    maxWidth: '100%',
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.xs,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.s,
  },
  withAvatar: { paddingLeft: spacing.xs },
  // Separates the avatar from a selected chip's tint, which can match the person's colour.
  avatarRing: { padding: 2, borderRadius: radius.pill, backgroundColor: colors.card },
  filter: { backgroundColor: colors.primary, borderColor: colors.primary },
  choice: {
    backgroundColor: colors.tint,
    borderColor: colors.primary,
    boxShadow: `inset 0 0 0 1px ${colors.primary}`,
  },
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.s },
  scroller: { marginHorizontal: -spacing.l, flexGrow: 0 },
  scrollerContent: { paddingHorizontal: spacing.l, gap: spacing.s },
}));
