import {t} from '@lingui/core/macro';
import {type ReactElement, type RefObject, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Circle, Place, Site} from '@jobsite/core/protocol';
import {BELIEVABLE_ACCURACY_M, type Point} from '@jobsite/core/rules';
import {AppText, Button, FieldError} from 'src/components';
import PlaceSearch, {type PlaceSearchHandle} from 'src/components/inputs/PlaceSearch';
import {MapCanvas} from 'src/components/map';
import {COLORS, RADII, SPACING} from 'src/constants';
import {useAction} from 'src/hooks/ui/useAction';
import {currentFix} from 'src/location';
import {useAppSelector} from 'src/redux';
import {selectOwnFix} from 'src/redux/locationSlice';
import {selectSites} from 'src/redux/sitesSlice';

import {formatDistance} from '../helpers/wording';

interface Props {
  pin: Point | null;
  radiusM: number;
  /** An Off Site's Main Site, drawn for bearings. */
  parent?: Site;
  search: RefObject<PlaceSearchHandle | null>;
  onMove: (point: Point) => void;
}

/** The camera stays put while the circle is between these shares of what it last framed. */
const FRAMED = {least: 0.25, most: 1};
const ROOM_TO_GROW = 1.5;

export default function FenceEditor({pin, radiusM, parent, search, onMove}: Props): ReactElement {
  // With no pin yet, the best guess is where the user is, or else their newest site.
  const nearby = useAppSelector(state => selectOwnFix(state) ?? selectSites(state)[0] ?? null);
  const around = ({lat, lng}: Point): Circle[] => [{lat, lng, radiusM: radiusM * ROOM_TO_GROW}];
  const [frame, setFrame] = useState<Circle[]>([]);
  const [framedFor, setFramedFor] = useState<string>();
  /** Why the pin may be far from the site. */
  const [doubt, setDoubt] = useState<string | null>(null);

  const share = radiusM / (frame[0]?.radiusM ?? 0);
  if (pin) {
    if (share < FRAMED.least || share > FRAMED.most) setFrame(around(pin));
  } else if (parent && framedFor !== parent.id) {
    setFramedFor(parent.id);
    setFrame([parent]);
  } else if (nearby && frame.length === 0) setFrame(around(nearby));

  const circles = useMemo(
    () => [
      ...(parent ? [{...parent, dashed: true}] : []),
      ...(pin ? [{id: 'fence', ...pin, radiusM}] : []),
    ],
    [parent, pin, radiusM],
  );

  function onPick(place: Place): void {
    const {label} = place;
    onMove(place);
    setFrame(around(place));
    setDoubt(
      place.rough ? t`This is only the centre of ${label}. Tap the map where the site is.` : null,
    );
  }

  function onPress(point: Point): void {
    search.current?.clear();
    onMove(point);
    setDoubt(null);
  }

  const locate = useAction(async () => {
    const fix = await currentFix();
    onPress(fix);
    setFrame(around(fix));
    if (fix.accuracyM <= BELIEVABLE_ACCURACY_M) return;
    const accuracy = formatDistance(fix.accuracyM);
    setDoubt(t`Your location may be off by ${accuracy}. Tap the map where the site is.`);
  });

  return (
    <View style={styles.editor}>
      <PlaceSearch ref={search} near={pin ?? parent ?? nearby} onPick={onPick} />
      {doubt && (
        <AppText role="status" variant="label" color={COLORS.amber}>
          {doubt}
        </AppText>
      )}
      <View style={styles.map}>
        <MapCanvas
          label={t`Map. Tap to place the pin.`}
          circles={circles}
          dropped={pin}
          frame={frame}
          onPress={onPress}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.below}>
        <AppText testID="pin-place" variant="quiet" style={styles.place}>
          {pin ? `${pin.lat.toFixed(5)}, ${pin.lng.toFixed(5)}` : t`Or tap the map`}
        </AppText>
        <Button
          compact
          kind="secondary"
          icon="navigation"
          title={t`Use my location`}
          busy={locate.busy}
          onPress={locate.run}
        />
      </View>
      <FieldError message={locate.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  editor: {gap: SPACING.sm},
  map: {
    height: 220,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: COLORS.hairline,
    overflow: 'hidden',
  },
  below: {flexDirection: 'row', alignItems: 'center', gap: SPACING.sm},
  place: {flex: 1},
});
