import type {Hindrance, PinLook} from '@jobsite/core/map';
import {countOf} from 'src/helpers/text';

export const HINDRANCES: Record<Hindrance, string> = {
  pending: 'Waiting for approval',
  muted: 'Muted',
  off_channel: 'Not on the channel',
  unreachable: 'Phone unreachable',
};

/** Everything that a pin shows, in words. */
export function describePin(look: PinLook): string {
  const list = (...parts: (string | false | null)[]): string => parts.filter(Boolean).join(', ');
  switch (look.kind) {
    case 'person':
      return list(
        look.displayName,
        look.trade,
        look.hindrance && HINDRANCES[look.hindrance],
        look.stale && 'Old position',
        look.talking && 'Talking',
      );
    case 'cluster':
      return list(
        countOf(look.count, 'person', 'people'),
        look.pendingCount > 0 && `${look.pendingCount} waiting`,
        look.targetedCount > 0 && `${look.targetedCount} chosen`,
        look.talking && 'one talking',
      );
    case 'place':
      return look.name;
    case 'own':
      return 'You';
    case 'dropped':
      return 'Dropped pin';
  }
}
