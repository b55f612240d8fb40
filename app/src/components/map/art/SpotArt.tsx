import type {ReactElement} from 'react';
import {Path, Text} from 'react-native-svg';

import {COLORS, FONTS} from 'src/constants';

import {LABEL_SIZE} from './measures';

const SIGN_YELLOW = '#FFE27A';

/** A site sign that points at its spot. It is square, so that it is never taken for a name. */
export default function SpotArt({name, width}: {name: string; width: number}): ReactElement {
  const half = width / 2 - 2;
  return (
    <>
      <Path
        d={`M0 0L-5 -7H${-half}V-25H${half}V-7H5Z`}
        fill={SIGN_YELLOW}
        stroke={COLORS.charcoal}
        strokeLinejoin="round"
      />
      <Text
        y={-12}
        fill={COLORS.black}
        fontFamily={FONTS.semibold}
        fontSize={LABEL_SIZE}
        textAnchor="middle">
        {name}
      </Text>
    </>
  );
}
