import type {BodyOf} from '@jobsite/core/protocol';

import type {DeviceRow} from '../db/tables';
import {unauthorized} from '../http/apiError';
import type {Caller} from '../http/handlers';
import type {Draft} from '../live/draft';

/** A token that is left out stays as it was, and null clears it. */
export async function saveDevice(
  draft: Draft,
  {userId, sessionId}: Caller,
  {id, platform, pttToken, pushToken}: BodyOf<'registerDevice'>,
): Promise<DeviceRow> {
  if (!draft.state.sessions.get(sessionId)) throw unauthorized();
  const known = await draft.read(db =>
    db
      .selectFrom('devices')
      .selectAll()
      .where(row => row.and({id, userId}))
      .executeTakeFirst(),
  );
  const device = {
    id,
    userId,
    sessionId,
    platform,
    pttToken: (pttToken === undefined ? known?.pttToken : pttToken) || null,
    pushToken: (pushToken === undefined ? known?.pushToken : pushToken) || null,
    lastSeenAt: draft.now,
  };
  // A phone that changed hands, or was reinstalled, must not be woken for its last user's calls.
  draft.write(db =>
    db
      .deleteFrom('devices')
      .where(row =>
        row.or([
          row('id', '=', id),
          row('pttToken', '=', device.pttToken),
          row.and({userId, sessionId}),
        ]),
      ),
  );
  draft.write(db => db.insertInto('devices').values(device));
  return device;
}
