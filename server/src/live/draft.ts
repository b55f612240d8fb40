import type {Db} from '../db/storage';
import type {LiveRows, Tables} from '../db/tables';
import type {Edit} from './changes';
import type {LiveTable, State} from './state';

export type LogTable = 'ledger' | 'dayPasses' | 'pings' | 'transmissions';
export type Statement = (db: Db) => {execute(): Promise<unknown>};

export interface DraftHost {
  nextSeq(): number;
  /** The transaction, with all that earlier changes appended written into it. */
  current(): Promise<Db>;
}

/** One change in the making. If its function throws, none of it happened. */
export class Draft {
  /** Each touched row as it was, oldest first. */
  readonly undo: Edit[] = [];
  readonly appended: [LogTable, Tables[LogTable]][] = [];
  readonly statements: Statement[] = [];

  constructor(
    /** The live tables with this change's edits so far. Nobody else writes meanwhile. */
    readonly state: State,
    readonly now: number,
    private readonly host: DraftHost,
  ) {}

  put<Name extends LiveTable>(table: Name, row: LiveRows[Name]): LiveRows[Name] {
    if (this.state.table(table).get(row.id) !== row) {
      this.undo.push([table, row.id, this.state.table(table).set(row.id, row) ?? null]);
    }
    return row;
  }

  remove(table: LiveTable, id: string): void {
    const before = this.state.table(table).set(id, undefined);
    if (before) this.undo.push([table, id, before]);
  }

  append<Name extends LogTable>(table: Name, row: Tables[Name]): void {
    this.appended.push([table, row]);
  }

  /** A number above all earlier ones, on any node, to order a log by. */
  nextSeq(): number {
    return this.host.nextSeq();
  }

  /** Queries tables that are not live. It sees earlier changes, but not this one's writes. */
  async read<Result>(query: (db: Db) => Promise<Result>): Promise<Result> {
    return query(await this.host.current());
  }

  /** Runs a statement on tables that are not live, once the change's function has returned. */
  write(statement: Statement): void {
    this.statements.push(statement);
  }
}
