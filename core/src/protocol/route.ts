import type * as z from 'zod';

export interface Route {
  /** The method and path. A path has one parameter at most, named `:id`. */
  call: `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;
  summary: string;
  /** Needs no session token. */
  open?: true;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The largest file that the body may carry, in base64. */
  uploadBytes?: number;
  /** Absent for a 204, or a file. */
  reply?: z.ZodType;
  /** The media type of a reply that is a file. */
  file?: string;
}
