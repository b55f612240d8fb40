import {t} from '@lingui/core/macro';
import {useEffect, useLayoutEffect, useMemo, useRef} from 'react';

import {type Audience, EVERYONE, audienceFor} from '@jobsite/core/map';
import {isKeyed} from '@jobsite/core/radio';
import type {TalkLook} from 'src/components/calls/talkLook';
import {onTalkKey} from 'src/hooks/calls/talkInput';
import {useFixedWhileKeyed} from 'src/hooks/calls/useFixedWhileKeyed';
import {type TalkControl, useTalkButtons} from 'src/hooks/calls/useTalkButtons';
import {useOnScreen} from 'src/hooks/map/useOnScreen';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {selectStanding} from 'src/redux/standingSlice';
import {jobOpened, selectAim, selectReply} from 'src/redux/targetSlice';

import {useScene} from '../contexts';

export interface MapTalkButton extends TalkLook {
  audience: Audience;
  control: TalkControl;
}

interface MapTalkButtons {
  main: MapTalkButton;
  /** Null while the main button is already for everyone. */
  broadcast: MapTalkButton | null;
}

/** The map's two talk buttons, and who would hear each. */
export function useTalk(): MapTalkButtons {
  const dispatch = useAppDispatch();
  const {site, map} = useScene();
  const {controlFor, ...buttons} = useTalkButtons();
  const activeSiteId = useAppSelector(state => selectStanding(state)?.activeSiteId);
  const userId = useAppSelector(state => state.session.user?.id ?? '');
  const replyId = useAppSelector(state => selectReply(state)?.userId);
  const aim = useFixedWhileKeyed(useAppSelector(selectAim));
  const onScreen = useOnScreen();

  useLayoutEffect(() => {
    if (onScreen) dispatch(jobOpened(map.mapId));
  }, [dispatch, onScreen, map.mapId]);

  const activeSite = map.sites.find(({id}) => id === activeSiteId);
  const from = activeSite ?? site;
  const aimed = useMemo(() => audienceFor(aim, map, userId, from), [aim, map, userId, from]);
  const everyone = useMemo(() => audienceFor(EVERYONE, map, userId, from), [map, userId, from]);

  const {talk} = buttons;
  const isElsewhere = !activeSite && !isKeyed(talk);
  const buttonFor = (audience: Audience): MapTalkButton => ({
    ...buttons,
    audience,
    control: controlFor(activeSite ? audience.target : null),
    obstacle: buttons.obstacle ?? (isElsewhere ? t`You are on another site’s channel` : null),
    isReply: audience === aimed && replyId !== undefined && replyId in aim.selection,
    active:
      talk.phase !== 'idle' &&
      (talk.target.targetKind === 'all') === (audience.target.targetKind === 'all'),
  });
  const main = buttonFor(aimed);

  const spaceBar = useRef(main.control);
  useEffect(() => void (spaceBar.current = main.control));
  useEffect(() => {
    if (!onScreen) return;
    return onTalkKey(
      () => spaceBar.current.onDown(),
      () => spaceBar.current.onUp(),
    );
  }, [onScreen]);

  return {main, broadcast: aimed.target.targetKind === 'all' ? null : buttonFor(everyone)};
}
