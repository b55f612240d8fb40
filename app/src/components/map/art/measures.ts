import type {PinLook, Size, XY} from '@jobsite/core/map';

/** A picture's size, and the point in it that stands on the map. */
export type Frame = Size & XY;

export const LABEL_SIZE = 11;
/** With its pill, a name is about as wide as the gap between two pins. */
const NAME_WIDTH = 66;
const CONTACT: Frame = {width: 76, height: 76, x: 38, y: 34};

/** Inter's widths, near enough to size a label without measuring it. */
export function textWidth(text: string, fontSize: number): number {
  let ems = 0;
  for (const char of text) {
    if (/[ iljI.,'’1]/.test(char)) ems += 0.3;
    else if (/[ftr-]/.test(char)) ems += 0.4;
    else if (/[mwMW]/.test(char) || char > '\u2dff') ems += 0.95;
    else ems += char === char.toLowerCase() ? 0.61 : 0.69;
  }
  return Math.ceil(ems * fontSize);
}

const fits = (text: string, maxWidth: number): boolean => textWidth(text, LABEL_SIZE) <= maxWidth;

/** Cuts the text short, so that it fits with `ending` whole after it. */
export function shorten(text: string, maxWidth = NAME_WIDTH, ending = ''): string {
  if (fits(text + ending, maxWidth)) return text + ending;
  const chars = [...text];
  while (chars.length > 1 && !fits(`${chars.join('')}…${ending}`, maxWidth)) chars.pop();
  return `${chars.join('').trimEnd()}…${ending}`;
}

/** The last word tells namesakes apart, so the first gives way before it does. */
export function shortenName(name: string): string {
  const space = name.lastIndexOf(' ');
  if (space < 0 || fits(name, NAME_WIDTH)) return shorten(name);
  const [given, last] = [name.slice(0, space), name.slice(space)];
  return last.length <= 4 ? shorten(given, NAME_WIDTH, last) : shorten(`${[...given][0]}.${last}`);
}

export function frameOf(look: PinLook): Frame {
  if (look.kind === 'fence') return {width: 240, height: 24, x: 120, y: 12};
  if (look.kind === 'spot') {
    const half = Math.ceil(textWidth(look.name, LABEL_SIZE) / 2) + 8;
    return {width: 2 * half, height: 32, x: half, y: 27};
  }
  if (look.kind === 'dropped') return {width: 36, height: 46, x: 18, y: 43};
  return look.kind === 'own' ? {width: 40, height: 40, x: 20, y: 20} : CONTACT;
}
