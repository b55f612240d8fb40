import {i18n} from '@lingui/core';
import type {ReactElement} from 'react';
import {Circle, G, Path, Rect, Text} from 'react-native-svg';

import type {ClusterLook, SiteLook} from '@jobsite/core/map';
import {COLORS, FONTS, tradeColour} from 'src/constants';

import {summariseTrades} from '../describePin';
import Label from './Label';
import Mark from './Mark';
import {shortenName} from './measures';

const RING = {radius: 19.5, width: 6, gap: 1.2};
const RING_LENGTH = 2 * Math.PI * RING.radius;
const FLAG = 'M-5 8V-8M-5-7H7l-3 4 3 4H-5';

/** Each trade's share of the people, as an arc in its colour. */
function TradeRing({trades, count}: Pick<ClusterLook, 'trades' | 'count'>): ReactElement {
  let start = 0;
  const arcs = trades.map(({trade, count: share}) => {
    const arc = {trade, start, length: (RING_LENGTH * share) / count};
    start += arc.length;
    return arc;
  });
  const gap = arcs.length > 1 ? RING.gap : 0;
  return (
    <G transform="rotate(-90)">
      {arcs.map(({trade, start, length}) => (
        <Circle
          key={trade}
          r={RING.radius}
          fill="none"
          stroke={tradeColour(trade)}
          strokeWidth={RING.width}
          strokeDasharray={[Math.max(length - gap, length / 2), RING_LENGTH]}
          transform={`rotate(${(360 * start) / RING_LENGTH})`}
        />
      ))}
    </G>
  );
}

function BareSite({name}: SiteLook): ReactElement {
  return (
    <G>
      <Rect
        x={-19}
        y={-19}
        width={38}
        height={38}
        rx={10}
        fill={COLORS.slate}
        stroke={COLORS.white}
        strokeWidth={3}
      />
      <Path
        d={FLAG}
        fill={COLORS.white}
        stroke={COLORS.white}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Label text={name} y={30} />
    </G>
  );
}

export default function ClusterArt({look}: {look: ClusterLook | SiteLook}): ReactElement {
  const {count, hindered, targetedCount} = look;
  if (look.kind === 'site' && count === 0) return <BareSite {...look} />;
  const whole = targetedCount === count;
  const part = targetedCount > 0 && !whole;
  const ink = whole ? COLORS.white : COLORS.black;
  const caption = look.kind === 'site' ? look.name : shortenName(summariseTrades(look) ?? '');
  return (
    <G>
      <Circle cy={1.5} r={25.5} fill={COLORS.black} opacity={0.14} />
      {targetedCount > 0 && <Circle r={27} fill={COLORS.black} />}
      <Circle r={24.5} fill={COLORS.white} />
      <TradeRing {...look} />
      {whole && <Circle r={15.5} fill={COLORS.black} />}

      <Text
        y={count > 999 ? 4 : 5}
        fill={ink}
        fontFamily={FONTS.semibold}
        fontSize={count > 999 ? 11 : count > 99 ? 13.5 : 15}
        textAnchor="middle">
        {count}
      </Text>
      {part ? (
        <Label
          text={`${i18n.number(targetedCount)}/${i18n.number(count)}`}
          y={30}
          ground={COLORS.black}
        />
      ) : (
        caption && <Label text={caption} y={30} ground={whole ? COLORS.black : COLORS.white} />
      )}
      {targetedCount > 0 && <Mark name="selected" x={21} y={-18} />}
      {hindered.pending > 0 && <Mark name="pending" x={-21} y={-18} />}
      {hindered.muted > 0 && <Mark name="muted" x={-25} y={8} />}
      {hindered.unreachable > 0 && <Mark name="unreachable" x={25} y={8} />}
    </G>
  );
}
