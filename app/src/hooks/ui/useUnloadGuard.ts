/** A phone has no page to close. */
export function useUnloadGuard(_dirty: boolean): void {}
