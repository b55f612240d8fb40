import type {ReactElement} from 'react';

import {useScene} from '../contexts';
import {useMapScreen} from '../hooks/useMapScreen';
import CrewMap from './CrewMap';
import StatusStrip from './StatusStrip';
import TalkBar from './TalkBar';
import TargetRow from './TargetRow';

export default function MapBody({error}: {error: string | null}): ReactElement {
  const scene = useScene();
  const controls = useMapScreen();
  return (
    <>
      <StatusStrip {...scene} error={error} />
      <CrewMap {...scene} {...controls} />
      <TargetRow />
      <TalkBar {...scene} />
    </>
  );
}
