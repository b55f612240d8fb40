export interface Keyed {
  id: string;
}

/** Anything that follows a table's rows. */
export interface Follower<Row> {
  replace(before: Row | undefined, after: Row | undefined): void;
}

const NONE: ReadonlyMap<string, never> = new Map<string, never>();

/** Rows grouped by a key. A row whose key is null is left out. */
export class Index<Row extends Keyed> implements Follower<Row> {
  private readonly groups = new Map<string, Map<string, Row>>();

  constructor(private readonly keyOf: (row: Row) => string | null) {}

  get(key: string): Row[] {
    return [...(this.groups.get(key) ?? NONE).values()];
  }

  replace(before: Row | undefined, after: Row | undefined): void {
    const oldKey = before ? this.keyOf(before) : null;
    const newKey = after ? this.keyOf(after) : null;
    if (before && oldKey !== null && oldKey !== newKey) {
      const group = this.groups.get(oldKey)!;
      group.delete(before.id);
      if (group.size === 0) this.groups.delete(oldKey);
    }
    if (after && newKey !== null) {
      const group = this.groups.get(newKey) ?? new Map<string, Row>();
      this.groups.set(newKey, group.set(after.id, after));
    }
  }
}

/** Rows by a key that no two share. */
export class UniqueIndex<Row> implements Follower<Row> {
  private readonly rows = new Map<string, Row>();

  constructor(private readonly keyOf: (row: Row) => string) {}

  get(key: string): Row | undefined {
    return this.rows.get(key);
  }

  replace(before: Row | undefined, after: Row | undefined): void {
    if (before && this.rows.get(this.keyOf(before)) === before)
      this.rows.delete(this.keyOf(before));
    if (after) this.rows.set(this.keyOf(after), after);
  }
}

/** Rows in memory, by id. A row is never mutated, only replaced. */
export class Table<Row extends Keyed> {
  private readonly rows = new Map<string, Row>();

  constructor(private readonly followers: Follower<Row>[]) {}

  get(id: string): Row | undefined {
    return this.rows.get(id);
  }

  all(): IterableIterator<Row> {
    return this.rows.values();
  }

  /** Replaces or removes a row, and returns what was there. */
  set(id: string, row: Row | undefined): Row | undefined {
    const before = this.rows.get(id);
    if (row) this.rows.set(id, row);
    else this.rows.delete(id);
    for (const follower of this.followers) follower.replace(before, row);
    return before;
  }
}
