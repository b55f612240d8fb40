import type {ReactElement} from 'react';

import {useConversation} from 'src/hooks/calls/useConversation';

import ReplyButton from './ReplyButton';
import TalkerLine from './TalkerLine';

/** The talker line with a talk button of its own, for wherever the map's is out of reach. */
export default function AnswerLine({onPress}: {onPress?: () => void}): ReactElement | null {
  const conversation = useConversation();
  if (!conversation) return null;
  return (
    <TalkerLine conversation={conversation} onPress={onPress}>
      {conversation.caller && <ReplyButton speaker={conversation.caller.speaker} />}
    </TalkerLine>
  );
}
