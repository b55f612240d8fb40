import {MINUTE_MS, SECOND_MS, type Signal} from '../protocol';

export const SHORTEST_CUSHION_MS = 20;
/** On a link with little to spare, speech waits this long behind a window of the map's news. */
const TROUBLED_CUSHION_MS = 90;
/** With the path and a long message, a second. A longer wait is worse than a rare gap. */
const LONGEST_CUSHION_MS = 750;

/** A message this far behind the one before it was lost, and sent again. */
const STALL_MS = 150;
/** A short stall was lucky. TCP's own timer waits 200 ms on top of the round trip. */
const RETRANSMISSION_MS = 240;
/** No cushion would have hidden a longer wait, so it teaches nothing. */
const OUTAGE_MS = 1500;
/** Each stall is reason to expect another for this long. Times here are of speech, not the clock. */
const WARY_MS = {perStall: 10 * SECOND_MS, most: 30 * SECOND_MS};
const STALL_MEMORY_MS = MINUTE_MS;
/**
 * How many stalls' worth to hold. When few messages stall, one and a margin will do. When many do,
 * some are lost twice or three times over.
 */
const LIGHT_LOSS = {share: 0.04, stalls: 1.25};
const HEAVY_LOSS = {share: 0.06, stalls: 3.2};
/** Counted as on time, so that the first stall or two do not pass for heavy loss. */
const PRESUMED_MESSAGES = 16;

/** Jitter is the worst lateness in each spell. What recurs is cushioned, and a hiccup is not. */
const JITTER = {spellMs: 500, spells: 20, recurrences: 4};
/** The shortest cushion covers a little. More comes from a queue, whose peaks are well above it. */
const JITTER_CUSHION = {coveredMs: 12, margin: 2.7, mostMs: 150};

/** A queue that is growing on a narrow link would otherwise chop every word. */
const CAUTION = {growth: 3, mostMs: 300, lastsCushions: 10};

/** By now the speaker or the listener is likely to be somewhere else. */
const STALE_MS = 10 * MINUTE_MS;
const REMEMBERED_SPEAKERS = 50;

interface Stall {
  ms: number;
  /** How much speech, and how many messages, had come before it. */
  speechMs: number;
  messageCount: number;
}

const descending = (a: number, b: number): number => b - a;

/** How much of one speaker's audio to keep in hand. It is learned across calls. */
export class Cushion {
  shortestMs = SHORTEST_CUSHION_MS;
  private speechMs = 0;
  private messageCount = 0;
  private stalls: Stall[] = [];
  /** How far messages are running behind the promptest of late. */
  private latenessMs = 0;
  private spell = {endMs: JITTER.spellMs, worstMs: 0};
  private jitters: number[] = [];
  private caution = {ms: 0, untilMs: 0};
  private lastCallAt: number | null = null;

  get ms(): number {
    const jitterMs = [...this.jitters].sort(descending)[JITTER.recurrences - 1] ?? 0;
    const {coveredMs, margin, mostMs} = JITTER_CUSHION;
    const queueMs = Math.min((jitterMs - coveredMs) * margin, mostMs);
    const cautionMs = this.speechMs < this.caution.untilMs ? this.caution.ms : 0;
    const lossMs = this.usualStallMs * this.stallsToHold;
    const neededMs = Math.max(queueMs, lossMs, cautionMs);
    return Math.min(Math.max(neededMs, this.shortestMs), LONGEST_CUSHION_MS);
  }

  private get usualStallMs(): number {
    return this.stalls.map(({ms}) => ms).sort(descending)[(this.stalls.length - 1) >> 1] ?? 0;
  }

  private get stallsToHold(): number {
    const messageCount = this.messageCount - (this.stalls[0]?.messageCount ?? 0);
    const share = this.stalls.length / (messageCount + PRESUMED_MESSAGES);
    const heaviness = (share - LIGHT_LOSS.share) / (HEAVY_LOSS.share - LIGHT_LOSS.share);
    const extraStalls = HEAVY_LOSS.stalls - LIGHT_LOSS.stalls;
    return LIGHT_LOSS.stalls + extraStalls * Math.min(Math.max(heaviness, 0), 1);
  }

  beginCall(now: number): void {
    if (now - (this.lastCallAt ?? now) > STALE_MS) {
      this.stalls = [];
      this.jitters = [];
      this.caution.untilMs = 0;
    }
    this.lastCallAt = now;
    this.latenessMs = 0;
  }

  /** A message of `audioMs` came `slipMs` later than the one before it promised. */
  noteMessage(audioMs: number, slipMs: number): void {
    this.speechMs += audioMs;
    this.messageCount++;
    if (slipMs >= STALL_MS && slipMs < OUTAGE_MS) this.addStall(slipMs);
    this.latenessMs = slipMs < STALL_MS ? Math.max(0, this.latenessMs + slipMs) : 0;
    this.spell.worstMs = Math.max(this.spell.worstMs, this.latenessMs);
    if (this.speechMs >= this.spell.endMs) this.endSpell();
  }

  /** A message came `slipMs` late, which left a gap. Until more is known, play safe for a moment. */
  ranDry(slipMs: number): void {
    const isRelapse = this.speechMs < this.caution.untilMs;
    let ms = isRelapse ? Math.min(this.ms * CAUTION.growth, CAUTION.mostMs) : SHORTEST_CUSHION_MS;
    if (slipMs >= STALL_MS) ms = CAUTION.mostMs;
    this.caution = {ms, untilMs: this.speechMs + ms * CAUTION.lastsCushions};
  }

  /** Loss that two other speakers both suffer is the listener's own, and will strike here too. */
  learnFrom(others: Cushion[]): void {
    const lossy = others.filter(other => other.stalls.length > 1);
    if (this.stalls.length > 0 || lossy.length < 2) return;
    this.addStall(Math.min(...lossy.map(other => other.usualStallMs)));
  }

  private addStall(ms: number): void {
    this.stalls.push({
      ms: Math.max(ms, RETRANSMISSION_MS),
      speechMs: this.speechMs,
      messageCount: this.messageCount,
    });
  }

  private endSpell(): void {
    const {speechMs, stalls} = this;
    this.jitters = [...this.jitters, this.spell.worstMs].slice(-JITTER.spells);
    this.spell = {endMs: speechMs + JITTER.spellMs, worstMs: 0};
    // Lateness that lasts is a longer path or longer messages, and no longer jitter.
    this.latenessMs /= 2;
    const waryMs = Math.min(stalls.length * WARY_MS.perStall, WARY_MS.most);
    const isOver = stalls.every(stall => speechMs - stall.speechMs > waryMs);
    this.stalls = isOver ? [] : stalls.filter(stall => speechMs - stall.speechMs < STALL_MEMORY_MS);
  }
}

/** A speaker on one bar of signal must not make everyone else's calls late. */
export class Cushions {
  /** The listener's own. */
  signal: Signal = 'good';
  /** The latest speaker is last. */
  private readonly bySpeaker = new Map<string, Cushion>();

  of(speakerId: string): Cushion {
    const {bySpeaker} = this;
    const cushion = bySpeaker.get(speakerId) ?? new Cushion();
    cushion.shortestMs = this.signal === 'good' ? SHORTEST_CUSHION_MS : TROUBLED_CUSHION_MS;
    cushion.learnFrom([...bySpeaker.values()].slice(-2));
    bySpeaker.delete(speakerId);
    bySpeaker.set(speakerId, cushion);
    if (bySpeaker.size > REMEMBERED_SPEAKERS) bySpeaker.delete([...bySpeaker.keys()][0]!);
    return cushion;
  }
}
