import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { formatTransform, type Placement } from './sceneParts';

function Wheel({ x }: { x: number }): ReactElement {
  return (
    <G>
      <Circle cx={x} cy={-8} r={10} fill="#1F2937" />
      <Circle cx={x} cy={-8} r={4} fill="#E5E7EB" />
    </G>
  );
}

export function Motorhome(placement: Placement): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      <Path
        d="M0-54q0-8 8-8h86q12 0 12 10 0 6-8 7l10 17q10 2 10 10v4q0 5-5 5H5q-5 0-5-5z"
        fill="#fff"
      />
      <Path d="M0-25h115l3 6H0z" fill="#E8772E" />
      <Rect x={9} y={-50} width={36} height={16} rx={4} fill="#9CC7F2" />
      <Rect x={54} y={-50} width={17} height={39} rx={4} fill="#047857" />
      <Path d="M81-42h14l8 14H81z" fill="#9CC7F2" />
      <Rect x={24} y={-67} width={26} height={5} rx={2} fill="#64748B" />
      <Wheel x={26} />
      <Wheel x={96} />
    </G>
  );
}

export function CamperTrailer(placement: Placement): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      <Path
        d="M-18-12H2M-12-12V0M64-10V0M112-46V0"
        stroke="#334155"
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path d="M50-66l66 18v5L60-52z" fill="#FBF1DC" />
      <Path d="M2-28l4-26 16-12h30l14 12 4 26z" fill="#2F7D5B" />
      <Rect x={21} y={-55} width={30} height={18} rx={5} fill="#CFE9DC" />
      <Path d="M36-55v18" stroke="#2F7D5B" strokeWidth={2} />
      <Rect y={-29} width={72} height={21} rx={4} fill="#F8FAFC" />
      <Path d="M0-23h72v4H0z" fill="#64748B" />
      <Wheel x={38} />
      <Path
        d="M80-22l4 12h14M84-10L97 0M97-10L83 0"
        stroke="#1344FF"
        strokeWidth={3}
        strokeLinecap="round"
        fill="none"
      />
    </G>
  );
}

export function RooftopTentWagon(placement: Placement): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      <Path d="M-4-56l14-26h42l14 26z" fill="#F9A03F" />
      <Path d="M19-56v-12q0-7 12-7t12 7v12z" fill="#7C2D12" />
      <Path d="M12-53v6M54-53v6" stroke="#334155" strokeWidth={3} />
      <Rect x={-6} y={-57} width={74} height={5} rx={2} fill="#334155" />
      <Path d="M2-43q0-5 5-5h58l12 17 19 2q6 1 6 7v12H2z" fill="#fff" />
      <Path d="M9-43h22v12H9zM36-43h26l8 12H36z" fill="#9CC7F2" />
      <Rect y={-15} width={105} height={6} rx={3} fill="#334155" />
      <Wheel x={24} />
      <Wheel x={82} />
      <Path
        d="M-5-53L-24 1M4-53L-15 1M-9-42h9M-13-31h9M-17-20h9M-21-9h9"
        stroke="#5B4636"
        strokeWidth={2}
        strokeLinecap="round"
      />
    </G>
  );
}
