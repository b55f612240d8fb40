import type {Cancel, Cue} from '@jobsite/core/radio';

import type {RadioServiceModule} from '../../../../modules/radio-service';
import type {AudioGate, AudioUse} from '../types';

interface Hold {
  use: AudioUse;
  onChange(granted: boolean): void;
}

/** Takes audio focus for as long as anything sounds, so that music pauses only for a call. */
export class FocusGate implements AudioGate {
  readonly silentCues: Cue[] = [];
  private readonly holds = new Set<Hold>();

  constructor(private readonly service: RadioServiceModule) {
    service.addListener('onFocusLost', () => {
      const lost = [...this.holds];
      this.holds.clear();
      this.giveBackUnused();
      for (const {onChange} of lost) onChange(false);
    });
  }

  hold(use: AudioUse, onChange: (granted: boolean) => void): Cancel {
    const hold = {use, onChange};
    let released = false;
    // Android refuses focus during a phone call.
    if (this.holds.size > 0 || this.service.takeFocus()) {
      this.holds.add(hold);
      // Tried on each press, because a headset that has just connected may be refused.
      if (use.kind === 'talk') this.service.routeToHeadset(true);
    }
    void Promise.resolve().then(() => released || onChange(this.holds.has(hold)));
    return () => {
      released = true;
      if (this.holds.delete(hold)) this.giveBackUnused();
    };
  }

  private giveBackUnused(): void {
    if (![...this.holds].some(({use}) => use.kind === 'talk')) this.service.routeToHeadset(false);
    if (this.holds.size === 0) this.service.dropFocus();
  }
}
