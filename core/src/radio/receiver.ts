import {
  type AudioFrame,
  PACKET_MS,
  type ServerEventOf,
  TRANSMISSION_CAP_MS,
  TRANSMISSION_IDLE_MS,
} from '../protocol';
import {type Playable, Player} from './player';
import type {Cancel, RadioPorts} from './ports';
import type {ServerClock} from './serverClock';
import type {RadioState, RecentCall, Talker} from './state';

const RECENT_CALLS = 5;
/** More than a catch-up can hold, so that a call announced twice is known the second time. */
const REMEMBERED_CALLS = 20;

interface Call extends Playable {
  at: number;
  packets: Uint8Array[];
  /** The index that the next new packet will have. */
  nextIndex: number;
  ended: boolean;
  complete: boolean;
}

interface Floor {
  talker: Talker;
  stream: number | null;
  /** Null when this phone is not sent the audio. */
  call: Call | null;
  cancelExpiry: Cancel;
}

/** Turns the server's talker events and audio into calls, and keeps the last few in memory. */
export class Receiver {
  /** The last packet received, as the server's catch-up cursor. */
  heard: string | null = null;
  private readonly floors = new Map<string, Floor>();
  private calls: Call[] = [];
  private readonly player: Player;

  constructor(
    private readonly ports: RadioPorts,
    private readonly serverClock: ServerClock,
    private readonly userId: string,
    private readonly onState: (state: Partial<Pick<RadioState, 'talker' | 'recentCalls'>>) => void,
  ) {
    this.player = new Player(ports, () => this.showTalker());
  }

  onTalker(event: ServerEventOf<'talker'>): void {
    const {transmissionId, siteId, speaker, targetKind, stream, missed} = event;
    if (!speaker) return this.closeFloor(transmissionId, true);
    if (speaker.id === this.userId) return;
    this.closeFloor(transmissionId, false);

    const source = stream === null ? 'others' : missed ? 'missed' : 'live';
    const talker: Talker = {transmissionId, siteId, speaker, targetKind, source};
    const call = stream === null ? null : this.openCall(talker);
    // Someone moved to another channel in mid-call may never be told of its end.
    const cancelExpiry = this.ports.clock.after(TRANSMISSION_CAP_MS + TRANSMISSION_IDLE_MS, () =>
      this.closeFloor(transmissionId, false),
    );
    this.floors.set(transmissionId, {talker, stream, call, cancelExpiry});
    if (call) this.player.add(call);
    else this.showTalker();
  }

  onAudio({stream, index, packets}: AudioFrame): void {
    let call: Call | null = null;
    for (const floor of this.floors.values()) if (floor.stream === stream) call = floor.call;
    if (!call || index + packets.length <= call.nextIndex) return;
    call.packets.push(...packets.slice(Math.max(0, call.nextIndex - index)));
    call.nextIndex = index + packets.length;
    this.heard = `${call.talker.transmissionId}:${call.nextIndex - 1}`;
    this.player.update(call);
  }

  /** Nothing more will arrive for now. What has arrived is still played. */
  closeFloors(): void {
    for (const transmissionId of [...this.floors.keys()]) this.closeFloor(transmissionId, false);
  }

  setUserTalking(userIsTalking: boolean): void {
    this.player.setUserTalking(userIsTalking);
  }

  sayAgain(transmissionId?: string): void {
    const call = this.replayable().find(
      ({talker}) => !transmissionId || talker.transmissionId === transmissionId,
    );
    if (!call) return;
    const talker: Talker = {...call.talker, source: 'replay'};
    this.player.add({talker, packets: [...call.packets], position: 0, ended: true, complete: true});
  }

  stop(): void {
    this.player.stop();
    this.calls = [];
    this.closeFloors();
  }

  private openCall(talker: Talker): Call {
    const known = this.calls.find(call => call.talker.transmissionId === talker.transmissionId);
    if (known) return Object.assign(known, {talker, ended: false, complete: false});
    const call: Call = {
      talker,
      at: this.serverClock.now(),
      packets: [],
      position: 0,
      nextIndex: 0,
      ended: false,
      complete: false,
    };
    this.calls = [call, ...this.calls].slice(0, REMEMBERED_CALLS);
    return call;
  }

  private closeFloor(transmissionId: string, complete: boolean): void {
    const floor = this.floors.get(transmissionId);
    if (!floor) return;
    this.floors.delete(transmissionId);
    floor.cancelExpiry();
    if (floor.call) {
      Object.assign(floor.call, {ended: true, complete});
      this.player.update(floor.call);
      this.onState({recentCalls: this.replayable().map(summarise)});
    }
    this.showTalker();
  }

  private replayable(): Call[] {
    return this.calls.filter(call => call.ended && call.packets.length > 0).slice(0, RECENT_CALLS);
  }

  private showTalker(): void {
    const holder = [...this.floors.values()].filter(({talker}) => talker.source !== 'missed').pop();
    this.onState({talker: this.player.talker ?? holder?.talker ?? null});
  }
}

function summarise({talker: {source, ...info}, at, packets}: Call): RecentCall {
  return {...info, at, durationMs: packets.length * PACKET_MS};
}
