import type {PinLook, Size, XY} from '@jobsite/core/map';

/** A picture's size, and the point in it that stands on the map. */
export type Frame = Size & XY;

export const LABEL_SIZE = 11;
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

/** The last word tells namesakes apart, so the first gives way before it does. */
export function shorten(text: string, maxWidth: number): string {
  const fits = (candidate: string): boolean => textWidth(candidate, LABEL_SIZE) <= maxWidth;
  const cut = (word: string, before: string, after: string): string => {
    const chars = [...word];
    while (chars.length > 1 && !fits(`${before}${chars.join('')}…${after}`)) chars.pop();
    return `${before}${chars.join('').trimEnd()}…${after}`;
  };
  if (fits(text)) return text;
  const space = text.lastIndexOf(' ');
  if (space < 0) return cut(text, '', '');
  const [head, tail] = [text.slice(0, space), text.slice(space + 1)];
  if (tail.length <= 3) return cut(head, '', ` ${tail}`);
  const initial = `${[...head][0]}. `;
  return fits(initial + tail) ? initial + tail : cut(tail, initial, '');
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
