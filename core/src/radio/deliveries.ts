import {MINUTE_MS, SECOND_MS, type ServerEventOf, receiptSpreadMs} from '../protocol';
import type {Cue, RadioPorts} from './ports';
import type {Delivery, StateListener} from './state';
import {Timer} from './timer';

/** A listener on a weak link is a second or two behind, and the server gathers receipts. */
export const RECEIPT_WAIT_MS = 4 * SECOND_MS;
const HEARD_SHOWN_MS = 4 * SECOND_MS;
const UNHEARD_SHOWN_MS = MINUTE_MS;
/** In a crowd somebody is always out of signal, and a tone for that would be learned and ignored. */
const A_FEW_PEOPLE = 5;

export interface Sent extends Omit<Delivery, 'heardCount' | 'settled'> {
  /** False when no recipient had a phone connected, so that no receipt is worth waiting for. */
  anyReached: boolean;
  /** How much the listeners may still have to play. */
  backlogMs: number;
}

type Count = Pick<ServerEventOf<'delivery'>, 'transmissionId' | 'heardCount' | 'recipientCount'>;

interface Tracked {
  delivery: Delivery;
  timer: Timer;
}

export const wasHeardByAll = ({heardCount, recipientCount}: Delivery): boolean =>
  heardCount > 0 && heardCount >= recipientCount;

/** Follows the receipts for this user's transmissions, and warns when one went unheard. */
export class Deliveries {
  private tracked: Tracked[] = [];
  /** A receipt can overtake the speaker's own `floor_ended`. */
  private lastCount: Count | null = null;
  private userIsTalking = false;
  private endedWell = false;
  private owedWarning: Cue | null = null;

  constructor(
    private readonly ports: RadioPorts,
    private readonly onState: StateListener,
  ) {}

  add({anyReached, backlogMs, ...sent}: Sent): void {
    // One whose warning has yet to sound stays in view, to explain the tone.
    if (!this.owedWarning) this.remove(this.tracked.filter(({delivery}) => delivery.settled));
    const entry = {
      delivery: {...sent, heardCount: 0, settled: false},
      timer: new Timer(this.ports.clock),
    };
    this.tracked.push(entry);

    if (sent.cutOff) this.owedWarning = 'cut_off';
    this.endedWell = !sent.cutOff && anyReached;
    const waitMs = RECEIPT_WAIT_MS + receiptSpreadMs(sent.recipientCount) + backlogMs;
    if (anyReached) entry.timer.set(waitMs, () => this.settle(entry));
    else this.settle(entry);
    if (this.lastCount) this.onCount(this.lastCount);
    this.publish();
  }

  onCount(count: Count): void {
    const {transmissionId, heardCount, recipientCount} = (this.lastCount = count);
    const entry = this.tracked.find(({delivery}) => delivery.transmissionId === transmissionId);
    if (!entry || heardCount <= entry.delivery.heardCount) return;
    entry.delivery = {...entry.delivery, heardCount, recipientCount};
    if (wasHeardByAll(entry.delivery)) this.settle(entry);
    else this.publish();
  }

  /** Counts that were sent while the link was down are not sent again. */
  refresh(): void {
    for (const {delivery} of this.tracked) {
      const {transmissionId} = delivery;
      if (!transmissionId || wasHeardByAll(delivery)) continue;
      this.ports.server
        .api('getTransmission', {id: transmissionId})
        .then(({heardIds, recipientCount}) =>
          this.onCount({transmissionId, heardCount: heardIds.length, recipientCount}),
        )
        // The count stays at those who are known to have heard.
        .catch(() => {});
    }
  }

  /** A warning waits for the next transmission's end, or it would seem to be about that one. */
  setUserTalking(userIsTalking: boolean): void {
    this.userIsTalking = userIsTalking;
    if (this.endedWell && !userIsTalking && !this.owedWarning) this.ports.audio.cue('end');
    this.endedWell = false;
    this.soundWarning();
  }

  dismiss(): void {
    this.owedWarning = null;
    this.remove(this.tracked);
    this.publish();
  }

  private settle(entry: Tracked): void {
    const {cutOff, heardCount, recipientCount} = entry.delivery;
    const isHeard = wasHeardByAll(entry.delivery);
    if (!cutOff && !isHeard && (heardCount === 0 || recipientCount <= A_FEW_PEOPLE)) {
      this.owedWarning ??= 'unheard';
    }
    entry.delivery = {...entry.delivery, settled: true};
    entry.timer.set(isHeard && !cutOff ? HEARD_SHOWN_MS : UNHEARD_SHOWN_MS, () => {
      this.remove([entry]);
      this.publish();
    });
    this.publish();
  }

  private remove(entries: Tracked[]): void {
    for (const {timer} of entries) timer.clear();
    this.tracked = this.tracked.filter(entry => !entries.includes(entry));
  }

  private soundWarning(): void {
    if (!this.owedWarning || this.userIsTalking) return;
    this.ports.audio.cue(this.owedWarning);
    this.owedWarning = null;
  }

  private publish(): void {
    this.soundWarning();
    this.onState({deliveries: this.tracked.map(({delivery}) => delivery)});
  }
}
