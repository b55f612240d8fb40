import {batched} from '../batched';
import type {Handlers} from '../http/handlers';
import type {Context} from '../rooms/context';
import type {OnlineUser} from '../rooms/onlineUsers';
import {ownedSite} from '../sites/access';
import {eventFrame} from '../socket/frames';
import {readHistory, readLedger} from './history';
import {moveTokens, readWallet} from './wallet';

export function walletRoutes(
  context: Context,
): Handlers<'getWallet' | 'listLedger' | 'listHistory' | 'moveTokens'> {
  const {transact, users, fences, log} = context;
  const db = context.storage.reader;

  // One read at a time for each user, so that an older balance never arrives last.
  const tellWallet = batched(Infinity, async ([user]: OnlineUser[]) => {
    const frame = eventFrame({type: 'wallet_update', wallet: await readWallet(db, user!.id)});
    return user!.connections.map(connection => connection.queue(frame));
  });
  users.events.on('WalletChanged', user => {
    if (user.isInUse)
      tellWallet(user, user.id).catch((err: unknown) => log.warn({err}, 'a wallet was not sent'));
  });

  return {
    getWallet: ({userId}) => readWallet(db, userId),
    listLedger: ({userId, query}) => readLedger(db, userId, query),
    listHistory: ({userId, query}) => readHistory(db, userId, query),

    async moveTokens({userId, body}) {
      // A site's owner never changes, so its fence is proof enough.
      const fence = fences.fence(body.siteId);
      const site =
        fence?.ownerId === userId ? fence : (await ownedSite(context, userId, body.siteId)).site;
      await transact(change => moveTokens(change, site, body));
      return readWallet(db, userId);
    },
  };
}
