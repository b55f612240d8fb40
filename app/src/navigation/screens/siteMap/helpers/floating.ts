import {COLORS} from 'src/constants';

/** A surface that lies over the map. */
export const FLOATING = {
  backgroundColor: COLORS.white,
  boxShadow: '0 1px 4px #17181B33',
} as const;
