import {type Db, chunksOf} from '../db/storage';
import type {Room} from '../rooms/room';
import type {Services} from '../services';
import type {Hook} from '../settings';
import {postSigned} from '../webhooks/signedHook';
import type {RelayedTransmission} from './relayedTransmission';

interface GrantedCall {
  transmissionId: string;
  siteId: string;
  siteName: string;
  speakerName: string;
  recipientIds: string[];
}

async function tell(hook: Hook, db: Db, {recipientIds, ...call}: GrantedCall): Promise<void> {
  const pttTokens: string[] = [];
  for (const userIds of chunksOf(recipientIds)) {
    const iPhones = await db
      .selectFrom('devices')
      .select('pttToken')
      .where('userId', 'in', userIds)
      .where('platform', '=', 'ios')
      .execute();
    pttTokens.push(...iPhones.flatMap(({pttToken}) => pttToken ?? []));
  }
  if (pttTokens.length > 0) await postSigned(hook, {type: 'call', ...call, pttTokens});
}

/** Tells the operator's hook of each call to an iPhone. The call never waits for it. */
export function wakeHook({
  settings,
  storage,
  log,
}: Services): (room: Room, transmission: RelayedTransmission) => void {
  const hook = settings.wakeHook;
  return (room, transmission) => {
    if (!hook) return;
    const {id: transmissionId, siteId, speaker} = transmission.header;
    const recipients = [...room.onChannel.values()].filter(member => transmission.isFor(member));
    const call = {
      ...{
        transmissionId,
        siteId,
        siteName: room.sites.get(siteId)!.name,
        speakerName: speaker.name,
      },
      recipientIds: recipients.map(({userId}) => userId),
    };
    tell(hook, storage.reader, call).catch((err: unknown) =>
      log.warn({err}, 'the wake hook failed'),
    );
  };
}
