import type {Standing} from '../protocol';
import type {Cue} from './ports';

export const channelOf = ({status, activeSiteId}: Standing): string | null =>
  status === 'on_channel' ? activeSiteId : null;

/** The first standing after launch is not news, so it has no cue. */
export function standingCue(before: Standing | null, after: Standing): Cue | null {
  if (!before || channelOf(before) === channelOf(after)) return null;
  return channelOf(after) ? 'joined' : 'lost';
}
