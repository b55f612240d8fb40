import type {Clock} from '@jobsite/core/radio';

/** Timers kept outside the main JavaScript thread. They report back by id. */
export interface RemoteTimers {
  set(id: number, ms: number): void;
  onDue(listener: (id: number) => void): void;
}

export function remoteClock(timers: RemoteTimers): Clock {
  const waiting = new Map<number, () => void>();
  let lastId = 0;
  timers.onDue(id => {
    const run = waiting.get(id);
    waiting.delete(id);
    run?.();
  });
  return {
    now: () => Date.now(),
    after(ms, run) {
      const id = ++lastId;
      waiting.set(id, run);
      timers.set(id, Math.max(0, Math.ceil(ms)));
      return () => void waiting.delete(id);
    },
  };
}
