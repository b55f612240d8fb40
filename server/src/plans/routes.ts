import type {planRoutes as contract} from '@jobsite/core/protocol';

import type {Handlers} from '../http/handlers';
import type {Context} from '../rooms/context';

export function planRoutes(_context: Context): Handlers<keyof typeof contract> {
  return {};
}
