import {useEffect, useMemo, useState, useSyncExternalStore} from 'react';

import {
  type Person,
  PinBoard,
  type PinLayout,
  type PinScene,
  type Viewport,
} from '@jobsite/core/map';
import {SECOND_MS} from '@jobsite/core/protocol';
import {mapFeed} from 'src/hooks/map/mapFeed';
import {useAppSelector} from 'src/redux';
import {selectLastCallerId} from 'src/redux/radioSlice';
import {radio} from 'src/socket/radio';

import {useMapFocus} from '../contexts';
import {useCrew, useHighlights} from './useCrew';

const AGE_CHECK_MS = 10 * SECOND_MS;
const NO_PINS: PinLayout = {pins: [], edgePins: [], subjects: new Map()};

type Setting = Pick<PinScene, 'covered' | 'held' | 'landmarks' | 'sites'>;

/** The crew as pins, and those with no position to show, the waiting first. */
export function usePins(
  viewport: Viewport | null,
  {covered, held, landmarks, sites}: Setting,
): PinLayout & {unplaced: Person[]} {
  const people = useCrew();
  const highlights = useHighlights();
  const lastCallerId = useAppSelector(selectLastCallerId);
  const focus = useMapFocus();
  const {positions, subscribe, getVersion} = mapFeed;
  const version = useSyncExternalStore(subscribe, getVersion);
  const [board] = useState(() => new PinBoard());

  // A pin goes grey without any news.
  const [now, setNow] = useState(() => radio.serverNow());
  useEffect(() => {
    const timer = setInterval(() => setNow(radio.serverNow()), AGE_CHECK_MS);
    return () => clearInterval(timer);
  }, []);

  // Positions change in place, so their version is what says that they did.
  const crew = useMemo(() => {
    const unplaced = people.filter(person => !positions.get(person.slot));
    unplaced.sort((a, b) => Number(b.state === 'pending') - Number(a.state === 'pending'));
    return {people, positions, version, unplaced};
  }, [people, positions, version]);

  const layout = useMemo(() => {
    if (!viewport) return NO_PINS;
    const sought = focus && 'userIds' in focus && focus.userIds.length === 1 ? focus.userIds : [];
    const wantedIds = lastCallerId ? [lastCallerId, ...sought] : sought;
    const setting = {viewport, covered, held, landmarks, sites};
    return board.layOut({...crew, ...setting, highlights, wantedIds, now});
  }, [
    board,
    crew,
    viewport,
    covered,
    held,
    landmarks,
    sites,
    highlights,
    lastCallerId,
    focus,
    now,
  ]);
  return {...layout, unplaced: crew.unplaced};
}
