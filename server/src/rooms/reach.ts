import {getOrSet} from '../getOrSet';
import type {PubSub} from '../pubsub/pubSub';
import type {Connection} from '../socket/connection';
import {throttled} from '../throttled';
import {type RoomMessage, rollCallChannel, roomChannel} from './events';
import type {Room} from './room';

type Connected = Extract<RoomMessage, {type: 'Connected'}>;

const GATHER_MS = 20;

/** Which of a job's people have a phone connected, on any node. */
export class Reach {
  /** By node id. */
  private readonly elsewhere = new Map<string, Set<string>>();
  private readonly untold = new Set<string>();
  private readonly tellSoon = throttled(
    () => GATHER_MS,
    () => {
      const userIds = [...this.untold];
      this.untold.clear();
      this.tell(
        userIds.filter(id => this.isHere(id)),
        userIds.filter(id => !this.isHere(id)),
      );
    },
  );

  constructor(
    private readonly room: Room,
    private readonly pubsub: PubSub,
  ) {
    const note = ({userId}: Connection): void => {
      this.untold.add(userId);
      this.tellSoon();
      room.emit('reach', userId);
    };
    room.on('phoneEntered', note).on('phoneLeft', note);
  }

  /** Whether another node has had this job's room open. */
  get isShared(): boolean {
    return this.elsewhere.size > 0;
  }

  has(userId: string): boolean {
    if (this.isHere(userId)) return true;
    for (const userIds of this.elsewhere.values()) if (userIds.has(userId)) return true;
    return false;
  }

  async open(): Promise<void> {
    // The roll goes by the room's channel, where it is taken even if it comes late.
    await this.pubsub.answer(rollCallChannel(this.room.jobId), () => this.tellRoll());
    await this.callRoll();
  }

  async callRoll(): Promise<void> {
    this.tellRoll();
    await this.pubsub.ask(rollCallChannel(this.room.jobId), null);
  }

  close(): void {
    this.pubsub.unsubscribe(rollCallChannel(this.room.jobId));
  }

  onConnected({nodeId, gained, lost}: Omit<Connected, 'type'>): void {
    const userIds = getOrSet(this.elsewhere, nodeId, () => new Set());
    const kept = new Set(gained);
    const gone = lost === 'others' ? [...userIds].filter(id => !kept.has(id)) : lost;
    const changed = [...gone, ...gained.filter(id => !userIds.has(id))];
    for (const userId of gone) userIds.delete(userId);
    for (const userId of gained) userIds.add(userId);
    for (const userId of changed) this.room.emit('reach', userId);
  }

  forgetNode(nodeId: string): void {
    this.onConnected({nodeId, gained: [], lost: 'others'});
    this.elsewhere.delete(nodeId);
  }

  private isHere(userId: string): boolean {
    return this.room.connectionsOf(userId).length > 0;
  }

  private tellRoll(): null {
    this.tell(
      [...this.room.users.keys()].filter(id => this.isHere(id)),
      'others',
    );
    return null;
  }

  private tell(gained: string[], lost: Connected['lost']): void {
    const {nodeId} = this.pubsub;
    void this.pubsub.tellOthers(roomChannel(this.room.jobId), {
      type: 'Connected',
      nodeId,
      gained,
      lost,
    });
  }
}
