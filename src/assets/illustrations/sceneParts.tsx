import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

/** `x` and `y` locate the point where the part meets the ground. */
export interface Placement {
  x: number;
  y: number;
  scale?: number;
}

export function formatTransform({ x, y, scale = 1 }: Placement): string {
  return `translate(${x} ${y}) scale(${scale})`;
}

export function GumTree({
  leafColor = '#1F8A63',
  ...placement
}: Placement & { leafColor?: string }): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      <Path
        d="M0 0V-30M0-14l-9-12M0-18l9-12"
        stroke="#5B4636"
        strokeWidth={3}
        strokeLinecap="round"
        fill="none"
      />
      <G fill={leafColor}>
        <Ellipse cx={-12} cy={-31} rx={13} ry={8} />
        <Ellipse cx={12} cy={-35} rx={14} ry={8} />
        <Ellipse cx={-1} cy={-43} rx={14} ry={9} />
      </G>
    </G>
  );
}

export function Tent(placement: Placement): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      <Path d="M28-44h42L98 0H28z" fill="#E8772E" />
      <Path d="M0 0l28-44L56 0z" fill="#F9A03F" />
      <Path d="M17 0l11-28L39 0z" fill="#7C2D12" />
    </G>
  );
}

export function Caravan(placement: Placement): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      <Path d="M80-10h20" stroke="#334155" strokeWidth={3} strokeLinecap="round" />
      <Path d="M0-16v-20q0-16 16-16h42q24 0 24 26v10q0 8-8 8H8q-8 0-8-8" fill="#fff" />
      <Path d="M0-24h82v7H0z" fill="#047857" />
      <Rect x={10} y={-43} width={26} height={13} rx={4} fill="#9CC7F2" />
      <Rect x={48} y={-43} width={16} height={35} rx={4} fill="#F4B63F" />
      <Circle cx={28} cy={-7} r={9} fill="#1F2937" />
      <Circle cx={28} cy={-7} r={3.5} fill="#E5E7EB" />
    </G>
  );
}
