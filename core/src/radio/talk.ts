import {
  SECOND_MS,
  type ServerEventOf,
  TRANSMISSION_CAP_MS,
  type Target,
  encodeAudioFrame,
} from '../protocol';
import type {Connection} from './connection';
import type {Capture, RadioPorts} from './ports';
import type {TalkOutcome, TalkState} from './state';
import {Timer} from './timer';

/** People let go as they say their last syllable, so the microphone stays open a moment. */
export const RELEASE_TAIL_MS = 150;
/** A microphone that never finishes closing must not hold the floor. */
const FLUSH_LIMIT_MS = 500;
const OUTCOME_SHOWN_MS = 4 * SECOND_MS;
const COUNTDOWN_SECONDS = 10;
const COUNTDOWN_TONES = 3;

export type FloorEvent = ServerEventOf<
  'floor_granted' | 'floor_busy' | 'floor_denied' | 'floor_ended'
>;

interface Request {
  siteId: string;
  target: Target;
}

interface Press extends Request {
  id: number;
  stage: 'held' | 'tail' | 'flushing';
  capture: Capture | null;
  packetCount: number;
  /** Null until the floor is granted. */
  recipientCount: number | null;
}

/** One press at a time, from the button going down to the server's word on how it went. */
export class Talk {
  private current: Press | null = null;
  /** Pressed while the last press was still closing. It keeps its own target. */
  private waiting: Request | null = null;
  /** The released press whose result has yet to arrive. */
  private unsettledId: number | null = null;
  private lastId = 0;
  private readonly timer: Timer;

  constructor(
    private readonly ports: RadioPorts,
    private readonly connection: Pick<Connection, 'online' | 'send'>,
    private readonly onState: (state: TalkState) => void,
  ) {
    this.timer = new Timer(ports.clock);
  }

  press(siteId: string, aimed: Target): void {
    const target = {...aimed, recipientIds: aimed.recipientIds && [...aimed.recipientIds]};
    if (!this.connection.online) return this.finish({kind: 'offline'});
    if (!this.current) return this.begin({siteId, target});
    if (this.current.stage === 'held' || this.waiting) return;
    this.waiting = {siteId, target};
    this.flush(this.current);
    this.onState({phase: 'requesting', target});
  }

  release(): void {
    const press = this.current;
    if (!press || (press.stage !== 'held' && !this.waiting)) return;
    this.waiting = null;
    if (press.stage === 'held') {
      press.stage = 'tail';
      this.timer.set(RELEASE_TAIL_MS, () => this.flush(press));
    }
    this.onState({phase: 'releasing', target: press.target});
  }

  dismissOutcome(): void {
    if (this.current) return;
    this.timer.clear();
    this.onState({phase: 'idle', outcome: null});
  }

  onLinkLost(): void {
    if (this.current || this.unsettledId !== null) this.finish({kind: 'dropped'});
  }

  stop(): void {
    this.finish(null);
  }

  onFloor(event: FloorEvent): void {
    const press = this.current;
    if (event.pressId !== (press?.id ?? this.unsettledId)) return;
    if (event.type === 'floor_granted') {
      if (!press) return;
      press.recipientCount = event.recipientCount;
      this.goAheadIfReady(press);
    } else if (press && this.waiting) {
      this.handOver(press);
    } else if (event.type === 'floor_busy') {
      this.finish({kind: 'busy', speakerName: event.speakerName});
    } else if (event.type === 'floor_denied') {
      this.finish({kind: 'denied', reason: event.reason});
    } else {
      this.finish({kind: 'sent', reason: event.reason, reachedCount: event.reachedCount});
    }
  }

  private begin(request: Request): void {
    const id = (this.lastId = (this.lastId + 1) & 0xffff);
    const press: Press = {
      ...request,
      id,
      stage: 'held',
      capture: null,
      packetCount: 0,
      recipientCount: null,
    };
    this.current = press;
    this.unsettledId = null;
    this.timer.set(TRANSMISSION_CAP_MS - COUNTDOWN_SECONDS * SECOND_MS, () =>
      this.countDown(press, COUNTDOWN_SECONDS),
    );
    this.connection.send({type: 'key_up', pressId: id, siteId: press.siteId, ...press.target});
    this.onState({phase: 'requesting', target: press.target});
    if (this.current !== press) return;
    press.capture = this.ports.audio.microphone.open(
      packet => this.sendPacket(press, packet),
      fault => {
        if (this.current !== press) return;
        this.connection.send({type: 'key_down', pressId: id});
        this.finish({kind: 'microphone', fault});
      },
    );
    if (this.current !== press) void this.closeMicrophone(press);
  }

  private sendPacket(press: Press, packet: Uint8Array): void {
    if (this.current !== press) return;
    const index = press.packetCount++;
    this.connection.send(encodeAudioFrame({stream: press.id, index, packets: [packet]}));
    if (index === 0) this.goAheadIfReady(press);
  }

  /** The tone promises that the next word is heard, so it waits for the microphone too. */
  private goAheadIfReady(press: Press): void {
    if (press.stage !== 'held' || press.recipientCount === null || press.packetCount === 0) return;
    this.ports.audio.cue('go_ahead');
    this.showTalking(press, null);
  }

  private countDown(press: Press, secondsLeft: number): void {
    // The server ends the call at 0. This closes the microphone if its word never comes.
    if (secondsLeft < 0) return this.release();
    this.timer.set(SECOND_MS, () => this.countDown(press, secondsLeft - 1));
    if (secondsLeft > 0 && secondsLeft <= COUNTDOWN_TONES) this.ports.audio.cue('countdown');
    this.showTalking(press, secondsLeft);
  }

  private showTalking({target, recipientCount}: Press, secondsLeft: number | null): void {
    if (recipientCount === null) return;
    this.onState({phase: 'talking', target, recipientCount, secondsLeft});
  }

  private flush(press: Press): void {
    if (press.stage === 'flushing') return;
    press.stage = 'flushing';
    this.timer.set(FLUSH_LIMIT_MS, () => this.handOver(press));
    void this.closeMicrophone(press).then(() => this.handOver(press));
  }

  /** Gives up the floor after the last packet, and starts the press that was waiting. */
  private handOver(press: Press): void {
    if (this.current !== press) return;
    const {waiting} = this;
    this.current = this.waiting = null;
    this.unsettledId = press.id;
    this.connection.send({type: 'key_down', pressId: press.id});
    if (waiting) this.begin(waiting);
    else this.dismissOutcome();
  }

  private finish(outcome: TalkOutcome | null): void {
    if (this.current) void this.closeMicrophone(this.current);
    this.current = this.waiting = this.unsettledId = null;
    this.timer.clear();
    if (outcome) {
      const wasHeard = outcome.kind === 'sent' && outcome.reachedCount > 0;
      this.ports.audio.cue(wasHeard ? 'end' : 'busy');
      const needsAnswer = outcome.kind === 'microphone' && outcome.fault === 'denied';
      if (!needsAnswer) this.timer.set(OUTCOME_SHOWN_MS, () => this.dismissOutcome());
    }
    this.onState({phase: 'idle', outcome});
  }

  private async closeMicrophone(press: Press): Promise<void> {
    const {capture} = press;
    press.capture = null;
    // A failed flush loses the last packet at most, and the floor must still be given up.
    await capture?.stop().catch(() => {});
  }
}
