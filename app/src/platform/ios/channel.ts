import {AudioManager} from 'react-native-audio-api';

import {SECOND_MS} from '@jobsite/core/protocol';
import type {Cancel, Cue} from '@jobsite/core/radio';
import {warn} from 'src/helpers/warn';

import PushToTalk, {type ChannelState} from '../../../modules/push-to-talk';
import {clock} from '../clock';
import type {AudioGate, AudioUse} from '../types';
import {OwnSession, type OwnUse} from './ownSession';

/** How long a push's speaker stays up with no call behind it: time enough to connect. */
const PUSH_WAIT_MS = 8 * SECOND_MS;
/** In the background PushToTalk may activate only for a push, and says nothing if it will not. */
const ACTIVATION_WAIT_MS = 700;
/** Stands for the speaker that a push put up, whatever the name. */
const FROM_PUSH = Symbol('push');

export interface ChannelOwner {
  onChange(state: ChannelState, before: ChannelState): void;
  /** Whether the socket has already brought the whole of a call. */
  isOver(transmissionId: string): boolean;
  /** A push took the microphone from the user. */
  onCutOff(): void;
  /** The title of a call that is playing without PushToTalk, then null. */
  onOwnPlayback(title: string | null): void;
}

interface Hold {
  use: AudioUse;
  granted: boolean;
  /** It has waited long enough for PushToTalk. */
  overdue: boolean;
  /** A talk that a button outside the app began. */
  byButton: boolean;
  onChange(granted: boolean): void;
}

const titleOf = (hold: Hold | undefined): string | null =>
  hold && hold.use.kind !== 'talk' ? hold.use.title : null;

/** Turns the radio's wish to talk or listen into PushToTalk requests. The channel is half duplex. */
class Channel implements AudioGate {
  readonly silentCues: Cue[] = ['go_ahead', 'end', 'countdown'];

  state: ChannelState = {
    ready: false,
    joined: false,
    leftByUser: false,
    transmitting: 'no',
    audioActive: false,
    token: '',
    pushCount: 0,
    pushedId: '',
  };

  private owner: ChannelOwner | null = null;
  private readonly holds = new Set<Hold>();
  private readonly ownSession = new OwnSession(() => this.settle());
  private ownPlayback: string | null = null;
  private speaker: string | typeof FROM_PUSH | null = null;
  private settingSpeaker = false;
  private requested: 'begin' | 'stop' | null = null;
  /** The talk hold that has had its one transmission. */
  private served: Hold | null = null;
  private cancelPushWait: Cancel | null = null;

  start(owner: ChannelOwner): void {
    this.owner = owner;
    // The library would otherwise activate the session itself, behind PushToTalk's back.
    AudioManager.disableSessionManagement();
    PushToTalk.addListener('onChange', state => {
      const before = this.state;
      const wasSending = this.sending;
      this.state = state;
      if (state.transmitting !== before.transmitting || !state.joined) this.requested = null;
      if (!state.joined) this.speaker = null;
      if (state.pushCount > before.pushCount) {
        this.awaitPushedCall();
        if (wasSending) this.cutOff();
      }
      owner.onChange(state, before);
      this.settle();
    });
    PushToTalk.addListener('onRefused', ({request}) => {
      if (request === 'transmit' && this.requested === 'begin') this.talkRefused();
    });
    PushToTalk.announce().catch(warn);
  }

  hold(use: AudioUse, onChange: (granted: boolean) => void): Cancel {
    const {transmitting} = this.state;
    const byButton = transmitting === 'system' || transmitting === 'headset';
    const hold = {use, onChange, byButton, granted: false, overdue: false};
    this.holds.add(hold);
    const cancelWait = clock.after(ACTIVATION_WAIT_MS, () => {
      if (hold.granted) return;
      hold.overdue = true;
      this.ownSession.allowRetry();
      this.settle();
    });
    if (use.kind !== 'tone') this.endPushWait();
    this.settleSoon();
    return () => {
      cancelWait();
      if (!this.holds.delete(hold)) return;
      if (use.kind === 'talk' && !this.find('talk')) this.stopTransmitting();
      this.settleSoon();
    };
  }

  isAudible(): boolean {
    // A mixed session may be let in under a phone call, where nobody is listening to it.
    if (this.ownSession.use === 'play' && !this.state.audioActive && PushToTalk.isUserOccupied()) {
      return false;
    }
    return PushToTalk.volume() > 0;
  }

  /** With no active session, iOS repeats whatever the last one had. */
  volume(): number | null {
    return this.state.audioActive || this.ownSession.use ? PushToTalk.volume() : null;
  }

  stopTransmitting(): void {
    if (!this.sending) return;
    this.requested = 'stop';
    PushToTalk.stopTransmitting().catch(warn);
  }

  private get sending(): boolean {
    return this.state.transmitting !== 'no' && this.requested !== 'stop';
  }

  private find(kind: AudioUse['kind']): Hold | undefined {
    return [...this.holds].findLast(({use}) => use.kind === kind);
  }

  private settleSoon(): void {
    void Promise.resolve().then(() => this.settle());
  }

  private settle(): void {
    const talk = this.find('talk');
    const heard = this.find('listen') ?? (talk ? undefined : this.find('tone'));
    const {audioActive, transmitting} = this.state;
    this.ownSession.moveTo(this.wantedOwnUse(talk, heard), audioActive || transmitting !== 'no');
    this.request(talk, titleOf(heard));
    this.tellHolders();
  }

  private wantedOwnUse(talk: Hold | undefined, heard: Hold | undefined): OwnUse | null {
    const {joined, transmitting, audioActive} = this.state;
    if (talk?.overdue && !joined) return 'record';
    if (!heard || transmitting !== 'no') return null;
    const overdue = [...this.holds].some(hold => hold.overdue && hold !== talk);
    return this.ownSession.use ?? (overdue && !audioActive ? 'play' : null);
  }

  /** Makes the one request that brings PushToTalk nearer to what is wanted. */
  private request(talk: Hold | undefined, title: string | null): void {
    const {joined, transmitting} = this.state;
    if (transmitting !== 'no') {
      if (talk && this.sending) this.served = talk;
      // Granted after the button was let go.
      else if (transmitting === 'app') this.stopTransmitting();
    } else if (joined && !this.settingSpeaker && !this.requested) {
      if (this.speaker !== title) {
        if (!this.cancelPushWait) this.setSpeaker(title);
      } else if (talk && talk !== this.served && title === null && this.ownSession.atRest) {
        this.requested = 'begin';
        PushToTalk.beginTransmitting().catch(() => this.talkRefused());
      }
    }
  }

  private tellHolders(): void {
    for (const hold of [...this.holds]) {
      // A button's release is a release, so the last syllable is still sent.
      if (hold === this.served && hold.byButton && !this.sending) continue;
      const granted = this.allows(hold.use);
      if (granted === hold.granted || !this.holds.has(hold)) continue;
      hold.granted = granted;
      hold.onChange(granted);
    }
    const ownPlayback = this.ownSession.use ? titleOf(this.find('listen')) : null;
    if (ownPlayback === this.ownPlayback) return;
    this.ownPlayback = ownPlayback;
    this.owner?.onOwnPlayback(ownPlayback);
  }

  private allows(use: AudioUse): boolean {
    const own = this.ownSession.use;
    if (own) return use.kind !== 'talk' || own === 'record';
    if (!this.state.audioActive) return false;
    if (this.state.transmitting === 'no') return use.kind !== 'talk' && this.speaker !== null;
    return this.sending && (use.kind === 'tone' ? use.soundsWhileTalking : use.kind === 'talk');
  }

  private setSpeaker(title: string | null): void {
    this.speaker = title;
    this.settingSpeaker = true;
    void PushToTalk.setSpeaker(title)
      .catch(warn)
      .then(() => {
        this.settingSpeaker = false;
        this.settle();
      });
  }

  private talkRefused(): void {
    this.requested = null;
    this.endTalk();
    this.settleSoon();
  }

  /** A push has to be answered with a speaker, so the native side has asked to stop already. */
  private cutOff(): void {
    if (this.sending) this.requested = 'stop';
    this.endTalk();
    this.owner?.onCutOff();
  }

  private endTalk(): void {
    this.served = this.find('talk') ?? null;
    if (!this.served) return;
    this.served.granted = false;
    this.served.onChange(false);
  }

  /** A speaker left up blocks talking, so it is kept only for a call that has yet to come. */
  private awaitPushedCall(): void {
    this.speaker = FROM_PUSH;
    this.endPushWait();
    if (this.find('listen') || this.owner?.isOver(this.state.pushedId)) return;
    this.cancelPushWait = clock.after(PUSH_WAIT_MS, () => {
      this.endPushWait();
      this.settle();
    });
  }

  private endPushWait(): void {
    this.cancelPushWait?.();
    this.cancelPushWait = null;
  }
}

export const channel = new Channel();
