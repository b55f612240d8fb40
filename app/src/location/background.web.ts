/** A closed page cannot be woken, and a hidden one keeps its ordinary watch. */
export function startBackgroundLocation(): void {}
