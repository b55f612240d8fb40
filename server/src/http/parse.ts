import type * as z from 'zod';

import {ApiError} from './apiError';

export function parse<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const {path, message} = result.error.issues[0]!;
  throw new ApiError(400, 'invalid', path.length > 0 ? `${path.join('.')}: ${message}` : message);
}
