import {shallowEqual} from 'react-redux';

import type {Cancel} from '@jobsite/core/radio';

import {type RootState, store} from '.';

/**
 * `useEffect` for code with no screen. The effect runs now and on each change of the selected
 * value, after its last run has been undone, so no path leaves the GPS or a service running.
 */
export function follow<Value>(
  select: (state: RootState) => Value,
  effect: (value: Value) => Cancel | void,
): void {
  let last: {value: Value; undo: Cancel | void} | undefined;
  let running = false;
  const check = (): void => {
    // An effect may dispatch. What it changed is looked at once it has returned.
    if (running) return;
    const value = select(store.getState());
    if (last && shallowEqual(value, last.value)) return;
    running = true;
    try {
      last?.undo?.();
      last = {value, undo: effect(value)};
    } finally {
      running = false;
    }
    check();
  };
  store.subscribe(check);
  check();
}
