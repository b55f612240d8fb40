import type {Cancel} from '@jobsite/core/radio';
import {clock} from 'src/platform/clock';

import {radio} from '.';

/** Runs `then` once: as soon as the link is up, or after `limitMs` without it. */
export function whenOnline(limitMs: number, then: () => void): Cancel {
  let cancelTimer = clock.after(limitMs, finish);
  // By way of a timer, so that it never runs in the middle of the radio's own change of state.
  const check = (): void => {
    if (radio.state.link !== 'online') return;
    cancel();
    cancelTimer = clock.after(0, finish);
  };
  const unsubscribe = radio.subscribe(check);
  check();

  function cancel(): void {
    unsubscribe();
    cancelTimer();
  }
  function finish(): void {
    cancel();
    then();
  }
  return cancel;
}
