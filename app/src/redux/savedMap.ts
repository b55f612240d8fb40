import {createTransform} from 'redux-persist';

import {type Member, SECOND_MS, type SiteMap} from '@jobsite/core/protocol';

/** Android cannot read back a value over 2 MiB. */
const MAX_BYTES = 2_000_000;
/** Millionths of a degree are 11 cm. */
const PER_DEGREE = 1e6;

/** Each is one bit of a row. Their order is part of what is saved. */
const FLAGS = [
  'foreman',
  'pending',
  'onShift',
  'onChannel',
  'hasDayPass',
  'mutedByForeman',
  'reachable',
  'approvedToday',
  'approvedBefore',
] as const;
type Flags = Record<(typeof FLAGS)[number], boolean>;

type Row = [
  userId: string,
  siteIndex: number,
  slot: number,
  displayName: string,
  photoUrl: string | null,
  trade: string | null,
  flags: number,
  joinedAt: number,
  position: [lat: number, lng: number, accuracyM: number, at: number] | null,
];

type SavedMap = Omit<SiteMap, 'members'> & {rows: Row[]};

const toSeconds = (at: string): number => Math.floor(Date.parse(at) / SECOND_MS);
const toTimestamp = (seconds: number): string => new Date(seconds * SECOND_MS).toISOString();

function toRow(member: Member, {sites}: SiteMap): Row {
  const {position} = member;
  const flags: Flags = {
    ...member,
    foreman: member.role === 'foreman',
    pending: member.state === 'pending',
  };
  return [
    member.userId,
    sites.findIndex(site => site.id === member.siteId),
    member.slot,
    member.displayName,
    member.photoUrl,
    member.trade,
    FLAGS.reduce((bits, flag, bit) => bits | (Number(flags[flag]) << bit), 0),
    toSeconds(member.joinedAt),
    position && [
      Math.round(position.lat * PER_DEGREE),
      Math.round(position.lng * PER_DEGREE),
      Math.ceil(position.accuracyM),
      toSeconds(position.at),
    ],
  ];
}

function toMember(row: Row, {sites, mapId}: SavedMap): Member {
  const [userId, siteIndex, slot, displayName, photoUrl, trade, bits, joinedAt, position] = row;
  const {foreman, pending, ...flags} = Object.fromEntries(
    FLAGS.map((flag, bit) => [flag, Boolean(bits & (1 << bit))]),
  ) as Flags;
  return {
    userId,
    siteId: sites[siteIndex]?.id ?? mapId,
    slot,
    displayName,
    photoUrl,
    trade,
    role: foreman ? 'foreman' : 'worker',
    state: pending ? 'pending' : 'approved',
    ...flags,
    joinedAt: toTimestamp(joinedAt),
    leftAt: null,
    position: position && {
      lat: position[0] / PER_DEGREE,
      lng: position[1] / PER_DEGREE,
      accuracyM: position[2],
      at: toTimestamp(position[3]),
    },
  };
}

/** At most, in UTF-8. redux-persist saves JSON inside JSON, which escapes each quote again. */
function savedBytes(value: unknown): number {
  const text = JSON.stringify(JSON.stringify(value));
  return text.length + 2 * (text.match(/[^ -~]/g)?.length ?? 0);
}

function pack(map: SiteMap): SavedMap {
  const {members, ...rest} = map;
  const rows: Row[] = [];
  let room = MAX_BYTES - savedBytes(rest);
  // A crew too large to fit is saved in part, those on shift first. It is whole again once online.
  for (const member of [...members].sort((a, b) => Number(b.onShift) - Number(a.onShift))) {
    const row = toRow(member, map);
    room -= savedBytes(row);
    if (room < 0) break;
    rows.push(row);
  }
  return {...rest, rows};
}

function unpack(saved: SavedMap): SiteMap {
  const {rows, ...rest} = saved;
  return {...rest, members: rows.map(row => toMember(row, saved))};
}

/** Saves the last known map's members as rows, at a third of the size. */
export const savedMap = createTransform<SiteMap | null, SavedMap | SiteMap | null>(
  map => map && pack(map),
  // This runs before the migrations, so it also meets maps that were saved whole.
  saved => (saved && 'rows' in saved ? unpack(saved) : saved),
  {whitelist: ['lastKnown']},
);
