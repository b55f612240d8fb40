import type {BodyOf} from '@jobsite/core/protocol';

import type {DeviceRow} from '../db/tables';
import {unauthorized} from '../http/apiError';
import type {Caller} from '../http/handlers';
import type {Change} from '../rooms/change';

/** A token that is left out stays as it was, and null clears it. */
export async function saveDevice(
  change: Change,
  {userId, sessionId}: Caller,
  {id, platform, pttToken, pushToken}: BodyOf<'registerDevice'>,
): Promise<DeviceRow> {
  const {tx} = change;
  await change.lockCaller(userId);
  const known = await tx
    .selectFrom('sessions')
    .leftJoin('devices', join =>
      join.onRef('devices.userId', '=', 'sessions.userId').on('devices.id', '=', id),
    )
    .select(['pttToken', 'pushToken'])
    .where('sessions.id', '=', sessionId)
    .executeTakeFirstOrThrow(unauthorized);
  const device = {
    id,
    userId,
    sessionId,
    platform,
    pttToken: (pttToken === undefined ? known.pttToken : pttToken) || null,
    pushToken: (pushToken === undefined ? known.pushToken : pushToken) || null,
    lastSeenAt: change.now,
  };
  // A phone that changed hands, or was reinstalled, must not be woken for its last user's calls.
  await tx
    .deleteFrom('devices')
    .where(row =>
      row.or([
        row('id', '=', id),
        row('pttToken', '=', device.pttToken),
        row.and({userId, sessionId}),
      ]),
    )
    .execute();
  await tx.insertInto('devices').values(device).execute();
  return device;
}
