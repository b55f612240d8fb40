import {type List, type MissedCall, REPLAY_MS, SECOND_MS} from '../protocol';
import type {Connection} from './connection';
import type {RadioPorts} from './ports';
import type {Receiver} from './receiver';
import type {ServerClock} from './serverClock';
import type {MissedTransmission, RecentTransmission, SpeakerTest, StateListener} from './state';
import {Timer} from './timer';

/** The server's list includes what catch-up is about to play, so that gets a start on it. */
export const LIST_DELAY_MS = SECOND_MS;
const RETRY_BACKOFF = 4;
/** How long after its end a transmission may still be missing from the server's list. */
const LOG_LAG_MS = 5 * SECOND_MS;

const endOf = ({
  startedAt,
  durationMs,
}: Pick<RecentTransmission, 'startedAt' | 'durationMs'>): number => startedAt + durationMs;

const byUrgency = (a: MissedTransmission, b: MissedTransmission): number =>
  Number(b.targetKind === 'user') - Number(a.targetKind === 'user') || b.startedAt - a.startedAt;

function fromList(row: MissedCall, seen: boolean): MissedTransmission {
  const {id: transmissionId, siteId, speakerId, speakerName, targetKind, durationMs} = row;
  const startedAt = Date.parse(row.startedAt);
  return {
    transmissionId,
    siteId,
    speaker: speakerId && speakerName ? {id: speakerId, name: speakerName} : null,
    targetKind,
    startedAt,
    durationMs,
    cutOff: row.endReason !== 'released',
    playableUntil: row.hasAudio ? endOf({startedAt, durationMs}) + REPLAY_MS : 0,
    seen,
  };
}

/** Tells the server what this phone has played, and keeps the list of what it has not. */
export class Receipts {
  private missed: MissedTransmission[] = [];
  /** This shift's. A receipt can die with its link, and is repeated if the server lacks it. */
  private readonly heardIds = new Set<string>();
  /** The rows of the last fetch. */
  private listedIds = new Set<string>();
  private readonly unsentIds = new Set<string>();
  private onShift = false;
  private readonly timer: Timer;
  private readonly sendTimer: Timer;

  constructor(
    private readonly ports: RadioPorts,
    private readonly serverClock: ServerClock,
    private readonly connection: Pick<Connection, 'online' | 'send'>,
    private readonly receiver: Pick<Receiver, 'isCatchingUp' | 'isUnderWay'>,
    private readonly onState: StateListener,
  ) {
    this.timer = new Timer(ports.clock);
    this.sendTimer = new Timer(ports.clock);
  }

  find(transmissionId: string): MissedTransmission | undefined {
    return this.missed.find(each => each.transmissionId === transmissionId);
  }

  onHeard(transmissionId: string, withinMs: number): void {
    if (this.heardIds.has(transmissionId)) return;
    this.heardIds.add(transmissionId);
    this.unsentIds.add(transmissionId);
    if (withinMs === 0) this.send();
    else this.sendTimer.set(withinMs * (this.ports.random ?? Math.random)(), () => this.send());
    const listed = this.find(transmissionId);
    if (listed) this.show(this.missed.filter(each => each !== listed));
  }

  onUnheard(transmission: RecentTransmission): void {
    const {transmissionId} = transmission;
    if (this.heardIds.has(transmissionId) || this.find(transmissionId)) return;
    const playableUntil = endOf(transmission) + REPLAY_MS;
    this.show([...this.missed, {...transmission, playableUntil, seen: false}]);
  }

  onReplayRefused(transmissionId: string): void {
    this.ports.audio.cue('busy');
    this.change(each => each.transmissionId === transmissionId, {playableUntil: 0});
  }

  onLinkBack(): void {
    this.send();
    this.refresh();
  }

  setOnShift(onShift: boolean): void {
    if (onShift === this.onShift) return;
    this.onShift = onShift;
    if (onShift) return this.refresh();
    this.heardIds.clear();
    this.show([]);
  }

  refresh(delayMs = LIST_DELAY_MS): void {
    if (this.onShift) this.timer.set(delayMs, () => void this.fetchList(delayMs));
  }

  /** Another of the user's phones may have played some of them since. */
  recheck(): void {
    if (this.missed.length > 0) this.refresh();
  }

  markSeen(): void {
    this.change(({seen}) => !seen, {seen: true});
  }

  forget(isGone: SpeakerTest): void {
    this.change(({speaker, siteId}) => !!speaker && isGone(speaker.id, siteId), {speaker: null});
  }

  stop(): void {
    this.onShift = false;
    this.timer.clear();
    this.send();
  }

  private send(): void {
    this.sendTimer.clear();
    if (!this.connection.online) return;
    for (const transmissionId of this.unsentIds)
      this.connection.send({type: 'heard', transmissionId});
    this.unsentIds.clear();
  }

  private async fetchList(waitedMs: number): Promise<void> {
    if (!this.onShift || !this.connection.online) return;
    if (this.receiver.isCatchingUp) return this.refresh();
    const askedAt = this.serverClock.now();
    try {
      const {items, next} = await this.fetchNewest();
      if (this.onShift)
        this.reconcile(items, next ? Date.parse(items.at(-1)!.startedAt) : 0, askedAt);
    } catch {
      this.refresh(waitedMs * RETRY_BACKOFF);
    }
  }

  /** Pages back only as far as what is known, since the list is fetched on every connection. */
  private async fetchNewest(cursor?: string): Promise<List<MissedCall>> {
    const page = await this.ports.server.api('listMissedCalls', {query: {cursor}});
    if (!page.next || page.items.some(({id}) => this.listedIds.has(id))) return page;
    const {items, next} = await this.fetchNewest(page.next);
    return {items: [...page.items, ...items], next};
  }

  /** `rows` are all that the server held from `since` on, when it was asked. */
  private reconcile(rows: MissedCall[], since: number, askedAt: number): void {
    this.listedIds = new Set(rows.map(({id}) => id));
    for (const {id} of rows) if (this.heardIds.has(id)) this.unsentIds.add(id);
    this.send();
    const listed = rows
      .filter(({id}) => !this.heardIds.has(id) && (this.find(id) || !this.receiver.isUnderWay(id)))
      .map(row => fromList(row, this.find(row.id)?.seen ?? false));
    const beyondRows = this.missed.filter(
      each =>
        (each.startedAt < since || endOf(each) > askedAt - LOG_LAG_MS) &&
        !rows.some(({id}) => id === each.transmissionId),
    );
    this.show([...listed, ...beyondRows]);
  }

  private change(
    matches: (transmission: MissedTransmission) => boolean,
    fields: Partial<MissedTransmission>,
  ): void {
    if (!this.missed.some(matches)) return;
    this.show(this.missed.map(each => (matches(each) ? {...each, ...fields} : each)));
  }

  private show(missed: MissedTransmission[]): void {
    if (missed.length + this.missed.length === 0) return;
    if (missed.some(({transmissionId}) => !this.find(transmissionId)))
      this.ports.audio.cue('missed');
    this.missed = missed.sort(byUrgency);
    this.onState({missed: this.missed});
  }
}
