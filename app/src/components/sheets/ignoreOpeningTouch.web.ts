import type {View} from 'react-native';

/** A browser clicks whatever is under a lifted finger, even the sheet that its long-press opened. */
export function ignoreOpeningTouch(sheet: View | null): void {
  if (!(sheet instanceof HTMLElement)) return;
  const pressed = new AbortController();
  const untilPressed = {capture: true, signal: pressed.signal};
  sheet.addEventListener('pointerdown', () => pressed.abort(), untilPressed);
  // A click with no pointer comes from a keyboard or a screen reader.
  sheet.addEventListener(
    'click',
    event => event.detail > 0 && event.stopPropagation(),
    untilPressed,
  );
}
