import type {StandingStatus} from '@jobsite/core/protocol';
import type {RootState} from 'src/redux';
import {selectIsOnline, selectTalk, selectTalker} from 'src/redux/radioSlice';
import {selectStanding} from 'src/redux/standingSlice';

const STATUS_LINES: Record<StandingStatus, string> = {
  outside: 'Walk into a site to join',
  must_pick: 'Choose your site',
  blocked: 'You blocked this site',
  pending: 'Waiting for approval',
  rejected: 'Not admitted today',
  paused: 'The site is paused',
  off_shift: 'Off shift',
  needs_fix: 'Finding your location',
  out_of_tokens: 'The site is out of tokens',
  on_channel: 'On the channel',
};

export function selectChannelName(state: RootState): string {
  const standing = selectStanding(state);
  return standing?.sites.find(({siteId}) => siteId === standing.activeSiteId)?.name ?? 'On shift';
}

/** The one line that a locked phone shows. */
export function selectLockScreenLine(state: RootState): string {
  const talk = selectTalk(state);
  const talker = selectTalker(state);
  if (talk.phase === 'talking') return 'You are talking';
  if (talker) return `${talker.speaker.name} is talking`;
  if (!selectIsOnline(state)) return 'Reconnecting';
  return STATUS_LINES[selectStanding(state)?.status ?? 'outside'];
}
