import type {ReactElement} from 'react';
import {G, Rect, Text} from 'react-native-svg';

import {COLORS, FONTS} from 'src/constants';

import {LABEL_SIZE, shorten, textWidth} from './measures';

interface Props {
  text: string;
  x?: number;
  y: number;
  /** Of the text. */
  maxWidth?: number;
  ground?: string;
  ink?: string;
}

const HEIGHT = 18;
const PADDING = 4;

/** Words on a pill, centred on a point. */
export default function Label({
  text,
  x = 0,
  y,
  maxWidth,
  ground = COLORS.white,
  ink = ground === COLORS.white ? COLORS.black : COLORS.white,
}: Props): ReactElement {
  const shown = shorten(text, maxWidth);
  const width = Math.max(HEIGHT, textWidth(shown, LABEL_SIZE) + 2 * PADDING);
  return (
    <G>
      <Rect
        x={x - width / 2}
        y={y - HEIGHT / 2}
        width={width}
        height={HEIGHT}
        rx={HEIGHT / 2}
        fill={ground}
        stroke={ground === COLORS.white ? '#CBD2DF' : COLORS.white}
      />
      <Text
        x={x}
        y={y + 4}
        fill={ink}
        fontFamily={FONTS.semibold}
        fontSize={LABEL_SIZE}
        textAnchor="middle">
        {shown}
      </Text>
    </G>
  );
}
