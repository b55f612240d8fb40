import {t} from '@lingui/core/macro';
import {type ReactElement, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {type Person, type XY, markersWithin} from '@jobsite/core/map';
import {showToast} from 'src/components';
import {MapButton, MapCanvas, coveredParts} from 'src/components/map';
import {SIZES, SPACING} from 'src/constants';
import {useSheetHost} from 'src/contexts/SheetHost';
import {usePlanOverlay} from 'src/plans';
import {useAppDispatch} from 'src/redux';
import {peopleAdded, peopleToggled} from 'src/redux/targetSlice';

import {useScene} from '../contexts';
import {useCamera} from '../hooks/useCamera';
import {useHold} from '../hooks/useHold';
import {useLandmarks} from '../hooks/useLandmarks';
import {usePins} from '../hooks/usePins';
import Dock from './Dock';
import EdgePins from './EdgePins';
import Lasso from './Lasso';
import SayAgainButton from './SayAgainButton';
import TalkNotice from './TalkNotice';
import ActionsSheet from './sheets/ActionsSheet';
import CrewSheet from './sheets/CrewSheet';
import PlacesSheet from './sheets/PlacesSheet';

const idsOf = (people: Person[]): string[] => people.map(({userId}) => userId);

/** The map as the contact list. */
export default function CrewMap(): ReactElement {
  const dispatch = useAppDispatch();
  const {site, map} = useScene();
  const {present} = useSheetHost();
  const [drawing, setDrawing] = useState(false);
  const {held, hold} = useHold();
  const {frame, viewport, onViewportChange, showCrewOf} = useCamera(held || drawing);
  const {fences, landmarks} = useLandmarks({site, map}, viewport);
  const plan = usePlanOverlay(map);

  const hasPlaces = fences.length + map.layout.spots.length > 1;
  const [cornerWidth, setCornerWidth] = useState(0);
  const covered = useMemo(() => {
    const furniture = viewport ? coveredParts(hasPlaces ? 3 : 2, viewport) : [];
    return cornerWidth > 0
      ? [...furniture, {x: 0, y: 0, width: cornerWidth, height: SIZES.glove}]
      : furniture;
  }, [hasPlaces, viewport, cornerWidth]);
  const setting = {covered, held, landmarks, sites: fences};
  const {pins, edgePins, subjects, unplaced} = usePins(viewport, setting);

  const peopleAt = (key: string): Person[] => subjects.get(key)?.people ?? [];
  const tap = (people: Person[]): void => {
    if (people.length > 1) present(<CrewSheet userIds={idsOf(people)} />);
    else dispatch(peopleToggled(people));
  };
  const longPress = (people: Person[]): void => {
    if (people.length === 1 && site.role === 'foreman') {
      present(<ActionsSheet userIds={idsOf(people)} />);
    } else dispatch(peopleToggled(people));
  };
  const enclose = (loop: XY[]): void => {
    const people = viewport
      ? markersWithin(pins, loop, viewport).flatMap(pin => peopleAt(pin.key))
      : [];
    if (people.length === 0) return showToast(t`Nobody is inside that loop`);
    dispatch(peopleAdded(people));
    setDrawing(false);
  };

  const siteName = site.name;
  return (
    <>
      <View style={styles.fill} onTouchStart={hold} onTouchMove={hold} onPointerMove={hold}>
        <MapCanvas
          label={t`Map of ${siteName}`}
          style={styles.fill}
          circles={fences}
          frame={frame}
          plan={plan}
          pins={[...landmarks, ...pins]}
          onPinPress={key => tap(peopleAt(key))}
          onPinLongPress={key => longPress(peopleAt(key))}
          onViewportChange={onViewportChange}
          buttons={
            <>
              {hasPlaces && (
                <MapButton
                  icon="map-pin"
                  label={t`Go to a place`}
                  onPress={() => present(<PlacesSheet />)}
                />
              )}
              <MapButton
                icon="maximize"
                label={t`Show the crew`}
                onPress={() => showCrewOf(site.id)}
              />
              {(subjects.size > 0 || drawing) && (
                <MapButton
                  icon={drawing ? 'x' : 'edit-3'}
                  label={drawing ? t`Stop drawing` : t`Draw round people`}
                  active={drawing}
                  onPress={() => setDrawing(!drawing)}
                />
              )}
            </>
          }>
          <EdgePins
            pins={edgePins}
            onPress={key => (subjects.get(key)?.site ? showCrewOf(key) : tap(peopleAt(key)))}
            onLongPress={key => longPress(peopleAt(key))}
          />
          {drawing && <Lasso onDrawn={enclose} />}
          <View
            style={[styles.corner, {maxWidth: covered[0]?.x}]}
            onLayout={({nativeEvent}) => setCornerWidth(nativeEvent.layout.width)}>
            <SayAgainButton />
          </View>
        </MapCanvas>
        <TalkNotice />
      </View>
      <Dock people={unplaced} onPress={one => tap([one])} onLongPress={one => longPress([one])} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  corner: {position: 'absolute', top: 2, left: SPACING.xs, flexDirection: 'row'},
});
