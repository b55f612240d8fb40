import type {Standing} from '../protocol';
import type {Cue} from './ports';

export const channelOf = ({status, activeSiteId}: Standing): string | null =>
  status === 'on_channel' ? activeSiteId : null;

/** The first standing after launch is not news, so it has no cue. */
export function standingCue(before: Standing | null, after: Standing): Cue | null {
  if (!before) return null;
  if (channelOf(before) !== channelOf(after)) return channelOf(after) ? 'joined' : 'lost';
  if (!after.onShift) return null;
  if (before.activeSiteId && !after.activeSiteId) return 'lost';
  return after.exitPending && !before.exitPending ? 'leaving' : null;
}
