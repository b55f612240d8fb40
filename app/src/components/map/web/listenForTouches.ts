import type L from 'leaflet';

import type {AdapterProps} from '../types';

type Handlers = Pick<AdapterProps, 'onPress' | 'onPinPress' | 'onLongPress' | 'onPinLongPress'>;

const LONG_PRESS_MS = 500;
const SLOP_PX = 10;

const pinKeyOf = ({target}: Event): string | undefined =>
  (target as Element).closest<HTMLElement>('[data-pin]')?.dataset.pin;

/** Taps and long-presses by finger, mouse or keyboard. Returns how to stop. */
export function listenForTouches(map: L.Map, handlers: () => Handlers): () => void {
  const stop = new AbortController();
  const options = {signal: stop.signal};
  const container = map.getContainer();
  let down: PointerEvent | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const cancel = (): void => {
    clearTimeout(timer);
    down = null;
  };
  const longPress = (event: MouseEvent): void => {
    cancel();
    const key = pinKeyOf(event);
    if (key) handlers().onPinLongPress(key);
    else handlers().onLongPress(map.mouseEventToLatLng(event).wrap());
  };

  container.addEventListener(
    'pointerdown',
    event => {
      cancel();
      if (!event.isPrimary) return;
      down = event;
      timer = setTimeout(() => longPress(event), LONG_PRESS_MS);
    },
    options,
  );
  container.addEventListener(
    'pointermove',
    ({clientX, clientY}) => {
      if (down && Math.hypot(clientX - down.clientX, clientY - down.clientY) > SLOP_PX) cancel();
    },
    options,
  );
  container.addEventListener('pointercancel', cancel, options);
  container.addEventListener('pointerup', () => clearTimeout(timer), options);
  container.addEventListener(
    'contextmenu',
    event => {
      event.preventDefault();
      if (down) longPress(event);
    },
    options,
  );
  container.addEventListener(
    'click',
    event => {
      // A click with no pointer comes from a keyboard or a screen reader.
      if (!down && event.detail > 0) return;
      // The pin that the finger landed on, though it may have glided on since.
      const key = pinKeyOf(down ?? event);
      cancel();
      if (key) handlers().onPinPress(key);
      else {
        const {lat, lng} = map.mouseEventToLatLng(event).wrap();
        handlers().onPress({lat, lng});
      }
    },
    options,
  );
  // Lifting the finger after a long-press would click on the sheet that it opened.
  container.addEventListener(
    'touchend',
    event => {
      if (!down && event.cancelable) event.preventDefault();
    },
    options,
  );

  return () => {
    cancel();
    stop.abort();
  };
}
