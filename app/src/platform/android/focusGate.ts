import type {Cancel, Cue} from '@jobsite/core/radio';

import RadioService from '../../../modules/radio-service';
import type {AudioGate, AudioUse} from '../types';
import {HeadsetRoute} from './headsetRoute';

interface Hold {
  use: AudioUse;
  granted: boolean;
  onChange(granted: boolean): void;
}

/** Takes audio focus for as long as anything sounds, so that music pauses only for a call. */
class FocusGate implements AudioGate {
  readonly silentCues: Cue[] = [];
  readonly headset = new HeadsetRoute(() => this.settle());
  hasFocus = false;
  private readonly holds = new Set<Hold>();

  constructor() {
    RadioService.addListener('onFocusLost', () => this.refuseAll());
  }

  hold(use: AudioUse, onChange: (granted: boolean) => void): Cancel {
    const hold = {use, onChange, granted: false};
    this.holds.add(hold);
    // Android refuses focus during a phone call.
    this.hasFocus ||= RadioService.takeFocus();
    if (this.hasFocus && use.kind === 'talk') this.headset.open();
    void Promise.resolve().then(() => this.settle());
    return () => this.release(hold);
  }

  isAudible(): boolean {
    return RadioService.volume() > 0;
  }

  private settle(): void {
    if (!this.hasFocus) return this.refuseAll();
    for (const hold of [...this.holds]) {
      const waits = hold.use.kind === 'talk' && this.headset.connecting;
      if (hold.granted || waits || !this.holds.has(hold)) continue;
      hold.granted = true;
      hold.onChange(true);
    }
  }

  private refuseAll(): void {
    const refused = [...this.holds];
    for (const hold of refused) this.release(hold);
    for (const {onChange} of refused) onChange(false);
  }

  private release(hold: Hold): void {
    if (!this.holds.delete(hold)) return;
    if (![...this.holds].some(({use}) => use.kind === 'talk')) this.headset.close();
    if (this.holds.size > 0) return;
    this.hasFocus = false;
    RadioService.dropFocus();
  }
}

export const focusGate = new FocusGate();
