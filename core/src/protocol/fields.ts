import * as z from 'zod';

import {LIMITS} from './limits';

export const id = z.guid('Not a valid id').toLowerCase();
export const ids = z.array(id).max(LIMITS.idsPerRequest);
export const timestamp = z.iso.datetime({offset: true, error: 'Not an ISO 8601 time'});
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const colour = z.string().regex(/^#[0-9a-f]{6}$/i, 'Pick a colour');
export const uint16 = z.int().min(0).max(0xffff);

/** Control and direction-override characters could make one name pass for another. */
const PRINTABLE = /^[^\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]*$/u;

/** Spaces, loose accents, and characters that draw nothing, such as the blank of Braille. */
const BLANK = /^[\s\p{M}\p{Default_Ignorable_Code_Point}\u2800]*$/u;

/** Text that shows nothing counts as empty. */
export function line(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .overwrite(text => (BLANK.test(text) ? '' : text))
    .max(maxLength, `Use at most ${maxLength} characters`)
    .regex(PRINTABLE, 'Use one line of plain text');
}

export function listOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString>}> {
  return z.object({items: z.array(item), next: z.string().nullable()});
}

export interface List<Item> {
  items: Item[];
  next: string | null;
}
