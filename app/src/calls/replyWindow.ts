import {MINUTE_MS, SECOND_MS} from '@jobsite/core/protocol';
import {type Caller, isKeyed} from '@jobsite/core/radio';
import {audio} from 'src/audio';
import {clock} from 'src/platform/clock';
import {type RootState, store} from 'src/redux';
import {follow} from 'src/redux/follow';
import {selectAppOpen} from 'src/redux/phoneSlice';
import {selectLastCaller, selectTalk, selectTalker} from 'src/redux/radioSlice';
import {
  replyEnded,
  replyOpened,
  replyTimed,
  selectMapIdOf,
  selectReply,
} from 'src/redux/targetSlice';
import {radio} from 'src/socket/radio';

const REPLY_MS = 15 * SECOND_MS;
/** A locked phone shows no countdown, and has to come out of a pocket first. */
const LOCKED_REPLY_MS = MINUTE_MS;

/** How long the reply has to run, or null while the exchange goes on. */
function selectReplyMs(state: RootState): number | null {
  const reply = selectReply(state);
  const userIsTalking = selectTalk(state).phase !== 'idle' || state.radio.speechHeld;
  if (!reply || userIsTalking || selectTalker(state)?.speaker.id === reply.userId) return null;
  return selectAppOpen(state) ? REPLY_MS : LOCKED_REPLY_MS;
}

function openReply({speaker, siteId}: Caller): void {
  const mapId = selectMapIdOf(store.getState(), siteId);
  store.dispatch(replyOpened({userId: speaker.id, displayName: speaker.name, mapId}));
}

/** After a call to this user alone, every talk button answers the caller, and not everyone. */
export function followPrivateCalls(): void {
  let answeredFrom: number | undefined;
  follow(
    state => (isKeyed(selectTalk(state)) ? null : selectLastCaller(state)),
    caller => {
      if (caller?.targetKind !== 'user' || caller.playedFrom === answeredFrom) return;
      answeredFrom = caller.playedFrom;
      openReply(caller);
    },
  );
  follow(selectReplyMs, replyMs => {
    store.dispatch(replyTimed(replyMs && radio.serverNow() + replyMs));
    if (!replyMs) return;
    return clock.after(replyMs, () => {
      store.dispatch(replyEnded());
      audio.cue('reply_ended');
    });
  });
}
