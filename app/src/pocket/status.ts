import {plural, t} from '@lingui/core/macro';

import type {Standing} from '@jobsite/core/protocol';
import {nameOrUnknown} from 'src/calls/wording/incoming';
import type {RootState} from 'src/redux';
import {selectIsOnline, selectTalk, selectTalker} from 'src/redux/radioSlice';
import {selectStanding} from 'src/redux/standingSlice';
import {selectActiveAim} from 'src/redux/targetSlice';

function statusLine(standing: Standing | null): string {
  switch (standing?.status) {
    case undefined:
    case 'outside':
      return t`Walk into a site to join`;
    case 'must_pick':
      return t`Choose your site`;
    case 'blocked':
      return t`You blocked this site`;
    case 'pending':
      return t`Waiting for approval`;
    case 'rejected':
      return t`Not admitted today`;
    case 'paused':
      return t`The site is paused`;
    case 'off_shift':
      return t`Off shift`;
    case 'needs_fix':
      return t`Finding your location`;
    case 'out_of_tokens':
      return t`The site is out of tokens`;
    case 'on_channel':
      return standing.muted ? t`Muted: you hear no calls` : t`On the channel`;
  }
}

export function selectChannelName(state: RootState): string {
  const standing = selectStanding(state);
  return standing?.sites.find(({siteId}) => siteId === standing.activeSiteId)?.name ?? t`On shift`;
}

/** Where the user stands. With no link that is not known. */
export function selectStatusLine(state: RootState): string {
  return selectIsOnline(state) ? statusLine(selectStanding(state)) : t`Reconnecting`;
}

/** The one line that a locked phone shows. */
export function selectLockScreenLine(state: RootState): string {
  if (selectIsOnline(state)) {
    if (selectTalk(state).phase === 'talking') return t`You are talking`;
    const name = selectTalker(state)?.speaker.name;
    if (name !== undefined) return t`${name} is talking`;
  }
  return selectStatusLine(state);
}

/** A button with no map beside it has to say who will hear. */
export function selectTalkLabel(state: RootState): string {
  const {selection, chosen} = selectActiveAim(state);
  const names = Object.values(selection).map(nameOrUnknown);
  const count = names.length;
  if (count > 1) return plural(count, {one: 'Talk to # person', other: 'Talk to # people'});
  const name = names[0] ?? chosen?.name;
  return name === undefined ? t`Talk to everyone` : t`Talk to ${name}`;
}
