import {useCallback, useEffect, useEffectEvent, useState} from 'react';

import {type Person, type Viewport, bodyOfCrew, cameraOnPeople, hasLost} from '@jobsite/core/map';
import {SECOND_MS} from '@jobsite/core/protocol';
import type {Point} from '@jobsite/core/rules';
import type {Frame} from 'src/components/map';
import {mapFeed} from 'src/hooks/map/mapFeed';

import {useMapFocus, useScene} from '../contexts';
import {useCrew} from './useCrew';

const FOLLOW_MS = 5 * SECOND_MS;

interface CrewCamera {
  frame: Frame;
  viewport: Viewport | null;
  onViewportChange: (viewport: Viewport, asFramed: boolean) => void;
  /** Frames a site's people, or its fence if it has none, and follows them. */
  showCrewOf: (siteId: string) => void;
}

/** Opens on the crew, and keeps them in view until the user moves the map or asks for somewhere. */
export function useCamera(held: boolean): CrewCamera {
  const {site, map} = useScene();
  const crew = useCrew();
  const focus = useMapFocus();
  const {positions} = mapFeed;

  const frameOf = (places: Point[], siteId: string): Frame =>
    places.length > 0
      ? size => cameraOnPeople(places, size)
      : map.sites.filter(({id}) => id === siteId);
  const bodyAt = (siteId: string): Point[] => {
    const isThere = (person: Person): boolean => person.siteId === siteId;
    return bodyOfCrew(siteId === site.id ? crew : crew.filter(isThere), positions, siteId);
  };
  const aimAt = (siteId: string): {frame: Frame; following: string | null} => ({
    frame: frameOf(bodyAt(siteId), siteId),
    following: siteId,
  });

  const [aim, setAim] = useState(() => aimAt(site.id));
  const [view, setView] = useState<{viewport: Viewport; asFramed: boolean} | null>(null);

  const fence = [site.lat, site.lng, site.radiusM].join();
  const [seen, setSeen] = useState({focus, fence});
  if (seen.focus !== focus || seen.fence !== fence) {
    setSeen({focus, fence});
    if (!focus || seen.fence !== fence) setAim(aimAt(site.id));
    else if ('circles' in focus) setAim({frame: focus.circles, following: null});
    else {
      const wanted = new Set(focus.userIds);
      const places = crew.flatMap(
        each => (wanted.has(each.userId) && positions.get(each.slot)) || [],
      );
      if (places.length > 0) setAim({frame: frameOf(places, site.id), following: null});
    }
  }

  const follow = useEffectEvent(() => {
    if (held || !aim.following || !view?.asFramed) return;
    const body = bodyAt(aim.following);
    const allLeft = body.length === 0 && !Array.isArray(aim.frame);
    if (allLeft || hasLost(body, view.viewport)) setAim(aimAt(aim.following));
  });
  useEffect(() => {
    follow();
    const timer = setInterval(follow, FOLLOW_MS);
    return () => clearInterval(timer);
  }, [crew]);

  return {
    frame: aim.frame,
    viewport: view?.viewport ?? null,
    onViewportChange: useCallback((viewport, asFramed) => setView({viewport, asFramed}), []),
    showCrewOf: siteId => setAim(aimAt(siteId)),
  };
}
