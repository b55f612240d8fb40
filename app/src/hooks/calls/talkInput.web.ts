import type {MouseEvent} from 'react';
import type {ViewProps} from 'react-native';

import type {Cancel} from '@jobsite/core/radio';

/** The space bar talks, except in a text field or a sheet. Enter still works every button. */
export function onTalkKey(onDown: () => void, onUp: () => void): Cancel {
  let held = false;
  const onKey = (event: KeyboardEvent): void => {
    if (event.code !== 'Space') return;
    const down = event.type === 'keydown';
    const elsewhere = (event.target as Element).closest?.('input, textarea, [aria-modal]');
    if (!held && (elsewhere || !down || event.repeat)) return;
    event.preventDefault();
    event.stopPropagation();
    if (down === held) return;
    held = down;
    (down ? onDown : onUp)();
  };
  const stop = new AbortController();
  const options = {capture: true, signal: stop.signal};
  window.addEventListener('keydown', onKey, options);
  window.addEventListener('keyup', onKey, options);
  window.addEventListener('blur', () => (held = false), {signal: stop.signal});
  return () => stop.abort();
}

/** The release of a key or a mouse button would go to another window. */
export function onAttentionLost(listener: () => void): Cancel {
  window.addEventListener('blur', listener);
  return () => window.removeEventListener('blur', listener);
}

/** The click that follows a touch would land on a sheet that the press opened, and close it. */
function swallowTrailingClick(): void {
  const swallow = (event: UIEvent): void => void (event.detail > 0 && event.stopPropagation());
  const options = {capture: true, once: true};
  window.addEventListener('click', swallow, options);
  // A long touch is followed by no click.
  window.addEventListener(
    'pointerdown',
    () => window.removeEventListener('click', swallow, options),
    options,
  );
}

export const talkButtonProps = (onActivate: () => void): ViewProps =>
  ({
    onContextMenu: (event: MouseEvent) => event.preventDefault(),
    onTouchEnd: swallowTrailingClick,
    // A click with no pointer comes from the Enter key or a screen reader.
    onClick: (event: MouseEvent) => event.detail === 0 && onActivate(),
    style: {touchAction: 'none', userSelect: 'none', cursor: 'pointer'},
  }) as ViewProps;
