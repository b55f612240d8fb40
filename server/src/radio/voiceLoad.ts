import {PACKET_MS} from '@jobsite/core/protocol';

/** Reading and relaying a speaker's packet costs about as much as writing it to this many. */
const LISTENERS_PER_SPEAKER = 4;
/** Past each of these numbers of listeners on the node, a message holds one more packet. */
const STEPS = [512, 768, 1280];
/** Past the last step, messages are as short as keeps writing to this share of the loop. */
const SHARE_OF_THE_LOOP = 0.6;
const MOST_PACKETS = 8;
/** A change of length may cost a listener a gap, so messages shorten only with this to spare. */
const SPARE_PACKETS = 0.5;
const WRITE_MS = {atFirst: 0.014, ofWrites: 100_000};

/**
 * All the speech that one node is writing. The kernel's write is most of what a listener costs, so
 * a busier or slower node sends fewer, longer messages. Each packet grouped adds 20 ms of delay.
 */
export class VoiceLoad {
  packetsPerMessage: number;
  private readonly costs = new Map<object, number>();
  private total = 0;
  private writeMs = WRITE_MS.atFirst;

  constructor(private readonly fixedPacketsPerMessage: number | null) {
    this.packetsPerMessage = fixedPacketsPerMessage ?? 1;
  }

  set(transmission: object, listenerCount: number): void {
    const cost = listenerCount + LISTENERS_PER_SPEAKER;
    this.total += cost - (this.costs.get(transmission) ?? 0);
    this.costs.set(transmission, cost);
    this.review();
  }

  delete(transmission: object): void {
    this.total -= this.costs.get(transmission) ?? 0;
    this.costs.delete(transmission);
    this.review();
  }

  noteWrites(count: number, ms: number): void {
    // A small crew's writes each follow a sleep, and cost more than they would on a busy node.
    if (this.isPastSteps) this.writeMs += (ms - count * this.writeMs) / WRITE_MS.ofWrites;
  }

  private get isPastSteps(): boolean {
    return this.total > STEPS.at(-1)!;
  }

  private review(): void {
    if (this.fixedPacketsPerMessage) return;
    const least = 1 + STEPS.filter(step => this.total > step).length;
    const needed = this.isPastSteps
      ? (this.total * this.writeMs) / (PACKET_MS * SHARE_OF_THE_LOOP)
      : 0;
    const kept = Math.min(this.packetsPerMessage, Math.ceil(needed + SPARE_PACKETS));
    this.packetsPerMessage = Math.min(Math.max(least, Math.ceil(needed), kept), MOST_PACKETS);
  }
}
