import {useMemo} from 'react';

import type {Circle} from '@jobsite/core/protocol';
import {useSheetHost} from 'src/contexts/SheetHost';

import ActionsSheet from '../components/sheets/ActionsSheet';
import CallsSheet from '../components/sheets/CallsSheet';
import CrewSheet from '../components/sheets/CrewSheet';
import PlacesSheet from '../components/sheets/PlacesSheet';
import {useMapFocus, useScene, useShowOnMap} from '../contexts';
import type {OpenSheet, ShowOnMap} from '../types';

/** The screen's contexts, as the props that `CrewMap` takes. */
export function useMapScreen(): {frame: Circle[]; onOpen: OpenSheet; onShow: ShowOnMap} {
  const scene = useScene();
  const {present, dismiss} = useSheetHost();
  const showOnMap = useShowOnMap();
  const focus = useMapFocus();
  const {lat, lng, radiusM} = scene.site;
  const frame = useMemo(
    () => (focus && 'circles' in focus ? focus.circles : [{lat, lng, radiusM}]),
    [focus, lat, lng, radiusM],
  );
  const onShow: ShowOnMap = circles => showOnMap({circles});
  const props = {...scene, onShow, onClose: dismiss};
  const onOpen: OpenSheet = sheet => {
    if (!sheet) dismiss();
    else if (sheet.kind === 'actions') present(<ActionsSheet userIds={sheet.userIds} />);
    else if (sheet.kind === 'cluster') present(<CrewSheet userIds={sheet.userIds} />);
    else if (sheet.kind === 'calls') present(<CallsSheet {...props} />);
    else present(<PlacesSheet {...props} />);
  };
  return {frame, onOpen, onShow};
}
