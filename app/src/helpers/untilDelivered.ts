import NetInfo from '@react-native-community/netinfo';

import {SECOND_MS} from '@jobsite/core/protocol';
import type {Cancel} from '@jobsite/core/radio';
import {clock} from 'src/platform/clock';

const FIRST_WAIT_MS = SECOND_MS;
const LONGEST_WAIT_MS = 30 * SECOND_MS;

/** Sends now, and after a failure again: ever more slowly, and whenever the network changes. */
export function untilDelivered(send: () => Promise<unknown>): Cancel {
  let waitMs = FIRST_WAIT_MS;
  let cancelWait: Cancel | null = null;
  let stopped = false;
  const unsubscribe = NetInfo.addEventListener(() => cancelWait && attempt());

  function attempt(): void {
    cancelWait?.();
    cancelWait = null;
    send().then(stop, () => {
      if (stopped) return;
      cancelWait = clock.after(waitMs, attempt);
      waitMs = Math.min(2 * waitMs, LONGEST_WAIT_MS);
    });
  }
  function stop(): void {
    stopped = true;
    cancelWait?.();
    unsubscribe();
  }

  attempt();
  return stop;
}
