import {SECOND_MS} from '@jobsite/core/protocol';

import {batched} from '../batched';
import type {Db} from '../db/storage';
import type {PubSub} from '../pubsub/pubSub';
import {OnDemand} from './onDemand';
import {readJobs} from './readJobs';
import {Room} from './room';

const LINGER_MS = 10 * SECOND_MS;
const JOBS_PER_READ = 100;

/** Starts something that a room needs only on a node with its phones. */
type RoomPart = (room: Room) => void | Promise<void>;

export class Rooms extends OnDemand<Room> {
  private readonly parts: RoomPart[] = [];
  private readonly served = new WeakMap<Room, Promise<unknown>>();
  private readonly readJob = batched(JOBS_PER_READ, (rooms: Room[]) => readJobs(this.db, rooms));

  constructor(
    private readonly db: Db,
    private readonly pubsub: PubSub,
  ) {
    super(LINGER_MS);
  }

  onServed(part: RoomPart): void {
    this.parts.push(part);
  }

  /** The job's room, ready for phones. */
  async serve(jobId: string): Promise<Room> {
    const room = await this.open(jobId);
    if (!this.served.has(room))
      this.served.set(room, Promise.all(this.parts.map(part => part(room))));
    await this.served.get(room);
    return room;
  }

  protected create(jobId: string): Room {
    return new Room(jobId, this.pubsub, this.readJob);
  }
}
