import {useEffect, useRef, useState} from 'react';

/** Longer than a long-press, and than the gap between taps down a row of faces. */
const HOLD_MS = 1200;

/** Whether a finger or the mouse has just been on the map. `hold` says that it is there now. */
export function useHold(): {held: boolean; hold: () => void} {
  const [held, setHeld] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);
  return {
    held,
    hold() {
      setHeld(true);
      clearTimeout(timer.current);
      timer.current = setTimeout(() => setHeld(false), HOLD_MS);
    },
  };
}
