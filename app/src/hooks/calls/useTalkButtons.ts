import {t} from '@lingui/core/macro';
import {useCallback, useEffect, useRef} from 'react';

import type {Target} from '@jobsite/core/protocol';
import {type TalkState, isKeyed} from '@jobsite/core/radio';
import {useOnScreen} from 'src/hooks/map/useOnScreen';
import {useAppSelector} from 'src/redux';
import {selectIsOnline, selectTalk} from 'src/redux/radioSlice';
import {selectStanding} from 'src/redux/standingSlice';
import {radio} from 'src/socket/radio';

import {onAttentionLost} from './talkInput';

export interface TalkControl {
  onDown: () => void;
  onUp: () => void;
  /** For a screen reader, which cannot hold a button. */
  onToggle: () => void;
  onLost: () => void;
}

export interface TalkButtons {
  talk: TalkState;
  speechHeld: boolean;
  /** A tap starts talking, and another stops it. */
  latch: boolean;
  /** Why no press can be made, if none can. One that is under way can always be ended. */
  obstacle: string | null;
  /** A null target makes no press. */
  controlFor(target: Target | null): TalkControl;
}

/** What a screen's talk buttons do. Leaving the screen, in any way, lets go of them. */
export function useTalkButtons(): TalkButtons {
  const talk = useAppSelector(selectTalk);
  const keyed = isKeyed(talk);
  const speechHeld = useAppSelector(state => state.radio.speechHeld);
  const online = useAppSelector(selectIsOnline);
  const standing = useAppSelector(selectStanding);
  const latch = useAppSelector(state => state.settings.latchTalk);
  const onScreen = useOnScreen();
  const siteId = standing?.status === 'on_channel' ? standing.activeSiteId : null;

  let obstacle: string | null = null;
  if (!keyed && !online) obstacle = t`No connection`;
  else if (!keyed && !siteId) obstacle = t`You are not on the channel`;

  // A press from the lock screen or a headset is not this screen's to end.
  const pressedHere = useRef(false);
  const release = useCallback(() => {
    if (pressedHere.current) radio.release();
    pressedHere.current = false;
  }, []);

  useEffect(() => {
    if (!onScreen) return;
    const stopWatching = onAttentionLost(release);
    return () => {
      stopWatching();
      release();
    };
  }, [onScreen, release]);

  useEffect(() => {
    if (!isKeyed(radio.state.talk)) pressedHere.current = false;
  }, [keyed]);

  function controlFor(target: Target | null): TalkControl {
    const press = (): void => {
      if (obstacle || !siteId || !target || isKeyed(radio.state.talk)) return;
      radio.press(siteId, target);
      pressedHere.current = isKeyed(radio.state.talk);
    };
    const toggle = (): void => (isKeyed(radio.state.talk) ? radio.release() : press());
    return {
      onDown: latch ? toggle : press,
      onUp: () => void (latch || release()),
      onToggle: toggle,
      onLost: release,
    };
  }
  return {talk, speechHeld, latch, obstacle, controlFor};
}
