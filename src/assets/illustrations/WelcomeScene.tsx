import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { radius } from '../../theme';
import { Caravan, GumTree, Tent } from './sceneParts';

export function WelcomeScene({ aspectRatio = 360 / 280 }: { aspectRatio?: number }): ReactElement {
  return (
    <View
      aria-hidden
      style={{ width: '100%', aspectRatio, borderRadius: radius.sheet, overflow: 'hidden' }}
    >
      <Svg width="100%" height="100%" viewBox="0 0 360 280" preserveAspectRatio="xMidYMax slice">
        <Rect width={360} height={280} fill="#E3ECFF" />
        <Circle cx={280} cy={74} r={30} fill="#FFD978" />
        <G fill="#fff">
          <Rect x={34} y={48} width={76} height={16} rx={8} />
          <Rect x={56} y={36} width={38} height={20} rx={10} />
          <Rect x={170} y={84} width={54} height={12} rx={6} />
        </G>
        <Path d="M0 150q50-44 110-20t110-8 140 10v148H0z" fill="#B9CBFA" />
        <Path d="M0 178q110-20 200-20t160 8v114H0z" fill="#9ADBB6" />
        <Path d="M0 214q120-22 220-2t140 6v62H0z" fill="#63C397" />
        <Path
          d="M70 280q30-34 104-48t34-44q-26-18 10-30h10q-22 12 10 28 48 34-16 62-34 14-42 32z"
          fill="#FBF1DC"
        />
        <G transform="translate(30 222)">
          <Rect y={-50} width={104} height={50} fill="#fff" />
          <Path d="M-12-48l32-34h64l32 34z" fill="#1344FF" />
          <Rect x={42} y={-35} width={20} height={35} rx={3} fill="#F4B63F" />
          <Rect x={11} y={-35} width={21} height={19} rx={3} fill="#9CC7F2" />
          <Rect x={72} y={-35} width={21} height={19} rx={3} fill="#9CC7F2" />
        </G>
        <GumTree x={166} y={196} scale={0.9} />
        <Tent x={262} y={178} scale={0.55} />
        <GumTree x={336} y={182} scale={0.8} />
        <Caravan x={246} y={262} scale={0.95} />
      </Svg>
    </View>
  );
}
