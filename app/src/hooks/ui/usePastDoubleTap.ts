import {useEffect, useState} from 'react';

import {DOUBLE_TAP_MS} from 'src/helpers/doubleTap';

/** False while a tap on this component could be the second half of the one that mounted it. */
export function usePastDoubleTap(): boolean {
  const [past, setPast] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setPast(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return past;
}
