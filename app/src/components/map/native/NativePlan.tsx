import {type ReactElement, memo} from 'react';
import {Overlay} from 'react-native-maps';

import {planCorners} from '@jobsite/core/map';

import type {PlanOverlay} from '../types';

/** The library's own Overlay drops `bearing`, and on iOS the picture too. See patches/. */
function NativePlan({plan: {uri, aspect, placement, opacity}}: {plan: PlanOverlay}): ReactElement {
  const [northEast, southWest] = planCorners(placement, aspect);
  return (
    <Overlay
      image={{uri}}
      bounds={[
        [northEast.lat, northEast.lng],
        [southWest.lat, southWest.lng],
      ]}
      bearing={placement.bearing}
      opacity={opacity}
    />
  );
}

export default memo(NativePlan);
