import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import {COLORS, PALETTE} from 'src/constants';

const WORKERS = [
  {x: 84, y: 92, colour: PALETTE.Blue},
  {x: 108, y: 180, colour: PALETTE.Green},
  {x: 186, y: 176, colour: PALETTE.Violet},
];

function worker(x: number, y: number, colour: string): ReactElement {
  return (
    <G key={colour} transform={`translate(${x} ${y})`}>
      <Circle r={21} fill={colour} stroke={COLORS.white} strokeWidth={3} />
      <Path d="M-8 -3a8 8.5 0 0 1 16 0h2.5v2.5h-21v-2.5z" fill={COLORS.white} />
      <Path d="M-6.5 1.5h13a6.5 8 0 0 1 -13 0z" fill={COLORS.white} opacity={0.75} />
    </G>
  );
}

/** A fence with a crew in it: one of them being called, or one walking in. */
export default function FencePicture({scene}: {scene: 'call' | 'arrive'}): ReactElement {
  return (
    <View aria-hidden style={styles.picture}>
      <Svg viewBox="0 0 280 250" style={StyleSheet.absoluteFill} width="100%" height="100%">
        <Circle
          cx={140}
          cy={125}
          r={116}
          fill={COLORS.white}
          stroke={COLORS.accent}
          strokeWidth={2.5}
        />
        <G fill={COLORS.hairline}>
          <Rect x={98} y={40} width={52} height={34} rx={5} />
          <Rect x={112} y={112} width={44} height={40} rx={5} />
          <Rect x={46} y={126} width={42} height={26} rx={5} />
          <Rect x={136} y={200} width={28} height={22} rx={5} />
        </G>
        {WORKERS.map(({x, y, colour}) => worker(x, y, colour))}
        <G fill="none" stroke={COLORS.black} strokeWidth={3} strokeLinecap="round">
          {scene === 'call' ? (
            <>
              <Circle cx={186} cy={96} r={24} />
              <Path d="M218 83a34 34 0 0 1 0 26M227 77a45 45 0 0 1 0 38" />
            </>
          ) : (
            <Path d="M274 22C262 60 244 84 214 92" strokeDasharray="1 9" strokeWidth={4} />
          )}
        </G>
        {worker(186, 96, PALETTE.Ochre)}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {flexGrow: 1, minHeight: 130, maxHeight: 320, marginVertical: 'auto'},
});
