import {warn} from 'src/helpers/warn';

import PushToTalk from '../../../modules/push-to-talk';

export type OwnUse = 'play' | 'record';

/**
 * An audio session of the app's own, for when PushToTalk gives none. It plays as a navigation
 * app's prompts do, mixed over other sound, which is the one kind that iOS starts in the background.
 */
export class OwnSession {
  use: OwnUse | null = null;
  private changing = false;
  /** iOS refused it or took it away. */
  private lost = false;

  constructor(private readonly onChange: () => void) {
    PushToTalk.addListener('onInterrupted', () => {
      if (this.atRest) return;
      this.lost = true;
      onChange();
    });
  }

  /** PushToTalk's category is in place. */
  get atRest(): boolean {
    return this.use === null && !this.changing;
  }

  /** Asking again at once would only be refused again, so each new sound gets one try. */
  allowRetry(): void {
    this.lost = false;
  }

  /** A session that PushToTalk has activated meanwhile is for PushToTalk to deactivate. */
  moveTo(wanted: OwnUse | null, systemHasIt: boolean): void {
    const next = this.lost ? null : wanted;
    if (this.changing || next === this.use) return;
    this.changing = true;
    this.use = null;
    const change = next
      ? PushToTalk.startOwnSession(next === 'record').then(
          () => (this.use = next),
          () => (this.lost = true),
        )
      : PushToTalk.endOwnSession(!systemHasIt).catch(warn);
    void change.then(() => {
      this.changing = false;
      this.onChange();
    });
  }
}
