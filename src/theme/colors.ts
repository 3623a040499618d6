export type ColorScheme = 'light' | 'dark';
export type AppMode = 'home' | 'travel';
export type Tone = 'primary' | 'neutral' | 'success' | 'warning' | 'danger' | 'private';

export interface ColorPair {
  foreground: string;
  background: string;
}

function createPair(foreground: string, background: string): ColorPair {
  return { foreground, background };
}

export const SURFACE_COLORS = {
  light: {
    page: '#F1F3F5',
    card: '#FFFFFF',
    text: '#1A1A1A',
    secondaryText: '#4B5563',
    divider: '#E5E7EB',
    outline: '#6B7280',
    onPrimary: '#FFFFFF',
    scrim: 'rgba(0, 0, 0, 0.45)',
  },
  dark: {
    page: '#0E1116',
    card: '#1A1F27',
    text: '#F3F4F6',
    secondaryText: '#B6BDC9',
    divider: '#2C333E',
    outline: '#8B94A3',
    onPrimary: '#0B1020',
    scrim: 'rgba(0, 0, 0, 0.65)',
  },
};

export const PRIMARY_COLORS: Record<ColorScheme, Record<AppMode, ColorPair>> = {
  light: { home: createPair('#1344FF', '#E8EDFF'), travel: createPair('#047857', '#DCF5EA') },
  dark: { home: createPair('#9DB2FF', '#222C52'), travel: createPair('#6EE7B7', '#113328') },
};

export const STATUS_COLORS: Record<ColorScheme, Record<Exclude<Tone, 'primary'>, ColorPair>> = {
  light: {
    neutral: createPair('#4B5563', '#F1F3F5'),
    success: createPair('#15803D', '#F0FDF4'),
    warning: createPair('#92400E', '#FEF3C7'),
    danger: createPair('#B91C1C', '#FEF2F2'),
    private: createPair('#6D28D9', '#F5F3FF'),
  },
  dark: {
    neutral: createPair('#B6BDC9', '#2C333E'),
    success: createPair('#6EE7A0', '#12291C'),
    warning: createPair('#FCD34D', '#33290C'),
    danger: createPair('#FCA5A5', '#3A1717'),
    private: createPair('#C4B5FD', '#271F45'),
  },
};

export const PERSON_COLORS = [
  createPair('#1230B0', '#DBE3FF'),
  createPair('#9A3412', '#FFE3D3'),
  createPair('#9D174D', '#FCE0EF'),
  createPair('#065F46', '#D1F5E4'),
  createPair('#5B21B6', '#EBE3FE'),
  createPair('#713F12', '#FDF0B8'),
  createPair('#155E75', '#CFF3FA'),
  createPair('#3F6212', '#E4F6C4'),
] as const;

export function getPersonColors(colorIndex: number): ColorPair {
  return PERSON_COLORS[colorIndex % PERSON_COLORS.length] ?? PERSON_COLORS[0];
}
