import {AudioManager} from 'react-native-audio-api';

import {SECOND_MS} from '@jobsite/core/protocol';
import type {Cancel, Cue} from '@jobsite/core/radio';
import {warn} from 'src/helpers/warn';

import PushToTalk, {type ChannelState} from '../../../../modules/push-to-talk';
import {clock} from '../../clock';
import type {AudioGate, AudioUse} from '../types';

/** How long a push's speaker stays up with no call behind it: time enough to connect. */
export const PUSH_WAIT_MS = 8 * SECOND_MS;
/** Stands for the speaker that a push put up, whatever the name. */
const FROM_PUSH = Symbol('push');

interface Hold {
  use: AudioUse;
  granted: boolean;
  /** A talk that the system's button began. */
  byButton: boolean;
  onChange(granted: boolean): void;
}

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
  };

  private readonly holds = new Set<Hold>();
  private speaker: string | typeof FROM_PUSH | null = null;
  private settingSpeaker = false;
  private requested: 'begin' | 'stop' | null = null;
  /** The talk hold that has had its one transmission. */
  private served: Hold | null = null;
  private cancelPushWait: Cancel | null = null;

  start(onChange: (state: ChannelState, before: ChannelState) => void): void {
    // Only iOS may activate the session, and the library otherwise does.
    AudioManager.disableSessionManagement();
    PushToTalk.addListener('onChange', state => {
      const before = this.state;
      this.state = state;
      if (state.transmitting !== before.transmitting || !state.joined) this.requested = null;
      if (!state.joined) this.speaker = null;
      if (state.pushCount > before.pushCount) this.awaitPushedCall();
      onChange(state, before);
      this.settle();
    });
    PushToTalk.addListener('onRefused', ({request}) => {
      if (request === 'transmit' && this.requested === 'begin') this.talkRefused();
    });
    PushToTalk.announce().catch(warn);
  }

  hold(use: AudioUse, onChange: (granted: boolean) => void): Cancel {
    const hold = {use, onChange, granted: false, byButton: this.state.transmitting === 'system'};
    this.holds.add(hold);
    this.endPushWait();
    this.settleSoon();
    return () => {
      if (!this.holds.delete(hold)) return;
      if (use.kind === 'talk' && !this.find('talk')) this.stopTransmitting();
      this.settleSoon();
    };
  }

  stopTransmitting(): void {
    if (this.state.transmitting === 'no' || this.requested === 'stop') return;
    this.requested = 'stop';
    PushToTalk.stopTransmitting().catch(warn);
  }

  private find(kind: AudioUse['kind']): Hold | undefined {
    return [...this.holds].findLast(({use}) => use.kind === kind);
  }

  private settleSoon(): void {
    void Promise.resolve().then(() => this.settle());
  }

  /** Makes the one request that brings iOS nearer to what is wanted, then tells the holders. */
  private settle(): void {
    const {joined, transmitting, audioActive} = this.state;
    const talk = this.find('talk');
    const heard = this.find('listen') ?? (talk ? undefined : this.find('tone'));
    const title = heard && 'title' in heard.use ? heard.use.title : null;

    if (transmitting !== 'no') {
      if (talk && this.requested !== 'stop') this.served = talk;
      // Granted after the button was let go.
      else if (transmitting === 'app') this.stopTransmitting();
    } else if (joined && !this.settingSpeaker && !this.requested) {
      if (this.speaker !== title) {
        if (!this.cancelPushWait) this.setSpeaker(title);
      } else if (talk && talk !== this.served && title === null) {
        this.requested = 'begin';
        PushToTalk.beginTransmitting().catch(() => this.talkRefused());
      }
    }

    const sending = transmitting !== 'no' && this.requested !== 'stop';
    const receiving = transmitting === 'no' && this.speaker !== null;
    for (const hold of [...this.holds]) {
      // A system button's release is a release, so the last syllable is still sent.
      if (hold === this.served && hold.byButton && !sending) continue;
      const granted = audioActive && (hold.use.kind === 'talk' ? sending : receiving);
      if (granted === hold.granted || !this.holds.has(hold)) continue;
      hold.granted = granted;
      hold.onChange(granted);
    }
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
    this.served = this.find('talk') ?? null;
    this.served?.onChange(false);
    this.settleSoon();
  }

  /** A speaker left up blocks talking, so a push whose call never comes is cleared. */
  private awaitPushedCall(): void {
    this.speaker = FROM_PUSH;
    this.endPushWait();
    if (this.holds.size > 0) return;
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
