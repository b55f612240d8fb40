/** For work that nobody waits on, and that a later event tries again. */
export function warn(error: unknown): void {
  console.warn(error);
}
