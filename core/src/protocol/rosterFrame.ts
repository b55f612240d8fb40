import {deflateSync, inflateSync, strFromU8, strToU8} from 'fflate';

import type {Member} from './records';

/**
 * Some members of the watched map: the byte 3, then raw DEFLATE of a JSON object with a list for
 * each of a Member's fields. Like values lie together, so a member costs little more than their id.
 */
export const ROSTER_FRAME = 3;

/** Positions come in position frames. */
export type RosterEntry = Omit<Member, 'position'> & {hasPosition: boolean};

type Columns = {[Field in keyof RosterEntry]: RosterEntry[Field][]};

/** Needs one member or more. */
export function encodeRosterFrame(members: readonly RosterEntry[]): Uint8Array<ArrayBuffer> {
  const fields = Object.keys(members[0]!) as (keyof RosterEntry)[];
  const columns = fields.map(field => [field, members.map(member => member[field])]);
  const packed = deflateSync(strToU8(JSON.stringify(Object.fromEntries(columns))));
  const bytes = new Uint8Array(1 + packed.length);
  bytes[0] = ROSTER_FRAME;
  bytes.set(packed, 1);
  return bytes;
}

export function decodeRosterFrame(bytes: Uint8Array): RosterEntry[] {
  const columns = JSON.parse(strFromU8(inflateSync(bytes.subarray(1)))) as Columns;
  const fields = Object.keys(columns) as (keyof RosterEntry)[];
  return columns.slot.map(
    (_, row) =>
      Object.fromEntries(fields.map(field => [field, columns[field][row]])) as RosterEntry,
  );
}
