import {type Logger, pino} from 'pino';

import type {Settings} from './settings';

/** Only these fields, since errors also carry recipients, query values and request headers. */
function describe(error: unknown): object {
  if (!(error instanceof Error)) return {message: String(error)};
  const {name, message, code, stack, cause} = error as NodeJS.ErrnoException;
  return {name, message, code, stack, cause: cause === undefined ? undefined : describe(cause)};
}

export function createLogger({logLevel}: Settings): Logger {
  return pino({level: logLevel, serializers: {err: describe}});
}
