/**
 * Stand-ins for the native modules, written from each OS's documented order of events. They show
 * that the TypeScript handles those orders. They show nothing about the Swift or the Kotlin.
 */
import type {ChannelState} from '../../../modules/push-to-talk';
import type {SignedTransaction} from '../../../modules/store-kit';

const now = (): number => require('../clock').clock.now();
const appIsOpen = () => require('react-native').AppState.currentState === 'active';

class Events {
  private readonly listeners = new Map<string, Set<(event: never) => void>>();

  addListener(name: string, listener: (event: never) => void) {
    this.listeners.set(name, (this.listeners.get(name) ?? new Set()).add(listener));
    return {remove: () => this.listeners.get(name)!.delete(listener)};
  }

  emit(name: string, event?: unknown) {
    for (const listener of [...(this.listeners.get(name) ?? [])]) listener(event as never);
  }
}

export class PushToTalkStandIn extends Events {
  state: ChannelState = {
    ready: true,
    joined: false,
    leftByUser: false,
    transmitting: 'no',
    audioActive: false,
    token: '',
    pushCount: 0,
    pushedId: '',
  };
  name: string | null = null;
  lockScreen: string | null = null;
  connected: boolean | null = null;
  joins = 0;
  inPhoneCall = false;
  allowsOwnSession = true;
  ownSession = false;
  category: 'playAndRecord' | 'playback' = 'playAndRecord';
  userOccupied = false;
  mediaKeysTaken = true;
  level = 0.5;
  private announced = false;
  private lastActiveLevel = 0.5;

  /** iOS brings it up to date only for an active session. */
  volume = () => {
    if (this.state.audioActive || this.ownSession) this.lastActiveLevel = this.level;
    return this.lastActiveLevel;
  };
  isUserOccupied = () => this.userOccupied;
  takeMediaKeys = async (taken: boolean) => void (this.mediaKeysTaken = taken);

  /** Delegate calls come later than the request that caused them, and in order. */
  change(changes: Partial<ChannelState>) {
    const state = (this.state = {...this.state, ...changes});
    if (this.announced) void Promise.resolve().then(() => this.emit('onChange', state));
  }

  async announce() {
    this.announced = true;
    this.change({});
  }

  async join(name: string) {
    this.name = name;
    this.change({joined: true, leftByUser: false});
    this.change({token: `token-${++this.joins}`});
  }

  async leave(leftByUser = false) {
    this.lockScreen = null;
    this.change({joined: false, leftByUser, transmitting: 'no', audioActive: false, token: ''});
  }

  async beginTransmitting(transmitting: ChannelState['transmitting'] = 'app') {
    if (this.inPhoneCall || this.lockScreen !== null || !this.state.joined) {
      return void Promise.resolve().then(() => this.emit('onRefused', {request: 'transmit'}));
    }
    this.category = 'playAndRecord';
    this.change({transmitting});
    this.change({audioActive: true});
  }

  async stopTransmitting() {
    if (this.state.transmitting === 'no') return;
    this.change({transmitting: 'no'});
    this.change({audioActive: false});
  }

  async rename(name: string) {
    this.name = name;
  }

  async setSpeaker(name: string | null) {
    if (this.state.transmitting !== 'no') throw new Error('Half duplex');
    this.lockScreen = name;
    // In the background, a speaker with no push behind it is accepted and never activated.
    const mayActivate = this.state.audioActive || appIsOpen();
    this.change({audioActive: name !== null && mayActivate && !this.inPhoneCall});
  }

  async startOwnSession(records: boolean) {
    if (this.inPhoneCall || !this.allowsOwnSession || (records && !appIsOpen())) {
      throw new Error('Session activation failed');
    }
    this.category = records ? 'playAndRecord' : 'playback';
    this.ownSession = true;
  }

  async endOwnSession(deactivates: boolean) {
    this.category = 'playAndRecord';
    const busy = require('react-native-audio-api').device.running;
    if (deactivates && busy) throw new Error('The session is busy');
    this.ownSession = false;
  }

  async setConnected(connected: boolean) {
    this.connected = connected;
  }

  push(speakerName: string, pushedId = '') {
    this.change({pushCount: this.state.pushCount + 1, pushedId});
    this.change({transmitting: 'no'});
    this.lockScreen = speakerName;
    this.change({audioActive: !this.inPhoneCall});
  }

  phoneCall(inPhoneCall: boolean) {
    this.inPhoneCall = inPhoneCall;
    if (!inPhoneCall) return;
    void this.stopTransmitting();
    this.change({audioActive: false});
    this.emit('onInterrupted');
  }
}

export class RadioServiceStandIn extends Events {
  running: 'shift' | 'location' | null = null;
  notice: string[] = [];
  /** The notification's actions, by label. */
  buttons: Record<string, string> = {};
  hasFocus = false;
  inPhoneCall = false;
  level = 0.5;
  batteryLimited = true;
  keyActions: string[] = [];
  mediaKeysTaken = false;
  /** How long the Bluetooth headset's microphone takes to connect. Null with no headset. */
  headsetDelayMs: number | null = null;
  /** When the route that was asked for comes up. */
  routeAt: number | null = null;

  start = jest.fn(async (onShift: boolean) => {
    this.running = onShift ? 'shift' : 'location';
  });
  show = async (title: string, text: string, actions: string[], labels: string[]) => {
    this.notice = [title, text];
    this.buttons = Object.fromEntries(labels.map((label, at) => [label, actions[at]!]));
  };
  stop = async () => void (this.running = null);
  takeFocus = () => (this.hasFocus = !this.inPhoneCall);
  dropFocus = () => void (this.hasFocus = false);
  volume = () => this.level;
  routeToHeadset = () => {
    if (this.headsetDelayMs !== null) this.routeAt = now() + this.headsetDelayMs;
    return this.routeAt !== null;
  };
  isOnHeadset = () => this.routeAt !== null && now() >= this.routeAt;
  leaveHeadset = () => void (this.routeAt = null);
  takeMediaKeys = async (taken: boolean) => void (this.mediaKeysTaken = taken);
  listenForKeys = async (actions: string[]) => void (this.keyActions = actions);
  isBatteryLimited = () => this.batteryLimited;
  askToLiftBatteryLimit = jest.fn(async () => {});
  setTimer = jest.fn();
}

export class StoreKitStandIn extends Events {
  unfinished: SignedTransaction[] = [];

  listProducts = async () => [
    {id: 'tokens_50', price: '€44.99'},
    {id: 'tokens_10', price: '€9.99'},
  ];
  purchase = jest.fn(async (productId: string): Promise<object> => {
    const signed = {transactionId: String(this.unfinished.length + 1), jws: `jws.${productId}`};
    this.unfinished.push(signed);
    return {status: 'paid', ...signed};
  });
  listUnfinished = async () => this.unfinished;
  finish = async (id: string) => {
    this.unfinished = this.unfinished.filter(({transactionId}) => transactionId !== id);
  };
}

/** A packet is one byte: the peak of its 20 ms of sound, from 0 to 127. A 255 is damage. */
export class OpusStandIn {
  readonly open = new Map<number, {encodes: boolean; outputs: Uint8Array[]}>();
  private lastId = 0;

  openEncoder = () => this.keep(true);
  openDecoder = () => this.keep(false);
  take = (id: number) => this.open.get(id)!.outputs.shift() ?? new Uint8Array();
  close = (id: number) => void this.open.delete(id);

  feed(id: number, input: Uint8Array) {
    const {encodes, outputs} = this.open.get(id)!;
    if (encodes ? input.length !== 1920 : input[0] === 255) throw new Error('Bad input');
    const sound = () => new Uint8Array(new Int16Array(960).fill(input[0]! << 8).buffer);
    const peak = () => Uint8Array.of(Math.max(...new Int16Array(input.buffer)) >> 8);
    outputs.push(encodes ? peak() : sound());
  }

  private keep(encodes: boolean) {
    this.open.set(++this.lastId, {encodes, outputs: []});
    return this.lastId;
  }
}
