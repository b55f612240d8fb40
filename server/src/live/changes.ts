import type {LiveRows} from '../db/tables';
import {LIVE_TABLES, type LiveTable, type State} from './state';

/** A row's new value, or null where it is deleted. This is what crosses nodes. */
export type Edit = [table: LiveTable, id: string, row: LiveRows[LiveTable] | null];

export interface RowChange<Row> {
  before: Row | undefined;
  after: Row | undefined;
}

/** What one commit did to the live tables. */
export type Changes = {revision: number} & {[Name in LiveTable]: RowChange<LiveRows[Name]>[]};

export function applyEdits(state: State, revision: number, edits: Edit[]): Changes {
  const byTable = Object.fromEntries(LIVE_TABLES.map(name => [name, [] as RowChange<unknown>[]]));
  for (const [name, id, row] of edits) {
    const after = row ?? undefined;
    const before = state.table(name).set(id, after);
    if (before || after) byTable[name]!.push({before, after});
  }
  return {revision, ...byTable} as Changes;
}

/** The changed row as it is, or as it last was. */
export const rowOf = <Row>({before, after}: RowChange<Row>): Row => (after ?? before)!;

export const differs = <Row>({before, after}: RowChange<Row>, ...keys: (keyof Row)[]): boolean =>
  keys.some(key => before?.[key] !== after?.[key]);
