import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faCircleExclamation } from '@fortawesome/free-solid-svg-icons/faCircleExclamation';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { minHeight, radius, spacing, useTheme, type Tone } from '../../theme';
import { Icon, type IconDefinition } from './Icon';
import { Text } from './Text';
import { FlatTouchable } from './Touchable';

export interface BannerProps {
  message: string;
  tone: Tone;
  icon: IconDefinition;
  /** A `strip` spans the screen under the top bar. A `card` sits in the content. */
  variant?: 'strip' | 'card';
  onPress?: () => void;
}

export function Banner({
  message,
  tone,
  icon,
  variant = 'card',
  onPress,
}: BannerProps): ReactElement {
  const { foreground, background } = useTheme().tones[tone];
  const style = [
    styles.banner,
    variant === 'card' && styles.card,
    { backgroundColor: background, borderColor: `${foreground}26` },
  ];
  const content = (
    <>
      <Icon icon={icon} color={tone} />
      <Text variant={variant === 'strip' ? 'label' : 'body'} color={tone} style={styles.message}>
        {message}
      </Text>
    </>
  );
  if (onPress === undefined) {
    return (
      <View role={tone === 'danger' ? 'alert' : undefined} aria-live="polite" style={style}>
        {content}
      </View>
    );
  }
  return (
    <FlatTouchable role="button" aria-label={message} onPress={() => onPress()} style={style}>
      {content}
      <Icon icon={faChevronRight} size={16} color={tone} />
    </FlatTouchable>
  );
}

/** Renders nothing without a message. */
export function ErrorBanner({
  message,
}: {
  message: string | null | undefined;
}): ReactElement | null {
  useEffect(() => {
    // Only Android announces the banner's live region.
    if (message && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
  return message ? <Banner tone="danger" icon={faCircleExclamation} message={message} /> : null;
}

const styles = StyleSheet.create({
  banner: {
    minHeight: minHeight.touchTarget,
    paddingHorizontal: spacing.l,
    paddingVertical: spacing.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.m,
  },
  card: { borderRadius: radius.card, borderWidth: 1, paddingVertical: spacing.m },
  message: { flex: 1 },
});
