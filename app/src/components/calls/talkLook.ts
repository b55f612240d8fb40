import {t} from '@lingui/core/macro';

import type {TalkState} from '@jobsite/core/radio';
import {COLORS} from 'src/constants';

export interface TalkLook {
  talk: TalkState;
  /** This button's transmission is the one under way. */
  active: boolean;
  /** What is said waits for the link, so it is not on the air. */
  speechHeld: boolean;
  latch: boolean;
  obstacle: string | null;
  isReply: boolean;
}

interface Colours {
  ground: string;
  ink: string;
}

export function promptOf(look: TalkLook): string {
  const {talk, active, speechHeld, latch, obstacle, isReply} = look;
  if (obstacle) return obstacle;
  if (active && speechHeld) return latch ? t`No signal. Tap to stop` : t`No signal`;
  if (active && talk.phase === 'requesting') return t`Wait for the tone`;
  if (active && talk.phase === 'talking') return latch ? t`On air. Tap to stop` : t`On air`;
  if (isReply) return latch ? t`Tap to reply` : t`Hold to reply`;
  return latch ? t`Tap to talk` : t`Hold to talk`;
}

export function coloursOf(
  {talk, active, speechHeld, obstacle}: TalkLook,
  atRest: Colours,
): Colours {
  if (obstacle) return {ground: COLORS.hairline, ink: COLORS.charcoal};
  if (!active) return atRest;
  if (speechHeld) return {ground: COLORS.amber, ink: COLORS.white};
  return {ground: talk.phase === 'talking' ? COLORS.green : COLORS.slate, ink: COLORS.white};
}
