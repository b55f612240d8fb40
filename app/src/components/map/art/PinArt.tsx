import {type ReactElement, type Ref, memo} from 'react';
import Svg, {Circle, G, Path} from 'react-native-svg';

import type {PinLook} from '@jobsite/core/map';
import {COLORS, PALETTE} from 'src/constants';

import type {PinPhoto} from '../types';
import ClusterArt from './ClusterArt';
import Label from './Label';
import PersonArt from './PersonArt';
import SpotArt from './SpotArt';
import {frameOf} from './measures';

interface Props {
  look: PinLook;
  ref?: Ref<Svg>;
  photo?: PinPhoto;
}

const TEARDROP = 'M0 0C-4-8-15-16-15-26a15 15 0 0 1 30 0C15-16 4-8 0 0z';

/** Every pin's picture. The web shows it live, and a phone makes a marker image of it. */
function PinArt({look, ref, photo}: Props): ReactElement {
  const {width, height, x, y} = frameOf(look);
  return (
    <Svg ref={ref} aria-hidden width={width} height={height}>
      <G transform={`translate(${x} ${y})`}>
        {look.kind === 'person' && <PersonArt look={look} photo={photo} />}
        {(look.kind === 'cluster' || look.kind === 'site') && <ClusterArt look={look} />}
        {look.kind === 'spot' && <SpotArt name={look.name} width={width} />}
        {look.kind === 'fence' && (
          <Label text={look.name} y={0} maxWidth={width - 12} ground={COLORS.slate} />
        )}
        {look.kind === 'own' && (
          <>
            <Circle r={19} fill={PALETTE.Blue} opacity={0.16} />
            <Circle r={8} fill={PALETTE.Blue} stroke={COLORS.white} strokeWidth={3} />
          </>
        )}
        {look.kind === 'dropped' && (
          <>
            <Path d={TEARDROP} fill={COLORS.black} stroke={COLORS.white} strokeWidth={2} />
            <Circle cy={-26} r={5} fill={COLORS.white} />
          </>
        )}
      </G>
    </Svg>
  );
}

export default memo(PinArt);
