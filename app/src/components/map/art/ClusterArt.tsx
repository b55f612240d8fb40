import type {ReactElement} from 'react';
import {Circle, G, Text} from 'react-native-svg';

import type {ClusterLook} from '@jobsite/core/map';
import {COLORS, FONTS} from 'src/constants';

import Label from './Label';
import Mark from './Mark';

/** A deeper tint and a wider disc for a denser crowd, so that the map reads as a whole. */
const TIERS = [
  {from: 100, radius: 24, ground: '#8E9FF2'},
  {from: 30, radius: 22, ground: '#A5B3F7'},
  {from: 8, radius: 20, ground: '#BAC5FB'},
  {from: 0, radius: 19, ground: '#CDD5FE'},
];

export default function ClusterArt({look}: {look: ClusterLook}): ReactElement {
  const {count, names, pendingCount, targetedCount, talking} = look;
  const {radius, ground} = TIERS.find(({from}) => count >= from)!;
  const whole = targetedCount === count;
  const part = targetedCount > 0 && !whole;
  return (
    <G>
      {talking && <Circle r={32} fill={COLORS.green} opacity={0.25} />}
      <Circle cy={1.5} r={radius + 3.5} fill={COLORS.black} opacity={0.14} />
      {(talking || targetedCount > 0) && (
        <Circle r={radius + 5} fill={talking ? COLORS.green : COLORS.black} />
      )}
      <Circle r={radius + 2.5} fill={COLORS.white} />
      <Circle r={radius} fill={whole ? COLORS.black : ground} />
      <Text
        y={part ? 1 : 5.5}
        fill={whole ? COLORS.white : COLORS.black}
        fontFamily={FONTS.semibold}
        fontSize={15}
        textAnchor="middle">
        {part ? targetedCount : count}
      </Text>
      {part && (
        <Text
          y={11.5}
          fill={COLORS.black}
          fontFamily={FONTS.medium}
          fontSize={9.5}
          textAnchor="middle">{`of ${count}`}</Text>
      )}
      {names && <Label text={names} y={30} ground={whole ? COLORS.black : COLORS.white} />}
      {targetedCount > 0 && <Mark name="selected" x={19} y={-18} />}
      {pendingCount > 0 && <Label text={`! ${pendingCount}`} x={-17} y={-20} ground={COLORS.red} />}
      {talking && <Mark name="talking" x={23} y={8} />}
    </G>
  );
}
