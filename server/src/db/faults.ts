import {ApiError} from '../http/apiError';

/** The store could not do a statement that had nothing wrong with it. */
export class DatabaseAway extends ApiError {
  constructor(cause: unknown) {
    super(503, 'unavailable', 'The database is not available. Try again shortly.', cause);
  }
}

/** SQLite's names, and PostgreSQL's classes for bad data, a broken constraint and bad SQL. */
const STATEMENT_FAULT = /^(SQLITE_(CONSTRAINT|ERROR|TOOBIG)|22|23|42|54)/;
const DEADLOCK = '40P01';

const codeOf = (error: unknown): string => (error as NodeJS.ErrnoException | undefined)?.code ?? '';

export const faultOf = (error: unknown): unknown =>
  STATEMENT_FAULT.test(codeOf(error)) ? error : new DatabaseAway(error);

export const isDeadlock = (error: unknown): boolean =>
  error instanceof DatabaseAway && codeOf(error.cause) === DEADLOCK;
