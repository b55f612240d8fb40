import {setImmediate as nextTurn} from 'node:timers/promises';

/** Returns a wait that lets one caller through each turn of the event loop, so voice goes between. */
export function oneATurn(): () => Promise<void> {
  let last = Promise.resolve();
  return () => (last = last.then(() => nextTurn()));
}
