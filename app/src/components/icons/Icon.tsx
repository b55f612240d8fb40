import Feather from '@expo/vector-icons/Feather';
import type {ReactElement} from 'react';

import {COLORS} from 'src/constants';

export type IconName = keyof typeof Feather.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control around it carries the label. */
export default function Icon({name, size = 22, color = COLORS.black}: Props): ReactElement {
  return <Feather aria-hidden name={name} size={size} color={color} />;
}
