/**
 * Returns a function that asks for `run`. After a quiet spell it runs at once. Requests made in the
 * pause after a run share the next.
 */
export function throttled(pauseMs: () => number, run: () => void): () => void {
  let isWanted = false;
  let isScheduled = false;

  function tick(): void {
    isScheduled = isWanted;
    if (!isWanted) return;
    isWanted = false;
    setTimeout(tick, pauseMs()).unref();
    run();
  }

  return () => {
    isWanted = true;
    if (!isScheduled) setImmediate(tick);
    isScheduled = true;
  };
}
