import {LIMITS, type List} from '@jobsite/core/protocol';

/** Fetch this many rows, newest first: the extra one tells whether there is another page. */
export const PAGE_QUERY_SIZE = LIMITS.pageSize + 1;

/** Rows with a `seq` below this are on the cursor's page. */
export const seqBefore = (cursor: string | undefined): number =>
  cursor ? Number(cursor) : Number.MAX_SAFE_INTEGER;

export function pageOf<Row extends {seq: number}, Item>(
  rows: Row[],
  toItem: (row: Row) => Item,
): List<Item> {
  const page = rows.slice(0, LIMITS.pageSize);
  return {items: page.map(toItem), next: rows.length > page.length ? `${page.at(-1)!.seq}` : null};
}

export const wholeList = <Item>(items: Item[]): List<Item> => ({items, next: null});

export const iso = (epochMs: number): string => new Date(epochMs).toISOString();
