import type {Cancel} from '@jobsite/core/radio';

import RadioService from '../../../modules/radio-service';
import {clock} from '../clock';

/** After this the press goes ahead on the phone's own microphone. */
const ROUTE_WAIT_MS = 2500;
const LOOK_EVERY_MS = 50;

/** The route to a Bluetooth headset's microphone. It takes a second or two to come up. */
export class HeadsetRoute {
  /** When a route was last given up. */
  closedAt = -Infinity;
  /** The headset hung up, which is what its button does while its microphone is open. */
  onHangUp = (): void => {};
  private phase: 'closed' | 'connecting' | 'connected' | 'phone' = 'closed';
  private cancelLook: Cancel | null = null;

  constructor(private readonly onSettled: () => void) {}

  get connecting(): boolean {
    return this.phase === 'connecting';
  }

  /** Tried on each press, because a headset that has just connected may be refused. */
  open(): void {
    if (this.phase !== 'closed') return;
    this.phase = RadioService.routeToHeadset() ? 'connecting' : 'phone';
    if (this.connecting) this.awaitRoute(ROUTE_WAIT_MS);
  }

  close(): void {
    if (this.phase === 'connecting' || this.phase === 'connected') this.usePhone();
    this.phase = 'closed';
  }

  private awaitRoute(leftMs: number): void {
    this.cancelLook = clock.after(LOOK_EVERY_MS, () => {
      if (RadioService.isOnHeadset()) {
        this.phase = 'connected';
        this.awaitHangUp();
      } else if (leftMs > LOOK_EVERY_MS) return this.awaitRoute(leftMs - LOOK_EVERY_MS);
      else this.usePhone();
      this.onSettled();
    });
  }

  private awaitHangUp(): void {
    this.cancelLook = clock.after(LOOK_EVERY_MS, () => {
      if (RadioService.isOnHeadset()) return this.awaitHangUp();
      this.usePhone();
      this.onHangUp();
    });
  }

  private usePhone(): void {
    this.cancelLook?.();
    this.phase = 'phone';
    this.closedAt = clock.now();
    RadioService.leaveHeadset();
  }
}
