import {useCallback, useEffect, useMemo, useRef, useState} from 'react';

import {type Audience, EVERYONE, audienceFor} from '@jobsite/core/map';
import type {TalkState} from '@jobsite/core/radio';
import {useOnScreen} from 'src/hooks/map/useOnScreen';
import {useAppSelector} from 'src/redux';
import {selectLink, selectTalk} from 'src/redux/radioSlice';
import {selectStanding} from 'src/redux/standingSlice';
import {selectAim} from 'src/redux/targetSlice';
import {radio} from 'src/socket/radio';

import {onAttentionLost, onTalkKey} from '../helpers/talkInput';
import type {Scene} from '../types';

export interface TalkControl {
  audience: Audience;
  /** This control's call is the one under way. */
  active: boolean;
  onDown: () => void;
  onUp: () => void;
  /** For a screen reader, which cannot hold a button. */
  onToggle: () => void;
  onLost: () => void;
}

interface Talk {
  talk: TalkState;
  latch: boolean;
  /** Why the buttons are disabled, if they are. */
  obstacle: string | null;
  main: TalkControl;
  /** Null while the main button is already for everyone. */
  broadcast: TalkControl | null;
}

const isKeyed = ({phase}: TalkState): boolean => phase === 'requesting' || phase === 'talking';

export function useTalk({site, map}: Scene): Talk {
  const talk = useAppSelector(selectTalk);
  const link = useAppSelector(selectLink);
  const standing = useAppSelector(selectStanding);
  const userId = useAppSelector(state => state.session.user?.id ?? '');
  const latch = useAppSelector(state => state.settings.latchTalk);
  const onScreen = useOnScreen();

  // A call's target is fixed at its start, so the button keeps naming that one until it ends.
  const chosenAim = useAppSelector(selectAim);
  const [aim, setAim] = useState(chosenAim);
  if (!isKeyed(talk) && aim !== chosenAim) setAim(chosenAim);

  const activeSite = map.sites.find(({id}) => id === standing?.activeSiteId);
  const from = activeSite ?? site;
  const [aimed, everyone] = useMemo(
    () => [audienceFor(aim, map, userId, from), audienceFor(EVERYONE, map, userId, from)],
    [aim, map, userId, from],
  );

  let obstacle: string | null = null;
  if (link !== 'online') obstacle = 'No connection';
  else if (standing?.status !== 'on_channel') obstacle = 'You are not on the channel';
  else if (!activeSite) obstacle = 'You are on another site’s channel';

  // A call from the lock screen or a headset is not this screen's to end.
  const pressedHere = useRef(false);
  const release = useCallback(() => {
    if (pressedHere.current) radio.release();
    pressedHere.current = false;
  }, []);

  function controlFor(audience: Audience): TalkControl {
    const press = (): void => {
      if (obstacle || isKeyed(radio.state.talk)) return;
      pressedHere.current = true;
      radio.press(from.id, audience.target);
    };
    const toggle = (): void => (isKeyed(radio.state.talk) ? radio.release() : press());
    const toAll = audience.target.targetKind === 'all';
    return {
      audience,
      active: talk.phase !== 'idle' && (talk.target.targetKind === 'all') === toAll,
      onDown: latch ? toggle : press,
      onUp: () => void (latch || release()),
      onToggle: toggle,
      onLost: release,
    };
  }
  const main = controlFor(aimed);

  const keyed = useRef(main);
  useEffect(() => void (keyed.current = main));
  useEffect(() => {
    if (!onScreen) return;
    const stopKey = onTalkKey(
      () => keyed.current.onDown(),
      () => keyed.current.onUp(),
    );
    const stopWatching = onAttentionLost(release);
    return () => {
      stopKey();
      stopWatching();
      release();
    };
  }, [onScreen, release]);

  const idle = talk.phase === 'idle';
  useEffect(() => {
    if (idle && !isKeyed(radio.state.talk)) pressedHere.current = false;
  }, [idle]);

  const broadcast = aimed.target.targetKind === 'all' ? null : controlFor(everyone);
  return {talk, latch, obstacle, main, broadcast};
}
