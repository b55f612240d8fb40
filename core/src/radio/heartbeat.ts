import {type ClientHeartbeat, HEARTBEAT_MS, LINK_DEAD_MS, RESTING_HEARTBEAT_MS} from '../protocol';
import type {Clock} from './ports';
import {Timer} from './timer';

/** How long a link that is in doubt has to prove itself. */
export const PROBE_MS = 3000;
/** The server acknowledges speech four times a second, so a speaker soon misses it. */
const SPEAKER_DOUBT_MS = 600;
/** A retransmission or two take less than this. */
const STALL_MS = 1200;

export interface HeartbeatOwner {
  send(heartbeat: ClientHeartbeat): void;
  onStallChange(): void;
  onDead(): void;
}

/** Tells whether one open socket still works, as seldom as the phone's use allows. */
export class Heartbeat {
  isStalled = false;
  private isTalking = false;
  private hadVoiceSinceBeat = false;
  private lastMessageAt = 0;
  private trustedUntil = 0;
  private deadAt = 0;
  /** When each unanswered heartbeat was sent. The server answers them in order. */
  private readonly unanswered: number[] = [];
  private readonly next: Timer;
  private readonly stall: Timer;
  private readonly deadline: Timer;

  constructor(
    private readonly clock: Clock,
    private isResting: boolean,
    private readonly owner: HeartbeatOwner,
  ) {
    this.next = new Timer(clock);
    this.stall = new Timer(clock);
    this.deadline = new Timer(clock);
  }

  /** True after the process was suspended for longer than the server waits. */
  get hasLapsed(): boolean {
    return this.clock.now() >= this.trustedUntil;
  }

  private get isIdle(): boolean {
    return this.isResting && !this.isTalking && !this.hadVoiceSinceBeat;
  }

  start(): void {
    this.noteMessage();
    this.beat({adapts: true});
  }

  stop(): void {
    for (const timer of [this.next, this.stall, this.deadline]) timer.clear();
  }

  setResting(isResting: boolean): void {
    if (isResting === this.isResting) return;
    this.isResting = isResting;
    this.beat();
  }

  setTalking(isTalking: boolean): void {
    if (isTalking === this.isTalking) return;
    this.isTalking = isTalking;
    if (isTalking) this.watchSpeech();
  }

  /** Gives the link no more than this to answer. */
  probe(withinMs: number): void {
    this.expectMessage(withinMs);
    this.beat();
  }

  /** A fix has just woken the modem, so a heartbeat now saves waking it later. */
  shareWake(): void {
    if (this.isIdle) this.beat();
  }

  noteMessage(): void {
    const quietMs = this.isResting ? RESTING_HEARTBEAT_MS : 0;
    this.lastMessageAt = this.clock.now();
    this.trustedUntil = this.lastMessageAt + quietMs + LINK_DEAD_MS;
    this.deadline.clear();
    if (this.isTalking) this.watchSpeech();
    else this.stall.clear();
    this.setStalled(false);
  }

  /** A call is watched as closely in a pocket as on screen. */
  noteVoice(): void {
    const wasIdle = this.isIdle;
    this.hadVoiceSinceBeat = true;
    if (wasIdle) this.scheduleBeat();
  }

  /** Returns when the heartbeat that is answered was sent. */
  noteAnswer(): number | undefined {
    // Set afresh from a message, since a hidden tab runs a chain of timers only once a minute.
    this.scheduleBeat();
    return this.unanswered.shift();
  }

  private beat(extra?: Pick<ClientHeartbeat, 'adapts'>): void {
    this.unanswered.push(this.clock.now());
    this.expectMessage(this.patienceMs());
    if (!this.stall.isSet && !this.isResting) this.stall.set(STALL_MS, () => this.setStalled(true));
    this.hadVoiceSinceBeat = false;
    this.scheduleBeat();
    this.owner.send({type: 'heartbeat', ...(this.isResting && {isResting: true}), ...extra});
  }

  private expectMessage(withinMs: number): void {
    const dueAt = this.clock.now() + withinMs;
    if (this.deadline.isSet && this.deadAt <= dueAt) return;
    this.deadAt = dueAt;
    this.deadline.set(withinMs, () => this.owner.onDead());
  }

  /** A sleeping modem is slow to answer, and nobody is waiting for it. */
  private patienceMs(): number {
    if (this.isIdle) return LINK_DEAD_MS;
    const silentMs = Math.max(0, this.clock.now() - this.lastMessageAt);
    return Math.max(LINK_DEAD_MS - silentMs, PROBE_MS);
  }

  private scheduleBeat(): void {
    this.next.set(this.isIdle ? RESTING_HEARTBEAT_MS : HEARTBEAT_MS, () => this.beat());
  }

  private watchSpeech(): void {
    this.stall.set(SPEAKER_DOUBT_MS, () => {
      this.stall.set(STALL_MS - SPEAKER_DOUBT_MS, () => this.setStalled(true));
      this.beat();
    });
  }

  private setStalled(isStalled: boolean): void {
    if (isStalled === this.isStalled) return;
    this.isStalled = isStalled;
    this.owner.onStallChange();
  }
}
