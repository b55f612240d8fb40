import type {ReactElement} from 'react';

import type {MapSheet, OpenSheet, Scene, ShowOnMap} from '../../types';
import ActionsSheet from './ActionsSheet';
import CallsSheet from './CallsSheet';
import CrewSheet from './CrewSheet';
import MenuSheet from './MenuSheet';
import PlacesSheet from './PlacesSheet';

interface Props extends Scene {
  sheet: MapSheet;
  onOpen: OpenSheet;
  onShow: ShowOnMap;
}

export default function MapSheets({sheet, site, map, onOpen, onShow}: Props): ReactElement {
  const onClose = (): void => onOpen(null);
  switch (sheet.kind) {
    case 'menu':
      return <MenuSheet site={site} map={map} onOpen={onOpen} />;
    case 'places':
      return <PlacesSheet site={site} map={map} onShow={onShow} onClose={onClose} />;
    case 'calls':
      return <CallsSheet onClose={onClose} />;
    case 'actions':
      return <ActionsSheet site={site} userIds={sheet.userIds} onClose={onClose} />;
    case 'crew':
      return <CrewSheet site={site} onOpen={onOpen} onShow={onShow} />;
    case 'cluster':
      return <CrewSheet site={site} userIds={sheet.userIds} onOpen={onOpen} onShow={onShow} />;
  }
}
