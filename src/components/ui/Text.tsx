import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { createThemedStyles, typography, type Theme, type Tone } from '../../theme';

const SURFACE_FOREGROUNDS = ['text', 'secondaryText', 'onPrimary', 'outline'] as const;

export type ForegroundColor = Tone | (typeof SURFACE_FOREGROUNDS)[number];

export function getForegroundColor({ colors, tones }: Theme, color: ForegroundColor): string {
  switch (color) {
    case 'text':
    case 'secondaryText':
    case 'onPrimary':
    case 'outline':
      return colors[color];
    default:
      return tones[color].foreground;
  }
}

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ForegroundColor;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color, align, style, ...props }: TextProps): ReactElement {
  const defaultColor = variant === 'supporting' ? 'secondaryText' : 'text';
  const colorStyle = useColorStyles()[color ?? defaultColor];
  return (
    <NativeText
      {...props}
      style={[styles.text, styles[variant], colorStyle, align && styles[align], style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  text: { flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

const useColorStyles = createThemedStyles(theme => {
  const names = [...SURFACE_FOREGROUNDS, ...Object.keys(theme.tones)] as ForegroundColor[];
  const entries = names.map(name => [name, { color: getForegroundColor(theme, name) }]);
  return Object.fromEntries(entries) as Record<ForegroundColor, { color: string }>;
});
