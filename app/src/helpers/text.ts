/** A note in brackets after a name, such as a firm, gives no initial. */
export function initialsOf(name: string): string {
  const letters = name
    .replace(/\s\(.*\)$/, '')
    .split(/\s+/)
    .flatMap(word => /[\p{L}\p{N}]/u.exec(word) ?? []);
  return (letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : (letters[0] ?? '')).toUpperCase();
}
