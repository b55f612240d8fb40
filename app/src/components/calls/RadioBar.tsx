import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Named} from '@jobsite/core/map';
import {selectOnJob} from 'src/calls/selectOnJob';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {destinationChanged, selectWorkedSiteId} from 'src/redux/phoneSlice';

import AnswerLine from './AnswerLine';
import MicrophoneSheet from './MicrophoneSheet';
import MissedCallBanner from './MissedCallBanner';
import TalkNotices from './TalkNotices';

function OnSite({siteId}: {siteId: string}): ReactElement | null {
  const dispatch = useAppDispatch();
  if (!useIsFocused()) return null;

  const openMap = (): void => void dispatch(destinationChanged({screen: 'SiteMap', siteId}));
  const call = (people: Named[]): void => selectOnJob(siteId, people);
  return (
    <View pointerEvents="box-none">
      <TalkNotices onCallAgain={call} />
      <MissedCallBanner onReply={call} onOpen={openMap} />
      <AnswerLine onPress={openMap} />
      <MicrophoneSheet />
    </View>
  );
}

/** The radio on every screen but the map: who is talking or was missed, and a way to answer. */
export default function RadioBar(): ReactElement | null {
  const siteId = useAppSelector(selectWorkedSiteId);
  return siteId ? <OnSite siteId={siteId} /> : null;
}
