/** Reading and relaying a speaker's packet costs about as much as writing it to this many. */
const LISTENERS_PER_SPEAKER = 4;
/** Past each of these numbers of listeners on the node, a message holds one more packet. */
const STEPS = [512, 768, 1280, 2560, 3200, 3840, 4480];

/**
 * All the speech that one node is writing. The kernel's write is most of what a listener costs, so
 * a busier node sends fewer, longer messages. Each packet grouped adds 20 ms of delay.
 */
export class VoiceLoad {
  private readonly costs = new Map<object, number>();
  private total = 0;

  constructor(private readonly fixedPacketsPerMessage: number | null) {}

  get packetsPerMessage(): number {
    return this.fixedPacketsPerMessage ?? 1 + STEPS.filter(step => this.total > step).length;
  }

  set(transmission: object, listenerCount: number): void {
    const cost = listenerCount + LISTENERS_PER_SPEAKER;
    this.total += cost - (this.costs.get(transmission) ?? 0);
    this.costs.set(transmission, cost);
  }

  delete(transmission: object): void {
    this.total -= this.costs.get(transmission) ?? 0;
    this.costs.delete(transmission);
  }
}
