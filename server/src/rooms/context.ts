import {batched} from '../batched';
import {unauthorized} from '../http/apiError';
import {Peers} from '../pubsub/peers';
import type {Services} from '../services';
import {ConnectionRegistry} from '../socket/connectionRegistry';
import {FENCE_CHANNEL} from './events';
import {Fences} from './fences';
import {OnlineUsers} from './onlineUsers';
import {type Account, readAccounts} from './readAccounts';
import {startReconciling} from './reconcile';
import type {Room} from './room';
import {Rooms} from './rooms';
import {type Transact, announce, commit} from './transact';

const ACCOUNTS_PER_READ = 200;

/** What every subject is handed. */
export interface Context extends Services {
  fences: Fences;
  rooms: Rooms;
  users: OnlineUsers;
  registry: ConnectionRegistry;
  /** Resolves once the change is stored, and in force on every node. */
  transact: Transact;
  /** A signed-in caller. They and the fences then hold all that any node has acknowledged. */
  readAccount(userId: string): Promise<Account>;
  /** A job's room. After `readAccount`, it too holds all that was acknowledged. */
  readRoom(jobId: string): Promise<Room>;
}

export async function openContext(services: Services): Promise<Context> {
  const {storage, pubsub, broker, clock} = services;
  const db = storage.reader;
  const [fences, registry, rooms] = [new Fences(), new ConnectionRegistry(), new Rooms(db, pubsub)];
  const users = new OnlineUsers(db, pubsub, registry);
  const node = {
    engine: storage.engine,
    fences,
    heldAccount: (id: string) => users.get(id)?.account,
  };

  const readStored = batched(ACCOUNTS_PER_READ, async (userIds: string[]) => {
    // While the broker is away, a change is not acknowledged until `reconcile` has found it.
    const [accounts] = await Promise.all([
      readAccounts(db, userIds),
      broker.flush().catch(() => {}),
    ]);
    return userIds.map(userId => accounts.get(userId));
  });

  const context: Context = {
    ...services,
    ...{fences, rooms, users, registry},
    async transact(work) {
      const [result, announcements] = await commit(storage, node, () => clock.now(), work);
      await announce(pubsub, announcements);
      return result;
    },
    readAccount: async userId => (await readStored(userId)) ?? Promise.reject(unauthorized()),
    async readRoom(jobId) {
      const room = await rooms.open(jobId);
      await room.follower.inStep();
      return room;
    },
  };

  (await new Peers().open(services))
    .on('lost', nodeId => rooms.all().forEach(({reach}) => reach.forgetNode(nodeId)))
    .on('found', () => rooms.all().forEach(({reach}) => void reach.callRoll()));
  await pubsub.subscribe(FENCE_CHANNEL, changed => changed.forEach(fence => fences.put(fence)));
  startReconciling(context);
  await fences.load(db);
  return context;
}
