/**
 * Stand-ins for the native modules, written from each OS's documented order of events. They show
 * that the TypeScript handles those orders. They show nothing about the Swift or the Kotlin.
 */
import type {ChannelState} from '../../../modules/push-to-talk';
import type {SignedTransaction} from '../../../modules/store-kit';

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
  };
  name: string | null = null;
  lockScreen: string | null = null;
  connected: boolean | null = null;
  joins = 0;
  inPhoneCall = false;
  private announced = false;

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

  async beginTransmitting(transmitting: 'app' | 'system' = 'app') {
    if (this.inPhoneCall || this.lockScreen !== null || !this.state.joined) {
      return void Promise.resolve().then(() => this.emit('onRefused', {request: 'transmit'}));
    }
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
    this.change({audioActive: name !== null && !this.inPhoneCall});
  }

  async setConnected(connected: boolean) {
    this.connected = connected;
  }

  push(speakerName: string) {
    void this.stopTransmitting();
    this.change({pushCount: this.state.pushCount + 1});
    void this.setSpeaker(`${speakerName} is talking`);
  }

  phoneCall(inPhoneCall: boolean) {
    this.inPhoneCall = inPhoneCall;
    void this.stopTransmitting();
    this.change({audioActive: false});
  }
}

export class RadioServiceStandIn extends Events {
  running: 'shift' | 'location' | null = null;
  notice: string[] = [];
  hasFocus = false;
  onHeadset = false;
  inPhoneCall = false;
  keyActions: string[] = [];

  start = jest.fn(async (onShift: boolean, ...notice: string[]) => {
    this.running = onShift ? 'shift' : 'location';
    this.notice = notice;
  });
  show = async (...notice: string[]) => void (this.notice = notice);
  stop = async () => void (this.running = null);
  takeFocus = () => (this.hasFocus = !this.inPhoneCall);
  dropFocus = () => void (this.hasFocus = false);
  routeToHeadset = (on: boolean) => void (this.onHeadset = on);
  listenForKeys = async (actions: string[]) => void (this.keyActions = actions);
  askToIgnoreBatteryLimits = jest.fn(async () => {});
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

/** A packet is one byte: the level of its 20 ms of sound, from 0 to 127. A 255 is damage. */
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
    outputs.push(encodes ? Uint8Array.of(input[1]!) : sound());
  }

  private keep(encodes: boolean) {
    this.open.set(++this.lastId, {encodes, outputs: []});
    return this.lastId;
  }
}
