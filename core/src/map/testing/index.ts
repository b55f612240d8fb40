import type {Member} from '../../protocol';

/** A worker on the channel of `site-1`, known by their slot. */
export const aMember = (slot: number, fields: Partial<Member> = {}): Member => ({
  userId: `00000000-0000-4000-8000-${String(slot).padStart(12, '0')}`,
  siteId: 'site-1',
  slot,
  displayName: `Worker ${slot}`,
  photoUrl: null,
  trade: 'Electrical',
  role: 'worker',
  state: 'approved',
  onShift: true,
  onChannel: true,
  hasDayPass: true,
  mutedByForeman: false,
  reachable: true,
  approvedToday: true,
  joinedAt: '2027-01-04T07:00:00.000Z',
  approvedBefore: false,
  leftAt: null,
  position: null,
  ...fields,
});
