import {i18n} from '@lingui/core';
import {plural, t} from '@lingui/core/macro';
import * as z from 'zod';

import {LIMITS, type Site, moveInput} from '@jobsite/core/protocol';

/** "1 token", "2,000 tokens". */
export const tokenCount = (count: number): string =>
  plural(count, {one: '# token', other: '# tokens'});

/** Tokens are whole, so a mark before three digits parts thousands, in any region's writing. */
const GROUPED = /^[1-9]\d{0,2}(?:[,.'’\s]\d{2,3})*[,.'’\s]\d{3}$/;

/** Anything but a whole number is left for the schema to refuse. */
function parseCount(typed: string): number {
  const text = typed.normalize('NFKC').trim();
  const digits = GROUPED.test(text) ? text.replace(/\D/g, '') : text;
  return /^[-+]?\d+$/.test(digits) ? Number(digits) : NaN;
}

function tooMany(): string {
  const most = i18n.number(LIMITS.tokensPerMove);
  return t`Move at most ${most} tokens at a time`;
}

/** A number of tokens to move, as it is typed. */
export const typedAmount = z
  .string()
  .transform(parseCount)
  .refine(count => !(count > LIMITS.tokensPerMove), {error: tooMany})
  .pipe(moveInput.shape.amount);

/** Most pressing first: workers are waiting; too few for another day like today; none yet. */
export const TOKEN_NEEDS = ['out', 'low', 'none'] as const;
export type TokenNeed = (typeof TOKEN_NEEDS)[number];

/** Why a foreman should top a site up, if they should. */
export function tokenNeed(site: Site): TokenNeed | null {
  if (site.role !== 'foreman' || site.status !== 'live') return null;
  if (site.outOfTokens) return 'out';
  if (site.tokenBalance < site.usedToday) return 'low';
  return site.tokenBalance === 0 ? 'none' : null;
}
