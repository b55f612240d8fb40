import type {PinLook, Size, XY} from '@jobsite/core/map';

/** A picture's size, and the point in it that stands on the map. */
export type Frame = Size & XY;

export const LABEL_SIZE = 11;
const CONTACT: Frame = {width: 88, height: 80, x: 44, y: 33};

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

export function shorten(text: string, maxWidth: number): string {
  if (textWidth(text, LABEL_SIZE) <= maxWidth) return text;
  const chars = [...text];
  while (textWidth(`${chars.join('')}…`, LABEL_SIZE) > maxWidth) chars.pop();
  return `${chars.join('')}…`;
}

export function frameOf(look: PinLook): Frame {
  if (look.kind === 'place') return {width: 160, height: 24, x: 80, y: 12};
  if (look.kind === 'dropped') return {width: 36, height: 46, x: 18, y: 43};
  return look.kind === 'own' ? {width: 40, height: 40, x: 20, y: 20} : CONTACT;
}
