import {SECOND_MS, TRANSMISSION_CAP_MS, type Target} from '../protocol';
import type {Connection} from './connection';
import type {Deliveries} from './deliveries';
import {type Address, type FloorEvent, type OutgoingOwner, OutgoingTransmission} from './outgoing';
import type {Capture, MicrophoneFault, RadioPorts} from './ports';
import type {StateListener, TalkOutcome} from './state';
import {Timer} from './timer';

/** People let go as they say their last syllable, so the microphone stays open a moment. */
export const RELEASE_TAIL_MS = 150;
/** A busy phone's encoder can be seconds behind, but one that hangs must not hold the floor. */
const FLUSH_LIMIT_MS = 3 * SECOND_MS;
const OUTCOME_SHOWN_MS = 4 * SECOND_MS;
const COUNTDOWN_SECONDS = 10;
const COUNTDOWN_TONES = 3;

/** The open microphone, and the transmission that it feeds. */
interface Recording {
  transmission: OutgoingTransmission;
  stage: 'held' | 'tail' | 'flushing';
  capture: Capture | null;
  /** The last tone told the user to speak. */
  goneAhead: boolean;
  secondsLeft: number | null;
}

/** The talk button: its microphone, its tones, and the transmissions that are still going out. */
export class Talk {
  private recording: Recording | null = null;
  /** Pressed while the microphone was still closing. It keeps its own target. */
  private waiting: Address | null = null;
  private unsettled: OutgoingTransmission[] = [];
  /** The transmission that the last press was refused for. */
  private busyWith: string | null = null;
  private stalled = false;
  private speechHeld = false;
  private lastPressId = 0;
  private readonly timer: Timer;
  private readonly asOwner: OutgoingOwner;

  constructor(
    private readonly ports: RadioPorts,
    private readonly connection: Connection,
    private readonly deliveries: Deliveries,
    private readonly onState: StateListener,
  ) {
    this.timer = new Timer(ports.clock);
    this.asOwner = {
      ports,
      connection,
      nextPressId: () => (this.lastPressId = (this.lastPressId + 1) & 0xffff),
      onProgress: () => this.showProgress(),
      onSent: sent => deliveries.add(sent),
      onOver: (transmission, outcome) => this.onOver(transmission, outcome),
    };
  }

  press(siteId: string, aimed: Target): void {
    const {recording} = this;
    const target = {...aimed, recipientIds: aimed.recipientIds && [...aimed.recipientIds]};
    if (!recording) return this.begin({siteId, target});
    if (recording.stage === 'held' || this.waiting) return;
    this.waiting = {siteId, target};
    this.flush(recording);
    this.onState({talk: {phase: 'requesting', target}});
  }

  /** Answers a press that cannot be made. */
  refuse(outcome: TalkOutcome): void {
    if (this.recording) return;
    this.ports.audio.cue('busy');
    this.showOutcome(outcome);
  }

  release(): void {
    const {recording} = this;
    if (!recording || (recording.stage !== 'held' && !this.waiting)) return;
    this.waiting = null;
    if (recording.stage === 'held') {
      recording.stage = 'tail';
      this.timer.set(RELEASE_TAIL_MS, () => this.flush(recording));
    }
    this.onState({talk: {phase: 'releasing', target: recording.transmission.address.target}});
  }

  dismissOutcome(): void {
    if (!this.recording) this.showOutcome(null);
  }

  stop(): void {
    for (const transmission of this.unsettled.splice(0)) transmission.stop();
    if (this.recording) void this.closeMicrophone(this.recording);
    this.recording = this.waiting = null;
    this.showOutcome(null);
  }

  onFloor(event: FloorEvent): void {
    for (const transmission of this.unsettled) transmission.onFloor(event);
    if (event.type === 'floor_busy' && !this.recording) this.busyWith = event.transmissionId;
  }

  onFloorFree(transmissionId: string): void {
    if (transmissionId !== this.busyWith) return;
    this.busyWith = null;
    this.ports.audio.cue('free');
    this.showOutcome({kind: 'free'});
  }

  onStall(stalled: boolean): void {
    this.stalled = stalled;
    for (const transmission of this.unsettled) transmission.onStall(stalled);
  }

  onLinkLost(): void {
    // `floor_free` goes only to the socket that was refused.
    if (this.busyWith) this.dismissOutcome();
    this.busyWith = null;
    for (const transmission of this.unsettled) transmission.onLinkLost();
  }

  onLinkBack(): void {
    const resumed = this.unsettled.map(transmission => transmission.onLinkBack());
    void Promise.all(resumed).then(() => this.deliveries.refresh());
  }

  private begin(address: Address): void {
    if (!this.connection.online) return this.refuse({kind: 'offline'});
    for (const earlier of this.unsettled) earlier.supersede();
    const transmission = new OutgoingTransmission(this.asOwner, address);
    const recording: Recording = {
      transmission,
      stage: 'held',
      capture: null,
      goneAhead: false,
      secondsLeft: null,
    };
    this.recording = recording;
    this.busyWith = null;
    this.setUnsettled([...this.unsettled, transmission]);
    this.timer.set(TRANSMISSION_CAP_MS - COUNTDOWN_SECONDS * SECOND_MS, () =>
      this.countDown(recording, COUNTDOWN_SECONDS),
    );
    this.onState({talk: {phase: 'requesting', target: address.target}});
    transmission.onStall(this.stalled);
    if (this.recording !== recording) return;
    recording.capture = this.ports.audio.microphone.open(
      packet => {
        if (this.recording !== recording) return;
        transmission.add(packet);
        if (transmission.packetCount === 1) this.showProgress();
      },
      fault => this.onFault(recording, fault),
    );
    if (this.recording !== recording) void this.closeMicrophone(recording);
  }

  private onFault(recording: Recording, fault: MicrophoneFault): void {
    if (this.recording !== recording) return;
    this.recording = this.waiting = null;
    recording.transmission.microphoneFailed = true;
    recording.transmission.close();
    void this.closeMicrophone(recording);
    // One that had begun gets the tone of a cut-off, with its delivery.
    if (recording.transmission.packetCount > 0) this.showOutcome({kind: 'microphone', fault});
    else this.refuse({kind: 'microphone', fault});
  }

  private showProgress(): void {
    const speechHeld = this.unsettled.some(({isHeld}) => isHeld);
    if (speechHeld && !this.speechHeld) this.ports.audio.cue('stalled');
    this.onState({speechHeld: (this.speechHeld = speechHeld)});

    const {recording} = this;
    if (recording?.stage !== 'held') return;
    // The tone promises that the next word is heard, so it waits for the microphone too.
    const {recipientCount, packetCount, isHeld} = recording.transmission;
    const isReady = recipientCount !== null && packetCount > 0 && !isHeld;
    if (isReady === recording.goneAhead) return;
    recording.goneAhead = isReady;
    if (!isReady) return;
    this.ports.audio.cue('go_ahead');
    this.showTalking(recording);
  }

  private countDown(recording: Recording, secondsLeft: number): void {
    // The server ends it at 0. This closes the microphone if its word never comes.
    if (secondsLeft < 0) return this.release();
    this.timer.set(SECOND_MS, () => this.countDown(recording, secondsLeft - 1));
    if (secondsLeft > 0 && secondsLeft <= COUNTDOWN_TONES) this.ports.audio.cue('countdown');
    recording.secondsLeft = secondsLeft;
    this.showTalking(recording);
  }

  private showTalking({transmission: {address, recipientCount}, secondsLeft}: Recording): void {
    if (recipientCount === null) return;
    this.onState({talk: {phase: 'talking', target: address.target, recipientCount, secondsLeft}});
  }

  private showOutcome(outcome: TalkOutcome | null): void {
    const shownMs = outcome?.kind === 'busy' ? TRANSMISSION_CAP_MS : OUTCOME_SHOWN_MS;
    if (outcome) this.timer.set(shownMs, () => this.dismissOutcome());
    else this.timer.clear();
    this.onState({talk: {phase: 'idle', outcome}});
  }

  private flush(recording: Recording): void {
    if (recording.stage === 'flushing') return;
    recording.stage = 'flushing';
    this.timer.set(FLUSH_LIMIT_MS, () => {
      recording.transmission.microphoneFailed = true;
      this.handOver(recording);
    });
    void this.closeMicrophone(recording).then(() => this.handOver(recording));
  }

  /** Gives up the floor after the last packet, and starts the press that was waiting. */
  private handOver(recording: Recording): void {
    if (this.recording !== recording) return;
    const {waiting} = this;
    this.recording = this.waiting = null;
    recording.transmission.close();
    if (waiting) this.begin(waiting);
    else this.showOutcome(null);
  }

  private onOver(transmission: OutgoingTransmission, outcome: TalkOutcome | null): void {
    const {recording} = this;
    const isLatest = this.unsettled.at(-1) === transmission;
    if (recording?.transmission === transmission) {
      void this.closeMicrophone(recording);
      if (this.waiting || !outcome) this.handOver(recording);
      else this.recording = null;
    }
    if (outcome && isLatest && !this.recording && !transmission.microphoneFailed) {
      this.refuse(outcome);
    }
    this.setUnsettled(this.unsettled.filter(other => other !== transmission));
    this.showProgress();
  }

  private setUnsettled(unsettled: OutgoingTransmission[]): void {
    this.unsettled = unsettled;
    this.connection.setTalking(unsettled.length > 0);
    this.deliveries.setUserTalking(unsettled.length > 0);
  }

  private async closeMicrophone(recording: Recording): Promise<void> {
    const {capture} = recording;
    recording.capture = null;
    // A failed flush loses the last packet at most, and the floor must still be given up.
    await capture?.stop().catch(() => {});
  }
}
