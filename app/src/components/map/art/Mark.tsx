import type {ReactElement} from 'react';
import {Circle, G, Path} from 'react-native-svg';

import {COLORS} from 'src/constants';

/** Each state has a shape of its own, so that none is told by colour alone. */
const MARKS = {
  selected: {ground: COLORS.black, path: 'M-4 0l3 3 5-6'},
  talking: {ground: COLORS.green, path: 'M-4-1.5v3M0-4.5v9M4-2.5v5'},
  pending: {ground: COLORS.red, path: 'M0-4.5v5M0 4v.1'},
  muted: {ground: COLORS.charcoal, path: 'M-4.5-1.5v3h2l3 3v-9l-3 3zM-5 5L5-5'},
  off_channel: {ground: COLORS.slate, path: 'M-4 0h8'},
  unreachable: {ground: COLORS.amber, path: 'M-3-3l6 6M3-3l-6 6'},
  stale: {ground: COLORS.slate, path: 'M0-4.5V0l3.5 2'},
  foreman: {ground: COLORS.black, path: 'M-4 0l4-3.5L4 0M-4 4l4-3.5L4 4'},
} as const;

interface Props {
  name: keyof typeof MARKS;
  x: number;
  y: number;
}

export default function Mark({name, x, y}: Props): ReactElement {
  const {ground, path} = MARKS[name];
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={9.5} fill={ground} stroke={COLORS.white} strokeWidth={1.5} />
      <Path
        d={path}
        fill="none"
        stroke={COLORS.white}
        strokeWidth={name === 'muted' ? 1.4 : 2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
