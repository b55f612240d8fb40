import {type Move, SECOND_MS, encodePositionFrame} from '@jobsite/core/protocol';
import {type Fix, seesPositions} from '@jobsite/core/rules';

import {SLICE, inSlices} from '../../inSlices';
import type {Connection} from '../../socket/connection';
import {type Frame, binaryFrame} from '../../socket/frames';
import {throttled} from '../../throttled';
import type {Feed} from './feed';
import {mapFrame} from './rosterPages';
import {UnsentMoves} from './unsentMoves';

/** A link this far behind, besides one frame of every pin, is sent no moves until it catches up. */
const BACKLOG_BYTES = 32 * 1024;
const BYTES_PER_PIN = 6;

export const positionFrames = (moves: Move[], now: number): Frame[] =>
  moves.length > 0 ? [mapFrame(binaryFrame(encodePositionFrame(moves, now)))] : [];

/** Sends a room's moves as one frame, once a second at most, to the phones that show its map. */
export class PositionFeed {
  private readonly unsent: UnsentMoves<Move & Fix>;
  private readonly behind = new WeakSet<Connection>();
  private whole: Frame[] | null = null;
  private hurrySending = (): void => undefined;
  private readonly sendSoon = throttled(
    () => SECOND_MS,
    () => this.send(),
  );

  constructor(private readonly feed: Feed) {
    const {room, watches} = feed;
    this.unsent = new UnsentMoves(room.positions);
    room.on('member', () => {
      this.whole = null;
      // Sent after the roster's news, these moves could bring back a pin that it removed.
      this.hurrySending();
    });
    room.on('moved', (userId, before) => {
      if (watches.of(room.jobId).size === 0) return void (this.whole = null);
      this.unsent.add(userId, before);
      this.sendSoon();
    });
  }

  /** Every pin. What has moved since this was framed goes out with the next moves. */
  frames(): Frame[] {
    const {room, clock} = this.feed;
    return (this.whole ??= positionFrames([...room.positions.values()], clock.now()));
  }

  private send(): void {
    const {room, watches, clock} = this.feed;
    this.hurrySending();
    const now = clock.now();
    const moves = positionFrames(this.unsent.takeFrame(), now);
    if (this.unsent.size > 0) this.sendSoon();
    this.whole = null;
    const mostQueuedBytes = BACKLOG_BYTES + BYTES_PER_PIN * room.positions.size;
    const watchers = [...watches.of(room.jobId)];
    this.hurrySending = inSlices(watchers, SLICE.checks, ([connection, watch]) => {
      const {access} = watch;
      if (watches.get(connection) !== watch) return;
      const accessNow = room.users.get(connection.userId)?.accessTo(room.jobId, now);
      if (!access || access !== accessNow || !seesPositions(access)) return;
      const allowedBytes = this.behind.has(connection) ? BACKLOG_BYTES / 2 : mostQueuedBytes;
      if (connection.isResting || connection.queuedBytes > allowedBytes) {
        this.behind.add(connection);
        this.sendSoon();
      } else {
        for (const frame of this.behind.delete(connection) ? this.frames() : moves)
          connection.queue(frame);
      }
    });
  }
}
