import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {type Person, type Viewport, type XY, markersWithin} from '@jobsite/core/map';
import type {Circle} from '@jobsite/core/protocol';
import {showToast} from 'src/components';
import {MapCanvas} from 'src/components/map';
import {SPACING} from 'src/constants';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {peopleAdded, peopleToggled} from 'src/redux/targetSlice';
import {radio} from 'src/socket/radio';

import {fencesOf} from '../helpers/sites';
import {useLandmarks} from '../hooks/useLandmarks';
import {usePins} from '../hooks/usePins';
import type {OpenSheet, Scene, ShowOnMap} from '../types';
import Dock from './Dock';
import Lasso from './Lasso';
import MapButton from './MapButton';
import TalkNotice from './TalkNotice';

interface Props extends Scene {
  frame: Circle[];
  onShow: ShowOnMap;
  onOpen: OpenSheet;
}

/** The map as the contact list. */
export default function CrewMap({site, map, frame, onShow, onOpen}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [drawing, setDrawing] = useState(false);
  const {pins, peopleAt, unplaced} = usePins(viewport);
  const {circles, landmarks} = useLandmarks({site, map});
  const canSayAgain = useAppSelector(state => state.radio.recentCalls.length > 0);
  const others = fencesOf({site, map}).filter(({id}) => id !== site.id);

  const open = (kind: 'cluster' | 'actions', people: Person[]): void =>
    onOpen({kind, userIds: people.map(({userId}) => userId)});
  const tap = (people: Person[]): void => {
    if (people.length > 1) open('cluster', people);
    else dispatch(peopleToggled(people));
  };
  const hold = (people: Person[]): void => {
    if (people.length === 1 && site.role === 'foreman') open('actions', people);
    else dispatch(peopleToggled(people));
  };
  const enclose = (loop: XY[]): void => {
    const people = viewport
      ? markersWithin(pins, loop, viewport).flatMap(pin => peopleAt(pin.key))
      : [];
    if (people.length === 0) return showToast('Nobody is inside that loop');
    dispatch(peopleAdded(people));
    setDrawing(false);
  };

  return (
    <>
      <View style={styles.fill}>
        <MapCanvas
          label={`Map of ${site.name}`}
          style={styles.fill}
          circles={circles}
          frame={frame}
          pins={[...landmarks, ...pins]}
          onPinPress={key => tap(peopleAt(key))}
          onPinLongPress={key => hold(peopleAt(key))}
          onViewportChange={setViewport}
        />
        {drawing && <Lasso onDrawn={enclose} />}
        {!drawing && (
          <View pointerEvents="box-none" style={styles.top}>
            {canSayAgain && (
              <MapButton
                icon="rotate-ccw"
                label="Say again"
                titled
                onPress={() => radio.sayAgain()}
                onLongPress={() => onOpen({kind: 'calls'})}
              />
            )}
            <View pointerEvents="none" style={styles.fill} />
            {others.length > 0 && (
              <MapButton
                icon="flag"
                label={others.length === 1 ? `Go to ${others[0]!.name}` : 'Go to another site'}
                onPress={() =>
                  others.length === 1 ? onShow([...others]) : onOpen({kind: 'places'})
                }
              />
            )}
            <MapButton icon="maximize" label="Fit the site" onPress={() => onShow([site])} />
          </View>
        )}
        <View pointerEvents="box-none" style={styles.bottom}>
          <MapButton
            icon={drawing ? 'x' : 'edit-3'}
            label={drawing ? 'Stop drawing' : 'Draw round people'}
            active={drawing}
            onPress={() => setDrawing(!drawing)}
          />
        </View>
        <TalkNotice />
      </View>
      <Dock people={unplaced} onPress={one => tap([one])} onLongPress={one => hold([one])} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},

  top: {
    position: 'absolute',
    top: SPACING.xs,
    left: SPACING.xs,
    right: SPACING.xs,
    flexDirection: 'row',
  },
  // Clear of the link to Google's terms.
  bottom: {position: 'absolute', bottom: SPACING.md, right: SPACING.xs},
});
