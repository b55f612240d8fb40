interface Slice {
  length: number;
  /** Without one, the next slice comes in the loop's next turn. */
  pauseMs?: number;
}

/** Between half a millisecond and one, whether each item is written to or only looked at. */
export const SLICE = {
  writes: {length: 50},
  /** Back to back, they would take half the loop from a large call, which then catches up slowly. */
  checks: {length: 100, pauseMs: 8},
} satisfies Record<string, Slice>;

/**
 * Visits the items in order, and lets other work have the loop after each slice. The first slice is
 * visited at once, which is the whole of a small crew. Returns a function that hurries the rest.
 */
export function inSlices<Item>(
  items: Iterable<Item>,
  {length, pauseMs}: Slice,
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
    if (!job) return;
    if (pauseMs) setTimeout(visitNext, pauseMs, length).unref();
    else setImmediate(() => visitNext(length));
  }
  visitNext(length);
  return () => visitNext(Infinity);
}
