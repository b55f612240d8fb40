import {useEffect, useMemo, useState, useSyncExternalStore} from 'react';

import {type Person, type Pin, PinBoard, type Viewport} from '@jobsite/core/map';
import {SECOND_MS} from '@jobsite/core/protocol';
import {mapFeed} from 'src/hooks/map/mapFeed';
import {radio} from 'src/socket/radio';

import {useCrew, useHighlights} from './useCrew';

const AGE_CHECK_MS = 10 * SECOND_MS;

interface Pins {
  pins: Pin[];
  peopleAt: (key: string) => Person[];
  /** Those with no position to show, the waiting first. */
  unplaced: Person[];
}

/** The crew as pins. A tap only redraws: people are clustered again when they or the view move. */
export function usePins(viewport: Viewport | null): Pins {
  const crew = useCrew();
  const highlights = useHighlights();
  const {positions, subscribe, getVersion} = mapFeed;
  const version = useSyncExternalStore(subscribe, getVersion);
  const [board] = useState(() => new PinBoard());

  // A pin goes grey without any news.
  const [now, setNow] = useState(() => radio.serverNow());
  useEffect(() => {
    const timer = setInterval(() => setNow(radio.serverNow()), AGE_CHECK_MS);
    return () => clearInterval(timer);
  }, []);

  const arranged = useMemo(() => {
    if (viewport) board.arrange(crew, positions, viewport);
    const unplaced = crew.filter(person => !positions.get(person.slot));
    unplaced.sort((a, b) => Number(b.state === 'pending') - Number(a.state === 'pending'));
    return {version, board, unplaced};
  }, [board, crew, positions, version, viewport]);

  const pins = useMemo(() => arranged.board.draw(highlights, now), [arranged, highlights, now]);
  return {pins, peopleAt: key => board.peopleAt(key), unplaced: arranged.unplaced};
}
