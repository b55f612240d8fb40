import {i18n} from '@lingui/core';
import {plural, t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import {Sheet} from 'src/components';
import {useSheetHost} from 'src/contexts/SheetHost';

import {useScene, useShowOnMap} from '../../contexts';
import {fencesOf} from '../../helpers/sites';
import MenuRow from './MenuRow';

const AROUND_SPOT_M = 40;

export default function PlacesSheet(): ReactElement {
  const scene = useScene();
  const show = useShowOnMap();
  const {dismiss} = useSheetHost();
  const sites = fencesOf(scene);
  const spots = [...scene.map.layout.spots].sort((a, b) =>
    a.name.localeCompare(b.name, i18n.locale, {numeric: true}),
  );
  return (
    <Sheet flush title={t`Go to`} onClose={dismiss}>
      {sites.map(({onShiftCount, ...site}) => (
        <MenuRow
          key={site.id}
          icon={site.type === 'off' ? 'flag' : 'circle'}
          title={site.name}
          subtitle={plural(onShiftCount, {one: '# on shift', other: '# on shift'})}
          onPress={() => show({circles: [site]})}
        />
      ))}
      {sites.length > 1 && (
        <MenuRow icon="maximize" title={t`The whole job`} onPress={() => show({circles: sites})} />
      )}
      {spots.map(spot => (
        <MenuRow
          key={spot.id}
          icon="map-pin"
          title={spot.name}
          onPress={() => show({circles: [{...spot, radiusM: AROUND_SPOT_M}]})}
        />
      ))}
    </Sheet>
  );
}
