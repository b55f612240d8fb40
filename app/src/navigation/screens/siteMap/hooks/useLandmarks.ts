import {useMemo} from 'react';

import type {Pin} from '@jobsite/core/map';
import {offsetM} from '@jobsite/core/rules';
import type {Fence} from 'src/components/map';
import {useAppSelector} from 'src/redux';
import {selectOwnFix} from 'src/redux/locationSlice';

import {fencesOf} from '../helpers/sites';
import type {Scene} from '../types';

const OWN = {kind: 'own'} as const;

/** The fences, the other sites' names, and the user's own dot. */
export function useLandmarks({site, map}: Scene): {circles: Fence[]; landmarks: Pin[]} {
  const fix = useAppSelector(selectOwnFix);
  // Sites change with every token spent, and their fences hardly ever.
  const outlines = JSON.stringify(
    fencesOf({site, map}).map(({id, name, lat, lng, radiusM, type}) => {
      return {id, name, lat, lng, radiusM, dashed: type === 'off'};
    }),
  );
  const circles = useMemo(() => JSON.parse(outlines) as (Fence & {name: string})[], [outlines]);

  const names = useMemo(
    () =>
      circles
        .filter(({dashed}) => dashed)
        .map((circle): Pin => ({
          key: `place-${circle.id}`,
          ...offsetM(circle, circle.radiusM),
          look: {kind: 'place', name: circle.name},
        })),
    [circles],
  );
  const landmarks = useMemo(
    () => (fix ? [...names, {key: 'own', lat: fix.lat, lng: fix.lng, look: OWN}] : names),
    [names, fix],
  );
  return {circles, landmarks};
}
