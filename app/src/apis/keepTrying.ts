import {SECOND_MS} from '@jobsite/core/protocol';

import {TIMEOUT_MS} from './client';
import {isUnanswered, unreachable} from './errors';

/** Repeats a call that gets no answer, as at the edge of coverage, until the usual timeout. */
export function keepTrying<Reply>(call: () => Promise<Reply>): Promise<Reply> {
  let expired = false;
  let retry: ReturnType<typeof setTimeout>;
  let deadline: ReturnType<typeof setTimeout>;
  return new Promise<Reply>((resolve, reject) => {
    deadline = setTimeout(() => {
      expired = true;
      reject(unreachable());
    }, TIMEOUT_MS);
    const attempt = (): void =>
      void call().then(resolve, (error: unknown) => {
        if (isUnanswered(error) && !expired) retry = setTimeout(attempt, SECOND_MS);
        else reject(error);
      });
    attempt();
  }).finally(() => {
    clearTimeout(deadline);
    clearTimeout(retry);
  });
}
