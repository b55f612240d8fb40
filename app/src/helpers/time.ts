import {i18n} from '@lingui/core';
import {t} from '@lingui/core/macro';

import {HOUR_MS, MINUTE_MS, SECOND_MS} from '@jobsite/core/protocol';

export const clockTime = (at: string): string =>
  new Date(at).toLocaleTimeString(i18n.locale, {hour: 'numeric', minute: '2-digit'});

/** The time of day, with the date unless it is today's. */
export function shortTime(at: string, now = new Date()): string {
  const date = new Date(at);
  if (date.toDateString() === now.toDateString()) return clockTime(at);
  return date.toLocaleString(i18n.locale, {
    year: date.getFullYear() === now.getFullYear() ? undefined : 'numeric',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
}

/** "4 min ago". Hermes has no `Intl.RelativeTimeFormat`. */
export function describeAge(ageMs: number): string {
  const hours = Math.floor(ageMs / HOUR_MS);
  const minutes = Math.floor(ageMs / MINUTE_MS);
  if (hours > 0) return t`${hours} h ago`;
  return minutes > 0 ? t`${minutes} min ago` : t`just now`;
}

export function describeDuration(durationMs: number): string {
  const seconds = Math.max(1, Math.round(durationMs / SECOND_MS));
  return t`${seconds} s`.replace(' ', '\u00a0');
}
