import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import type {Named} from '@jobsite/core/map';
import {selectOnJob} from 'src/calls/selectOnJob';
import {useConversation} from 'src/hooks/calls/useConversation';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {destinationChanged, selectWorking} from 'src/redux/phoneSlice';
import {selectStanding} from 'src/redux/standingSlice';

import MicrophoneSheet from './MicrophoneSheet';
import MissedCallBanner from './MissedCallBanner';
import ReplyButton from './ReplyButton';
import TalkNotices from './TalkNotices';
import TalkerLine from './TalkerLine';

function OnSite({siteId}: {siteId: string}): ReactElement | null {
  const dispatch = useAppDispatch();
  const conversation = useConversation();
  if (!useIsFocused()) return null;

  const openMap = (): void => void dispatch(destinationChanged({screen: 'SiteMap', siteId}));
  const call = (people: Named[]): void => selectOnJob(siteId, people);
  return (
    <View>
      <TalkNotices onCallAgain={call} />
      <MissedCallBanner onReply={call} onOpen={openMap} />
      {conversation && (
        <TalkerLine conversation={conversation} onPress={openMap}>
          {conversation.caller && <ReplyButton speaker={conversation.caller.speaker} />}
        </TalkerLine>
      )}
      <MicrophoneSheet />
    </View>
  );
}

/** The radio on every screen but the map: who is talking or was missed, and a way to answer. */
export default function RadioBar(): ReactElement | null {
  const siteId = useAppSelector(
    state => selectWorking(state) && selectStanding(state)?.activeSiteId,
  );
  return siteId ? <OnSite siteId={siteId} /> : null;
}
