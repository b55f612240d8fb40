import {useState} from 'react';

import {isKeyed} from '@jobsite/core/radio';
import {useAppSelector} from 'src/redux';
import {selectTalk} from 'src/redux/radioSlice';

/** A transmission's target is fixed at its start, so a button keeps naming that one to the end. */
export function useFixedWhileKeyed<Value>(latest: Value): Value {
  const keyed = useAppSelector(state => isKeyed(selectTalk(state)));
  const [fixed, setFixed] = useState(latest);
  if (!keyed && fixed !== latest) setFixed(latest);
  return keyed ? fixed : latest;
}
