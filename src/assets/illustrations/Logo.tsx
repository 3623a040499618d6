import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect width={96} height={96} rx={24} fill="#1344FF" />
      <Path
        d="M48 17L19 41h7v20h44V41h7z"
        fill="#fff"
        stroke="#fff"
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Path
        d="M41 63V49a7 7 0 0 1 14 0v14c0 8 17 8 17 18 0 6-6 11-14 15H26c14-4 24-9 24-15S41 72 41 63z"
        fill="#F4B63F"
      />
    </Svg>
  );
}
