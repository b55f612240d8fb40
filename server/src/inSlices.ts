/** Between half a millisecond and one, whether each item is written to or only looked at. */
export const SLICE = {writes: 50, checks: 100};

/**
 * Visits the items in order, and lets other work have the loop after each slice. The first slice is
 * visited at once, which is the whole of a small crew. Returns a function that hurries the rest.
 */
export function inSlices<Item>(
  items: Iterable<Item>,
  sliceLength: number,
  visit: (item: Item) => void,
): () => void {
  // Let go of at the end, or the function returned would keep a call's audio in memory.
  let job: {unvisited: Iterator<Item>; visit: typeof visit} | null = {
    unvisited: items[Symbol.iterator](),
    visit,
  };
  function visitNext(count: number): void {
    for (let left = count; job && left > 0; left--) {
      const next = job.unvisited.next();
      if (next.done) job = null;
      else job.visit(next.value);
    }
    if (job) setImmediate(() => visitNext(sliceLength));
  }
  visitNext(sliceLength);
  return () => visitNext(Infinity);
}
