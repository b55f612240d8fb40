import {type Db, chunksOf} from '../db/storage';
import type {Services} from '../services';
import type {Hook} from '../settings';
import {postSigned} from '../webhooks/signedHook';

export interface GrantedCall {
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
export function wakeHook({settings, storage, log}: Services): (call: GrantedCall) => void {
  const hook = settings.wakeHook;
  return call => {
    if (!hook) return;
    tell(hook, storage.reader, call).catch((err: unknown) =>
      log.warn({err}, 'the wake hook failed'),
    );
  };
}
