import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { minHeight, spacing, type Tone } from '../../theme';
import { Badge, type BadgeProps } from './Badge';
import { Icon, type IconDefinition } from './Icon';
import { IconTile } from './IconTile';
import { Text, type ForegroundColor } from './Text';
import { FlatTouchable } from './Touchable';

export interface RowTextProps {
  title: string;
  subtitle?: string | null;
  badges?: BadgeProps[];
  titleColor?: ForegroundColor;
  isStruckThrough?: boolean;
}

export function getRowLabel({ title, subtitle, badges = [] }: RowTextProps): string {
  return [title, subtitle, ...badges.map(badge => badge.label)].filter(Boolean).join(', ');
}

export function RowText({
  title,
  subtitle,
  badges = [],
  titleColor,
  isStruckThrough,
}: RowTextProps): ReactElement {
  return (
    <View style={styles.text}>
      <Text
        variant="label"
        color={isStruckThrough ? 'secondaryText' : titleColor}
        style={isStruckThrough && styles.struckThrough}
      >
        {title}
      </Text>
      {(Boolean(subtitle) || badges.length > 0) && (
        <View style={styles.details}>
          {subtitle ? <Text variant="supporting">{subtitle}</Text> : null}
          {badges.map(badge => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      )}
    </View>
  );
}

interface RowProps extends RowTextProps {
  icon?: IconDefinition;
  iconTone?: Tone;
  leading?: ReactNode;
  /** Text at the end of the row, such as an amount. */
  value?: string;
  /** Replaces the chevron. It must not be a control when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Row({
  icon,
  iconTone,
  leading,
  value,
  trailing,
  onPress,
  ...textProps
}: RowProps): ReactElement {
  const hasChevron = onPress !== undefined && trailing === undefined && value === undefined;
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={iconTone} /> : leading}
      <View style={styles.main}>
        <RowText {...textProps} />
        {value !== undefined && <Text variant="label">{value}</Text>}
      </View>
      {hasChevron ? <Icon icon={faChevronRight} size={16} color="outline" /> : trailing}
    </>
  );
  if (onPress === undefined) {
    return <View style={styles.row}>{content}</View>;
  }
  const label = [getRowLabel(textProps), value].filter(Boolean).join(', ');
  return (
    <FlatTouchable role="button" aria-label={label} onPress={() => onPress()} style={styles.row}>
      {content}
    </FlatTouchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: minHeight.row,
    paddingHorizontal: spacing.l,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
  },
  // With large text, the value wraps below the title instead of squeezing it.
  main: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.m,
  },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.s,
    rowGap: spacing.xs,
  },
  struckThrough: { textDecorationLine: 'line-through' },
});
