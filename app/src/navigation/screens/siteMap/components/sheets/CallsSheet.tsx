import type {ReactElement} from 'react';

import {IconButton, Sheet} from 'src/components';
import {SIZES} from 'src/constants';
import {clockTime} from 'src/helpers/time';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {selectRecent} from 'src/redux/radioSlice';
import {selectionReplaced} from 'src/redux/targetSlice';
import {radio} from 'src/socket/radio';

import {ADDRESSEES} from '../../helpers/wording';
import MenuRow from './MenuRow';

export default function CallsSheet({onClose}: {onClose: () => void}): ReactElement {
  const dispatch = useAppDispatch();
  const calls = useAppSelector(selectRecent);
  return (
    <Sheet flush title="Recent calls" subtitle="Kept only until the app closes" onClose={onClose}>
      {calls.map(({transmissionId, speaker, targetKind, startedAt: at}) => (
        <MenuRow
          key={transmissionId}
          icon="play"
          title={speaker.name}
          aria-label={`Play ${speaker.name} again`}
          subtitle={`${ADDRESSEES[targetKind]} · ${clockTime(new Date(at).toISOString())}`}
          onPress={() => {
            radio.sayAgain(transmissionId);
            onClose();
          }}
          accessory={
            <IconButton
              icon="corner-up-left"
              label={`Reply to ${speaker.name}`}
              size={SIZES.glove}
              onPress={() => {
                dispatch(selectionReplaced([{userId: speaker.id, displayName: speaker.name}]));
                onClose();
              }}
            />
          }
        />
      ))}
    </Sheet>
  );
}
