import {useWindowDimensions} from 'react-native';

import {SIZES} from 'src/constants';

/** The space on each side of the column, on a screen wider than it. */
export const useColumnMargin = (): number =>
  Math.max(0, (useWindowDimensions().width - SIZES.column) / 2);
