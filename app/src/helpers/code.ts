export const CODE_LENGTH = 6;

const WHOLE_CODE = /(?<!\d[\s-]?)\d{3}[\s-]?\d{3}(?![\s-]?\d)/;

const digitsOf = (text: string): string => text.replace(/\D/g, '');

/**
 * What the code field holds once `before` has been edited into `typed`. A pasted code takes the
 * place of what was there, even from within its whole message. Null if a paste cannot be a code.
 */
export function readCode(typed: string, before: string): string | null {
  const text = typed.normalize('NFKC');
  const added = text.startsWith(before) ? text.slice(before.length) : text;
  const digits = digitsOf(WHOLE_CODE.exec(added)?.[0] ?? text);
  if (digits.length <= CODE_LENGTH) return digits;
  return added.length === 1 ? before : null;
}
