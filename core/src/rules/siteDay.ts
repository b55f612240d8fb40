import {MINUTE_MS} from '../protocol';

interface Calendar {
  format: Intl.DateTimeFormat;
  minute: number;
  day: string;
}

// Formatting is slow, a roster asks thousands of times, and days only turn on a whole minute.
const calendars = new Map<string, Calendar>();

/** The date at the site, as `YYYY-MM-DD`. */
export function siteDay({timeZone}: {timeZone: string}, now: number): string {
  const minute = Math.floor(now / MINUTE_MS);
  const known = calendars.get(timeZone);
  if (known?.minute === minute) return known.day;

  const format =
    known?.format ??
    new Intl.DateTimeFormat('en', {timeZone, year: 'numeric', month: '2-digit', day: '2-digit'});
  const parts = Object.fromEntries(format.formatToParts(now).map(part => [part.type, part.value]));
  const day = `${parts.year}-${parts.month}-${parts.day}`;
  calendars.set(timeZone, {format, minute, day});
  return day;
}

/** A later day counts too: moving a pin west can turn the site's calendar back. */
export function isCurrent(day: string | null, site: {timeZone: string}, now: number): boolean {
  return day !== null && day >= siteDay(site, now);
}
