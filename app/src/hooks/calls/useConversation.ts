import {MINUTE_MS, SECOND_MS} from '@jobsite/core/protocol';
import type {Talker, TransmissionInfo} from '@jobsite/core/radio';
import {useAppSelector} from 'src/redux';
import {selectLastCaller, selectTalker} from 'src/redux/radioSlice';
import {selectStanding} from 'src/redux/standingSlice';
import {selectReply} from 'src/redux/targetSlice';

import {useFixedWhileKeyed} from './useFixedWhileKeyed';
import {useServerNow} from './useServerNow';

/** An answer comes after the question, so the way to reply outlasts it. */
const LINGER_MS = 15 * SECOND_MS;

export interface Conversation {
  /** Who is talking, or else who has just called. */
  shown: TransmissionInfo;
  /** Null once they have finished. */
  source: Talker['source'] | null;
  /** Whom Reply is for: never someone who is only talking to others. */
  caller: TransmissionInfo | null;
}

export function useConversation(): Conversation | null {
  const talker = useAppSelector(selectTalker);
  const lastCaller = useAppSelector(state =>
    selectStanding(state)?.status === 'on_channel' ? selectLastCaller(state) : null,
  );
  const isReplying = useAppSelector(state => selectReply(state) !== null);
  // Nobody can answer while the floor is held, so the way to do it waits.
  const lingerMs = talker ? MINUTE_MS : LINGER_MS;
  const endedAt = lastCaller?.playedUntil;
  const now = useServerNow(SECOND_MS, endedAt ? endedAt + lingerMs : 0);
  const isFresh = isReplying || !endedAt || now < endedAt + lingerMs;
  const heard = talker?.source === 'others' ? null : talker;
  const isPrivate = heard?.targetKind === 'user';
  const caller = useFixedWhileKeyed((isFresh && !isPrivate && lastCaller) || heard);
  const shown = talker ?? caller;
  return shown && {shown, source: talker?.source ?? null, caller};
}
