import {useCallback, useState} from 'react';

import type {Circle, Site} from '@jobsite/core/protocol';

import type {MapSheet, OpenSheet, ShowOnMap} from '../types';

interface MapScreen {
  sheet: MapSheet | null;
  openSheet: OpenSheet;
  frame: Circle[];
  showOnMap: ShowOnMap;
}

/** Which sheet is open, and what the camera was last asked to show. */
export function useMapScreen(site: Site | undefined): MapScreen {
  const [sheet, openSheet] = useState<MapSheet | null>(null);
  const [frame, setFrame] = useState<Circle[]>([]);

  const fence = site && [site.id, site.lat, site.lng, site.radiusM].join();
  const [framedFence, setFramedFence] = useState<string>();
  if (site && fence !== framedFence) {
    setFramedFence(fence);
    setFrame([site]);
  }

  const showOnMap = useCallback((circles: Circle[]) => {
    openSheet(null);
    setFrame(circles);
  }, []);
  return {sheet, openSheet, frame, showOnMap};
}
