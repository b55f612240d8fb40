export const clockTime = (at: string): string =>
  new Date(at).toLocaleTimeString([], {hour: 'numeric', minute: '2-digit'});

/** The time of day, with the date unless it is today's. */
export function shortTime(at: string, now = new Date()): string {
  const date = new Date(at);
  if (date.toDateString() === now.toDateString()) return clockTime(at);
  const year = date.getFullYear() === now.getFullYear() ? undefined : 'numeric';
  return `${date.toLocaleDateString([], {year, month: 'short', day: 'numeric'})}, ${clockTime(at)}`;
}
