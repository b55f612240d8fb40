import {
  type Move,
  type Ping,
  ROSTER_FRAME,
  type RosterEntry,
  type ServerEvent,
  type Target,
  decodePositionFrame,
  decodeRosterFrame,
} from '../protocol';
import {Emitter} from './emitter';
import {PING_STORAGE_KEY} from './pingQueue';
import type {Cancel, RadioPorts} from './ports';
import {ServerClock} from './serverClock';
import {type Credentials, Session} from './session';
import {type RadioState, STOPPED_RADIO, type SpeakerTest} from './state';

/** The radio, as the app, the simulated crew and the benchmarks all drive it. */
export class RadioClient {
  private snapshot = STOPPED_RADIO;
  private session: Session | null = null;
  private watchedSiteId: string | null = null;
  private isResting = false;
  private microphoneIsBlocked = false;
  private storageAtRest = Promise.resolve();
  private readonly serverClock: ServerClock;
  private readonly states = new Emitter<RadioState>();
  private readonly events = new Emitter<ServerEvent>();
  private readonly moves = new Emitter<Move[]>();
  private readonly members = new Emitter<RosterEntry[]>();

  constructor(private readonly ports: RadioPorts) {
    this.serverClock = new ServerClock(ports.clock);
  }

  get state(): RadioState {
    return this.snapshot;
  }

  subscribe(listener: (state: RadioState) => void): Cancel {
    return this.states.on(listener);
  }

  /** Every event from the server but heartbeats. */
  onEvent(listener: (event: ServerEvent) => void): Cancel {
    return this.events.on(listener);
  }

  onMoves(listener: (moves: Move[]) => void): Cancel {
    return this.moves.on(listener);
  }

  /** Members of the watched map, as they now are. */
  onMembers(listener: (members: RosterEntry[]) => void): Cancel {
    return this.members.on(listener);
  }

  /** Epoch milliseconds on the server's clock. Fixes are dated by it. */
  serverNow(): number {
    return this.serverClock.now();
  }

  /** Connects, and stays connected. Starting again with the same token changes nothing. */
  start(credentials: Credentials): void {
    if (this.session?.credentials.token === credentials.token) return;
    if (this.session) this.stop();
    const session: Session = new Session(this.ports, credentials, {
      serverClock: this.serverClock,
      storageAtRest: this.storageAtRest,
      onState: change => {
        if (this.session !== session) return;
        if (change.link === 'signed_out') void this.forget('signed_out');
        else this.setState(change);
      },
      onEvent: event => {
        if (this.session !== session) return;
        if (event.type === 'hello') this.watch(this.watchedSiteId);
        this.events.emit(event);
      },
      onMapFrame: bytes => {
        if (bytes[0] === ROSTER_FRAME) return this.members.emit(decodeRosterFrame(bytes));
        const moves = this.moves.hasListeners && decodePositionFrame(bytes);
        if (moves) this.moves.emit(moves);
      },
    });
    this.session = session;
    session.connection.setResting(this.isResting);
    session.connection.start();
  }

  /** Disconnects and forgets every call. Stored pings wait for this user's next start. */
  stop(): void {
    this.endSession();
    this.setState(STOPPED_RADIO);
  }

  /** Stops, and deletes the queued pings. */
  signOut(): Promise<void> {
    return this.forget('stopped');
  }

  /** Call when the screen goes off or comes on. A resting radio lets the modem sleep. */
  setResting(isResting: boolean): void {
    this.isResting = isResting;
    this.session?.connection.setResting(isResting);
    if (!isResting) this.session?.receipts.recheck();
  }

  /** Call when the phone moves to another network, or gets a new address. */
  onNetworkChange(): void {
    this.session?.connection.onNetworkChange();
  }

  /** Call when the app wakes or the signal changes, to reconnect without waiting. */
  checkLink(): void {
    this.session?.connection.check();
  }

  /** Talks to `target` until `release`. The target is fixed for the whole press. */
  press(siteId: string, target: Target): void {
    if (this.microphoneIsBlocked) this.session?.talk.refuse({kind: 'microphone', fault: 'denied'});
    else this.session?.talk.press(siteId, target);
  }

  /** While it is blocked, a press is refused here, and never takes the floor. */
  setMicrophoneBlocked(isBlocked: boolean): void {
    this.microphoneIsBlocked = isBlocked;
  }

  /** Safe to call at any time. */
  release(): void {
    this.session?.talk.release();
  }

  dismissOutcome(): void {
    this.session?.talk.dismissOutcome();
  }

  dismissDeliveries(): void {
    this.session?.deliveries.dismiss();
  }

  /** Plays one of `state.recent` or `state.missed`: the most recent, unless named. */
  sayAgain(transmissionId?: string): void {
    this.session?.sayAgain(transmissionId);
  }

  markMissedSeen(): void {
    this.session?.receipts.markSeen();
  }

  /** Drops the names and voices of people whom the job may no longer name. */
  forgetSpeakers(isGone: SpeakerTest): void {
    this.session?.forgetSpeakers(isGone);
  }

  /** Names the site whose map is on screen. It is sent again on each connection. */
  watch(siteId: string | null): void {
    this.watchedSiteId = siteId;
    this.session?.connection.send({type: 'watch', siteId});
  }

  /** Resolves once the fix is sent or stored. Rejects only a fix that is not valid. */
  async sendPing(ping: Ping, {background = false} = {}): Promise<void> {
    await this.session?.pings.send(ping, background);
  }

  private endSession(): void {
    const {session} = this;
    this.session = this.watchedSiteId = null;
    if (session) this.storageAtRest = session.stop();
  }

  private forget(link: 'stopped' | 'signed_out'): Promise<void> {
    this.endSession();
    this.storageAtRest = this.storageAtRest
      .then(() => this.ports.storage?.removeItem(PING_STORAGE_KEY))
      // What cannot be deleted now still names its owner, and the next user's start deletes it.
      .catch(() => {});
    this.setState({...STOPPED_RADIO, link});
    return this.storageAtRest;
  }

  private setState(change: Partial<RadioState>): void {
    const keys = Object.keys(change) as (keyof RadioState)[];
    if (keys.every(key => change[key] === this.snapshot[key])) return;
    this.snapshot = {...this.snapshot, ...change};
    this.states.emit(this.snapshot);
  }
}
