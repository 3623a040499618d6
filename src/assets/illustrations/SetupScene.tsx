import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import type { SetupType } from '../../../domain/travel/rows';
import { Coast, Hills, Mountains, Outback } from './landscapes';
import { Caravan, GumTree, Tent } from './sceneParts';
import { Cabin, Campfire, Motel, PalmTree, Resort, Swag } from './shelters';
import { CamperTrailer, Motorhome, RooftopTentWagon } from './vehicles';

const DRY_LEAF_COLOR = '#2F6B4F';

// Each subject lies between x = 80 and x = 280, which a square crop keeps.
const SCENES: Record<SetupType, ReactElement> = {
  caravan: (
    <G>
      <Outback />
      <GumTree x={300} y={182} scale={1.2} leafColor={DRY_LEAF_COLOR} />
      <GumTree x={40} y={176} scale={0.8} leafColor={DRY_LEAF_COLOR} />
      <Caravan x={122} y={184} scale={1.3} />
    </G>
  ),
  motorhome: (
    <G>
      <Hills paletteName="day" />
      <GumTree x={48} y={168} />
      <GumTree x={316} y={168} scale={1.2} />
      <Path d="M0 174h360v26H0z" fill="#64748B" />
      <Path d="M0 192h360" stroke="#fff" strokeWidth={2} strokeDasharray="18 14" />
      <Motorhome x={110} y={183} scale={1.2} />
    </G>
  ),
  camperTrailer: (
    <G>
      <Hills paletteName="dry" />
      <GumTree x={44} y={180} scale={1.3} leafColor={DRY_LEAF_COLOR} />
      <GumTree x={320} y={174} scale={0.9} leafColor={DRY_LEAF_COLOR} />
      <CamperTrailer x={122} y={184} scale={1.2} />
    </G>
  ),
  rooftopTent: (
    <G>
      <Mountains />
      <GumTree x={312} y={182} scale={1.2} />
      <RooftopTentWagon x={134} y={185} scale={1.15} />
    </G>
  ),
  tent: (
    <G>
      <Coast />
      <Tent x={116} y={184} scale={1.3} />
      <GumTree x={312} y={176} scale={1.3} />
    </G>
  ),
  swag: (
    <G>
      <Hills paletteName="night" />
      <Path
        d="M150 48h.1M148 84h.1M134 64h.1M164 61h.1M157 73h.1M96 58h.1M40 54h.1M66 74h.1M200 52h.1M300 56h.1M334 76h.1M116 24h.1M220 20h.1"
        stroke="#fff"
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <GumTree x={44} y={178} scale={1.3} leafColor="#1D4A46" />
      <Swag x={100} y={182} scale={1.25} />
      <Campfire x={246} y={184} scale={1.1} />
    </G>
  ),
  cabin: (
    <G>
      <Hills paletteName="day" />
      <GumTree x={62} y={180} scale={1.6} />
      <GumTree x={20} y={172} />
      <GumTree x={306} y={182} scale={1.4} />
      <Cabin x={118} y={184} scale={1.2} />
    </G>
  ),
  motel: (
    <G>
      <Hills paletteName="dusk" />
      <GumTree x={322} y={182} scale={1.2} leafColor={DRY_LEAF_COLOR} />
      <GumTree x={38} y={178} scale={0.9} leafColor={DRY_LEAF_COLOR} />
      <Motel x={128} y={182} />
    </G>
  ),
  resort: (
    <G>
      <Coast />
      <Resort x={160} y={160} />
      <PalmTree x={304} y={180} scale={1.4} />
      <PalmTree x={46} y={186} scale={1.1} />
    </G>
  ),
};

interface SetupSceneProps {
  setupType: SetupType;
  /** Sets the size. The scene is cropped to fill it. */
  style: StyleProp<ViewStyle>;
}

export const SetupScene = memo(function SetupScene({
  setupType,
  style,
}: SetupSceneProps): ReactElement {
  return (
    <View aria-hidden style={[{ overflow: 'hidden' }, style]}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 200"
        preserveAspectRatio="xMidYMax slice"
        style={StyleSheet.absoluteFill}
      >
        {SCENES[setupType]}
      </Svg>
    </View>
  );
});
