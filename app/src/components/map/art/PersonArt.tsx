import {t} from '@lingui/core/macro';
import {type ReactElement, useId} from 'react';
import {Circle, ClipPath, Defs, G, Image, Text} from 'react-native-svg';

import type {PersonLook} from '@jobsite/core/map';
import {COLORS, FONTS, tradeColour} from 'src/constants';
import {initialsOf} from 'src/helpers/text';

import type {PinPhoto} from '../types';
import Label from './Label';
import Mark from './Mark';
import {shortenName} from './measures';

interface Props {
  look: PersonLook;
  photo?: PinPhoto;
}

const FACE = 19;
const PHOTO = FACE - 2.5;
const STALE_GREY = '#6F747E';

export default function PersonArt({look, photo}: Props): ReactElement {
  const {displayName, hindrance, stale, selected, included, talking} = look;
  const clipId = `face${useId().replace(/\W/g, '')}`;
  const pending = hindrance === 'pending';
  const targeted = selected || included;
  const corner = talking ? 'talking' : hindrance;
  return (
    <G>
      {talking && <Circle r={32} fill={COLORS.green} opacity={0.25} />}
      <Circle cy={1.5} r={23} fill={COLORS.black} opacity={0.14} />
      {selected && <Circle r={pending ? 29 : 26} fill={COLORS.black} />}
      {included && <Circle r={24} fill={COLORS.black} />}
      {talking && !selected && <Circle r={26} fill={COLORS.green} />}
      {pending && <Circle r={26} fill={COLORS.red} />}
      <Circle r={22} fill={COLORS.white} />

      <G opacity={hindrance === 'muted' ? 0.4 : 1}>
        <Circle r={FACE} fill={stale ? STALE_GREY : tradeColour(look.trade)} />
        <Text
          y={5}
          fill={COLORS.white}
          fontFamily={FONTS.semibold}
          fontSize={14}
          textAnchor="middle">
          {initialsOf(displayName)}
        </Text>
        {photo?.uri && (
          <>
            <Defs>
              <ClipPath id={clipId}>
                <Circle r={PHOTO} />
              </ClipPath>
            </Defs>
            <Image
              href={{uri: photo.uri}}
              x={-PHOTO}
              y={-PHOTO}
              width={2 * PHOTO}
              height={2 * PHOTO}
              preserveAspectRatio="xMidYMid slice"
              clipPath={`url(#${clipId})`}
              onLoad={photo.onLoad}
            />
            {stale && <Circle r={FACE} fill={STALE_GREY} opacity={0.65} />}
          </>
        )}
      </G>

      <Label
        text={shortenName(look.shortName) || t`No name`}
        y={30}
        ground={talking ? COLORS.green : targeted ? COLORS.black : COLORS.white}
      />
      {corner && <Mark name={corner} x={-19} y={-17} />}
      {selected && <Mark name="selected" x={19} y={-17} />}
      {look.foreman && <Mark name="foreman" x={-22} y={9} />}
      {stale && <Mark name="stale" x={21} y={9} />}
    </G>
  );
}
