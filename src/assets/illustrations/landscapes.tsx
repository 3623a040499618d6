import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

// Backgrounds for a view box of 360 × 200.

export function Outback(): ReactElement {
  return (
    <G>
      <Rect width={360} height={200} fill="#FFE7C7" />
      <Circle cx={270} cy={92} r={26} fill="#FFC15E" />
      <Path d="M0 130l40-38h50l24 24 40-10 34 18 50-12h44l30-22h48v110H0z" fill="#EFA678" />
      <Path d="M0 150l70-22h70l40 16 80-6 100 12v50H0z" fill="#DB7B4C" />
      <Path d="M0 170q180-22 360 0v30H0z" fill="#B9532B" />
    </G>
  );
}

export function Coast(): ReactElement {
  return (
    <G>
      <Rect width={360} height={200} fill="#D8F0FF" />
      <Circle cx={120} cy={72} r={22} fill="#FFD978" />
      <Rect y={108} width={360} height={92} fill="#4DB4DE" />
      <Path d="M0 158q140-34 360-22v64H0z" fill="#fff" />
      <Path d="M0 166q140-34 360-24v58H0z" fill="#F7E2B5" />
    </G>
  );
}

const HILL_PALETTES = {
  day: { sky: '#E3ECFF', sun: '#FFD978', far: '#B9CBFA', middle: '#9ADBB6', near: '#63C397' },
  dry: { sky: '#FFF3D6', sun: '#FFC15E', far: '#F3C98B', middle: '#E8AC66', near: '#D48B47' },
  dusk: { sky: '#FFDCCB', sun: '#FFAE6B', far: '#D5A6C8', middle: '#9C86BC', near: '#5D5C8A' },
  night: { sky: '#2B3A78', sun: '#FBF1DC', far: '#44539A', middle: '#6A5A8E', near: '#96664F' },
};

export function Hills({ paletteName }: { paletteName: keyof typeof HILL_PALETTES }): ReactElement {
  const palette = HILL_PALETTES[paletteName];
  return (
    <G>
      <Rect width={360} height={200} fill={palette.sky} />
      <Circle cx={246} cy={74} r={20} fill={palette.sun} />
      <Path d="M0 118q50-44 110-20t110-2 140 6v98H0z" fill={palette.far} />
      <Path d="M0 142q110-20 200-18t160 10v66H0z" fill={palette.middle} />
      <Path d="M0 168q120-20 220-8t140 4v36H0z" fill={palette.near} />
    </G>
  );
}

export function Mountains(): ReactElement {
  return (
    <G>
      <Rect width={360} height={200} fill="#DDF3F0" />
      <Circle cx={112} cy={70} r={18} fill="#FFD978" />
      <Path d="M0 112l52-48 62 58 52-36 30 22 64-54 56 52 44-24v118H0z" fill="#9DC3D4" />
      <Path d="M260 54l22 20-14-3-8 9-9-9-16 4zM52 64l17 16-11-2-6 6-7-6-11 3z" fill="#fff" />
      <Path d="M0 138q90-24 180-6t180-8v76H0z" fill="#7CC4A4" />
      <Path d="M0 170q180-24 360-4v34H0z" fill="#4BA97F" />
    </G>
  );
}
