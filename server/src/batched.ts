import {setImmediate as nextTurn} from 'node:timers/promises';

interface Waiting<Item, Result> extends PromiseWithResolvers<Result> {
  item: Item;
}

/**
 * Lets calls that wait together under one key share one `run`, which returns a result for each
 * item. A call that finds nothing under way for its key waits for no other.
 */
export function batched<Item, Result>(
  mostAtOnce: number,
  run: (items: Item[]) => Promise<(Result | Promise<Result>)[]>,
): (item: Item, key?: string) => Promise<Result> {
  const queues = new Map<string, Waiting<Item, Result>[]>();

  async function drain(key: string, queue: Waiting<Item, Result>[]): Promise<void> {
    queues.set(key, queue);
    await nextTurn();
    while (queue.length > 0) {
      const batch = queue.splice(0, mostAtOnce);
      await run(batch.map(({item}) => item)).then(
        results => batch.forEach(({resolve}, index) => resolve(results[index]!)),
        (error: unknown) => batch.forEach(({reject}) => reject(error)),
      );
    }
    queues.delete(key);
  }

  return (item, key = '') => {
    const waiting = {item, ...Promise.withResolvers<Result>()};
    const queue = queues.get(key);
    if (queue) queue.push(waiting);
    else void drain(key, [waiting]);
    return waiting.promise;
  };
}
