/** With a comma at each end, `LIKE '%,ITEM,%'` finds an item on either database. */
export const commaList = (items: Iterable<string | number>): string =>
  `,${[...items].map(item => `${item},`).join('')}`;

export const holding = (item: string | number): string => `%,${item},%`;

export const slotsIn = (list: string, most = Infinity): number[] =>
  list
    .split(',', Math.min(most, list.length) + 1)
    .filter(Boolean)
    .map(Number);

export function countIn(list: string): number {
  let count = -1;
  for (let at = 0; at >= 0; at = list.indexOf(',', at + 1)) count += 1;
  return count;
}
