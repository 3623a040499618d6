import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { formatTransform, type Placement } from './sceneParts';

export function Swag(placement: Placement): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      <Path d="M18-32l56 8q14 3 14 24H18z" fill="#3E9B6E" />
      <Path d="M0 0q0-32 18-32T36 0z" fill="#7CC4A4" />
      <Path d="M8 0q0-22 10-22T28 0z" fill="#14432F" />
      <Path d="M42-22l28 4q6 2 7 10H45z" fill="#14432F" />
      <Rect x={-4} y={-1} width={96} height={4} rx={2} fill="#334155" />
    </G>
  );
}

export function Campfire(placement: Placement): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      <Circle cy={-14} r={24} fill="#FFD978" opacity={0.18} />
      <Path d="M0-32q14 14 11 22T0-3t-11-8q0-6 5-11 1 4 3 4 3-6 3-14" fill="#F9A03F" />
      <Path d="M0-18q7 8 5 12t-10 0q-1-5 5-12" fill="#FFE9A8" />
      <Path d="M-13 1l26-5M-13-4l26 5" stroke="#3F2A1D" strokeWidth={4} strokeLinecap="round" />
    </G>
  );
}

export function Cabin(placement: Placement): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      <Rect x={74} y={-76} width={11} height={22} fill="#64748B" />
      <Rect y={-44} width={104} height={42} fill="#B9763F" />
      <Path d="M0-33h104M0-23h104M0-13h104" stroke="#9A5F30" strokeWidth={1.5} />
      <Path d="M-10-42l22-26h80l22 26z" fill="#7C2D12" />
      <Rect x={43} y={-35} width={18} height={33} rx={3} fill="#047857" />
      <Rect x={11} y={-34} width={21} height={16} rx={3} fill="#FFE9A8" />
      <Rect x={72} y={-34} width={21} height={16} rx={3} fill="#FFE9A8" />
      <Rect x={-6} y={-4} width={116} height={5} rx={2} fill="#5B4636" />
    </G>
  );
}

export function Motel(placement: Placement): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      <Rect y={-44} width={140} height={44} fill="#FBF1DC" />
      <Path d="M-8-42l10-14h136l10 14z" fill="#0F8B8D" />
      {[8, 52, 96].map(x => (
        <G key={x}>
          <Rect x={x} y={-32} width={15} height={32} rx={2} fill="#E8772E" />
          <Rect x={x + 20} y={-32} width={17} height={15} rx={2} fill="#9CC7F2" />
        </G>
      ))}
      <Path d="M-22 0v-70" stroke="#334155" strokeWidth={4} />
      <Rect x={-42} y={-96} width={40} height={28} rx={7} fill="#C2410C" />
      <Path d="M-34-89h3v8h21v7h-3v-3h-18v3h-3zM-22-87h8q4 0 4 5h-12z" fill="#fff" />
      <Circle cx={-26.5} cy={-85} r={2.8} fill="#fff" />
    </G>
  );
}

export function Resort(placement: Placement): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      <Rect y={-72} width={92} height={72} fill="#fff" />
      <Path d="M-8-70l16-14h76l16 14z" fill="#E8772E" />
      {[-62, -42, -22].map(y => (
        <G key={y}>
          <Path d={`M9 ${y}h20v12H9zM36 ${y}h20v12H36zM63 ${y}h20v12H63z`} fill="#9CC7F2" />
          <Rect x={-3} y={y + 11} width={98} height={3} rx={1.5} fill="#0F8B8D" />
        </G>
      ))}
      <Rect
        x={-18}
        y={6}
        width={116}
        height={22}
        rx={11}
        fill="#5ED0E6"
        stroke="#fff"
        strokeWidth={4}
      />
      <Path d="M-42 22v-36" stroke="#5B4636" strokeWidth={2.5} />
      <Path d="M-64-10q4-18 22-18t22 18z" fill="#E5484D" />
      <Path d="M-50-10q1-18 8-18t8 18z" fill="#fff" />
    </G>
  );
}

export function PalmTree(placement: Placement): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      <Path d="M0 0q6-28-2-54" stroke="#8A6642" strokeWidth={4} strokeLinecap="round" fill="none" />
      <Path
        d="M-2-54q-20-8-28 12 14-10 28-12q-10-20-28-12 16 2 28 12q4-22 24-18-14 6-24 18q22-10 30 10-14-8-30-10"
        fill="#1F8A63"
        stroke="#1F8A63"
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </G>
  );
}
