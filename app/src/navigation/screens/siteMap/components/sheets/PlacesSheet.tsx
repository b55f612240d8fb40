import type {ReactElement} from 'react';

import {Sheet} from 'src/components';

import {fencesOf} from '../../helpers/sites';
import type {Scene, ShowOnMap} from '../../types';
import MenuRow from './MenuRow';

interface Props extends Scene {
  onShow: ShowOnMap;
  onClose: () => void;
}

export default function PlacesSheet({site, map, onShow, onClose}: Props): ReactElement {
  const sites = fencesOf({site, map});
  return (
    <Sheet flush title="Go to" onClose={onClose}>
      {sites.map(each => (
        <MenuRow
          key={each.id}
          icon={each.type === 'off' ? 'flag' : 'map-pin'}
          title={each.name}
          subtitle={`${each.onShiftCount.toLocaleString()} on shift`}
          onPress={() => onShow([each])}
        />
      ))}
      <MenuRow icon="maximize" title="All of them" onPress={() => onShow(sites)} />
    </Sheet>
  );
}
