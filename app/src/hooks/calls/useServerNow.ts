import {useEffect, useReducer} from 'react';

import {SECOND_MS} from '@jobsite/core/protocol';
import {useOnScreen} from 'src/hooks/map/useOnScreen';
import {radio} from 'src/socket/radio';

const AGE_TICK_MS = 10 * SECOND_MS;

/** The server's time, redrawn every `tickMs` while the screen can be seen, as far as `until`. */
export function useServerNow(tickMs = AGE_TICK_MS, until = Infinity): number {
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  const now = radio.serverNow();
  const ticking = useOnScreen() && now < until;
  useEffect(() => {
    if (!ticking) return;
    const timer = setInterval(redraw, tickMs);
    return () => clearInterval(timer);
  }, [ticking, tickMs, until]);
  return now;
}
