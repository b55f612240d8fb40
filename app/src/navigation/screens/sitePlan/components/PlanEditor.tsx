import {t} from '@lingui/core/macro';
import {type ReactElement, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {v4 as uuid} from 'uuid';

import {MAX_ZOOM, MIN_ZOOM, type Viewport, circleAround, clamp, markerAt} from '@jobsite/core/map';
import type {Spot} from '@jobsite/core/protocol';
import type {Point} from '@jobsite/core/rules';
import {api} from 'src/apis';
import {Button, showToast} from 'src/components';
import RadioBar from 'src/components/calls/RadioBar';
import {type Frame, MapButton, MapCanvas, MapHint} from 'src/components/map';
import {SIZES, SPACING} from 'src/constants';
import {useSheetHost} from 'src/contexts/SheetHost';
import {useAction} from 'src/hooks/ui/useAction';
import {useDiscardGuard} from 'src/hooks/ui/useDiscardGuard';
import {currentFix} from 'src/location';
import {usePlanOverlay} from 'src/plans';

import {useLandmarks} from '../../siteMap/hooks/useLandmarks';
import type {Scene} from '../../siteMap/types';
import {usePlanDraft} from '../usePlanDraft';
import PlacingPanel from './PlacingPanel';
import PlanGlass from './PlanGlass';
import PlanPanel from './PlanPanel';
import SpotSheet from './SpotSheet';

export default function PlanEditor({site, map}: Scene): ReactElement {
  const {present, dismiss} = useSheetHost();
  const {plan, spots} = map.layout;
  const [frame, setFrame] = useState<{to: Frame}>({to: [plan ? circleAround(plan) : site]});
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const {fences, landmarks} = useLandmarks({site, map}, viewport);
  const saved = usePlanOverlay(map);
  const drafting = usePlanDraft({site, map});
  const {draft} = drafting;
  const guard = useDiscardGuard(draft !== null);
  const [locked, setLocked] = useState(false);
  const [moving, setMoving] = useState<Spot | null>(null);

  function edit(spot: Spot): void {
    const onMove = (): void => {
      dismiss();
      setMoving(spot);
    };
    present(<SpotSheet siteId={site.id} spot={spot} onMove={onMove} />);
  }
  const nameSpotAt = ({lat, lng}: Point): void => edit({id: uuid(), name: '', lat, lng});
  const nameHere = useAction(async () => nameSpotAt(await currentFix()), showToast);
  const moveTo = useAction(async (spot: Spot, {lat, lng}: Point) => {
    setMoving(null);
    await api('setSpot', {id: site.id, body: {...spot, lat, lng}});
  }, showToast);

  function tap(point: Point): void {
    const tapped = viewport && markerAt(spots, point, viewport);
    if (moving) void moveTo.run(moving, point);
    else if (tapped) edit(tapped);
    else nameSpotAt(point);
  }
  function zoomBy(levels: number): void {
    if (!viewport) return;
    const zoom = clamp(viewport.zoom + levels, MIN_ZOOM, MAX_ZOOM);
    setFrame({to: () => ({centre: viewport.centre, zoom})});
  }
  function hint(): string {
    if (draft)
      return locked
        ? t`The plan is locked. Drag to move the map.`
        : t`Drag the plan. Two fingers scale and turn it.`;
    const spotName = moving?.name;
    return spotName ? t`Tap where ${spotName} is` : t`Tap the map to name a spot`;
  }

  const siteName = site.name;
  return (
    <>
      <MapCanvas
        label={t`Map of ${siteName}`}
        style={styles.map}
        circles={fences}
        frame={frame.to}
        plan={draft ?? saved}
        pins={landmarks}
        onPress={draft ? undefined : tap}
        onViewportChange={setViewport}
        buttons={
          <>
            <MapButton icon="zoom-out" label={t`Zoom out`} onPress={() => zoomBy(-1)} />
            <MapButton icon="zoom-in" label={t`Zoom in`} onPress={() => zoomBy(1)} />
            {draft && (
              <MapButton
                icon={locked ? 'lock' : 'unlock'}
                label={locked ? t`Unlock the plan` : t`Lock the plan, to move the map`}
                active={locked}
                onPress={() => setLocked(!locked)}
              />
            )}
          </>
        }>
        {draft && viewport && !locked && (
          <PlanGlass placement={draft.placement} viewport={viewport} onChange={drafting.place} />
        )}
        <MapHint text={hint()} />
        {/* Over the map, so that a call does not move the plan under a finger. */}
        <View pointerEvents="box-none" style={styles.radio}>
          <RadioBar />
        </View>
      </MapCanvas>
      <View style={styles.panel}>
        {draft ? (
          <PlacingPanel {...drafting} draft={draft} />
        ) : (
          <>
            <ScrollView
              horizontal
              showsHorizontalScrollIndicator={false}
              contentContainerStyle={styles.spots}>
              <Button
                compact
                kind="secondary"
                icon="navigation"
                title={t`Name where I stand`}
                busy={nameHere.busy}
                onPress={nameHere.run}
              />
              {spots.map(spot => (
                <Button
                  key={spot.id}
                  compact
                  kind="secondary"
                  icon="map-pin"
                  title={spot.name}
                  onPress={() => edit(spot)}
                />
              ))}
            </ScrollView>
            <PlanPanel
              {...drafting}
              siteId={site.id}
              hasPlan={plan !== null}
              onAdjust={plan && saved && (() => drafting.adjust(plan.id, saved))}
            />
          </>
        )}
      </View>
      {guard.question}
    </>
  );
}

const styles = StyleSheet.create({
  map: {flex: 1},
  radio: {position: 'absolute', bottom: 0, left: 0, right: 0},
  panel: {
    width: '100%',
    maxWidth: SIZES.column,
    alignSelf: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
  spots: {gap: SPACING.sm},
});
