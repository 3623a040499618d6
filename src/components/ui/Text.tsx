import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { typography, useTheme, type Theme, type Tone } from '../../theme';

export type ForegroundColor = Tone | 'text' | 'secondaryText' | 'onPrimary' | 'outline';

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
  const textColor = getForegroundColor(useTheme(), color ?? defaultColor);
  return (
    <NativeText
      {...props}
      style={[typography[variant], { color: textColor, textAlign: align, flexShrink: 1 }, style]}
    />
  );
}
