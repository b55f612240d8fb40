import {useMemo} from 'react';

import {type NamedFence, type Pin, type Viewport, spotPins} from '@jobsite/core/map';
import {offsetM} from '@jobsite/core/rules';
import type {Fence} from 'src/components/map';
import {useAppSelector} from 'src/redux';
import {selectOwnFix} from 'src/redux/locationSlice';

import {fencesOf} from '../helpers/sites';
import type {Scene} from '../types';

const OWN = {kind: 'own'} as const;

interface Landmarks {
  fences: (Fence & NamedFence)[];
  landmarks: Pin[];
}

/** The fences, the Off Sites' names, the named spots, and the user's own dot. */
export function useLandmarks({site, map}: Scene, viewport: Viewport | null): Landmarks {
  const fix = useAppSelector(selectOwnFix);
  // Sites change with every token spent, and their fences hardly ever.
  const outlines = JSON.stringify(
    fencesOf({site, map}).map(({id, name, lat, lng, radiusM, type}) => {
      return {id, name, lat, lng, radiusM, dashed: type === 'off'};
    }),
  );
  const fences = useMemo(() => JSON.parse(outlines) as Landmarks['fences'], [outlines]);

  const {spots} = map.layout;
  const names = useMemo(
    () => [
      ...fences
        .filter(({dashed}) => dashed)
        .map((fence): Pin => ({
          key: `fence-${fence.id}`,
          ...offsetM(fence, fence.radiusM),
          look: {kind: 'fence', name: fence.name},
        })),
      ...(viewport ? spotPins(spots, viewport) : []),
    ],
    [fences, spots, viewport],
  );
  const landmarks = useMemo(
    () => (fix ? [...names, {key: 'own', lat: fix.lat, lng: fix.lng, look: OWN}] : names),
    [names, fix],
  );
  return {fences, landmarks};
}
