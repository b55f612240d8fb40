import type {Clock} from '@jobsite/core/radio';

import {remoteClock} from './remoteClock';

// A hidden tab's own timers slow to one a minute, which would drop the link. A worker's do not.
const worker = new Worker('/timers.worker.js');

export const clock: Clock = remoteClock({
  set: (id, ms) => worker.postMessage({id, ms}),
  onDue: listener => worker.addEventListener('message', ({data}) => listener(data as number)),
});
