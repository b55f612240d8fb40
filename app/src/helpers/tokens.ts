import * as z from 'zod';

import {moveInput} from '@jobsite/core/protocol';

/** "1,000" and "1 000" are a thousand. Anything but digits is left for the schema to refuse. */
function parseCount(text: string): number {
  const digits = text.trim().replace(/[,\s](?=\d{3}(\D|$))/g, '');
  return /^-?\d+$/.test(digits) ? Number(digits) : NaN;
}

/** A number of tokens to move, as it is typed. */
export const typedAmount = z.string().transform(parseCount).pipe(moveInput.shape.amount);
