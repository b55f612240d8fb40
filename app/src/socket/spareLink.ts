import {useCallback} from 'react';

import {type RootState, store, useAppSelector} from 'src/redux';

/** A call that begins meanwhile waits behind one request: a second's worth at 64 kbit/s. */
const REQUEST_BYTES = {narrow: 8 * 1024, wide: 64 * 1024};

/** These come from the phone's cache, and cost the link nothing. */
const loadedUrls = new Set<string>();

const selectInCall = ({radio}: RootState): boolean =>
  radio.talk.phase !== 'idle' || radio.speechHeld || radio.talker?.source === 'live';

const selectPicturesHeld = (state: RootState): boolean =>
  state.radio.signal !== 'good' && selectInCall(state);

/** A large download waits out any call. Resolves to how many bytes to ask for. */
export function whenLinkIsSpare(): Promise<number> {
  return new Promise(resolve => {
    const check = (): void => {
      const state = store.getState();
      if (selectInCall(state)) return;
      unsubscribe();
      resolve(state.radio.signal === 'good' ? REQUEST_BYTES.wide : REQUEST_BYTES.narrow);
    };
    const unsubscribe = store.subscribe(check);
    check();
  });
}

export interface Picture {
  /** Null while the picture has to wait. */
  url: string | null;
  onLoad(): void;
}

/** Holds back a picture that has yet to be downloaded, while speech needs the link. */
export function usePicture(url: string | null | undefined): Picture {
  const mustWait = useAppSelector(
    state => !url || (selectPicturesHeld(state) && !loadedUrls.has(url)),
  );
  const onLoad = useCallback(() => {
    if (url) loadedUrls.add(url);
  }, [url]);
  return {url: mustWait ? null : url!, onLoad};
}
