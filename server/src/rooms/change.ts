import {type Fence, type World, withLaterFixes} from '@jobsite/core/rules';

import {forIds, nextSeqs, upsert} from '../db/bulk';
import type {Db, Engine} from '../db/storage';
import type {SiteRow, UserRow} from '../db/tables';
import {getOrSet} from '../getOrSet';
import {unauthorized} from '../http/apiError';
import type {Committed, JobEvent, SiteEventType, UserEvent} from './events';
import {type Fences, type RevisedFence, fenceOf} from './fences';
import {type Account, readAccounts} from './readAccounts';

/** What a node knows, that a change starts from. */
export interface NodeKnowledge {
  engine: Engine;
  fences: Fences;
  /** An online person, with the fixes that are yet to be written. */
  heldAccount(userId: string): Account | undefined;
}

export interface Announcements {
  fences: RevisedFence[];
  users: [userId: string, Committed<UserEvent>][];
  jobs: [jobId: string, Committed<JobEvent>][];
}

/**
 * One transaction, with the rows that it has locked and the events that it will publish. Lock
 * people before jobs. The rare change that cannot may deadlock, and is then run again.
 */
export class Change {
  readonly users = new Map<string, UserRow>();
  readonly accounts = new Map<string, Account>();
  /** The locked jobs' sites as they are stored, and the node's fences for the rest. */
  readonly world: World;
  private readonly sites = new Map<string, SiteRow>();
  private readonly siteIdsByJob = new Map<string, Set<string>>();
  private readonly siteEvents = new Map<string, Set<SiteEventType>>();
  private readonly changedFenceIds = new Set<string>();
  private readonly jobEvents = new Map<string, JobEvent[]>();
  private readonly userEvents = new Map<string, UserEvent[]>();

  constructor(
    readonly tx: Db,
    readonly now: number,
    private readonly node: NodeKnowledge,
  ) {
    const {fences} = node;
    const fence = (siteId: string): Fence | undefined => {
      const site = this.sites.get(siteId);
      if (!site) return fences.fence(siteId);
      return site.status === 'archived' ? undefined : fenceOf(site, '');
    };
    const current = (sites: readonly {id: string}[]): Fence[] =>
      sites.flatMap(({id}) => fence(id) ?? []);
    this.world = {
      now,
      fence,
      fencesOf: jobId =>
        this.hasJob(jobId) ? current(this.sitesOf(jobId)) : fences.fencesOf(jobId),
      fencesAround: point => current(fences.fencesAround(point)),
    };
  }

  /** With `skipBusy`, leaves out anyone whom another change holds. */
  async lockUsers(userIds: Iterable<string>, {skipBusy = false} = {}): Promise<void> {
    const wanted = [...new Set(userIds)].filter(id => !this.users.has(id)).sort();
    const rows = await forIds(wanted, ids =>
      this.tx
        .selectFrom('users')
        .selectAll()
        .where('id', 'in', ids)
        .orderBy('id')
        // SQLite has one writer, and no row locks.
        .$if(this.isPostgres, rows =>
          skipBusy ? rows.forUpdate().skipLocked() : rows.forUpdate(),
        ),
    );
    for (const row of rows) this.users.set(row.id, row);
  }

  /** The account may have been deleted since the request was signed in. */
  async lockCaller(userId: string): Promise<UserRow> {
    await this.lockUsers([userId]);
    const user = this.users.get(userId);
    if (!user) throw unauthorized();
    return user;
  }

  /** Locks the people and reads them. Returns the ids of those that it holds. */
  async lockPeople(userIds: string[], options?: {skipBusy: boolean}): Promise<string[]> {
    await this.lockUsers(userIds, options);
    const held = userIds.filter(id => this.users.has(id));
    const unread = held.filter(id => !this.accounts.has(id));
    for (const [id, account] of await readAccounts(this.tx, unread)) {
      const later = this.node.heldAccount(id)?.person.presence ?? null;
      this.accounts.set(id, {...account, person: withLaterFixes(account.person, later)});
    }
    return held;
  }

  async lockJobs(jobIds: Iterable<string>): Promise<void> {
    const {tx} = this;
    const wanted = [...new Set(jobIds)].filter(id => !this.hasJob(id)).sort();
    if (this.isPostgres) {
      await forIds(wanted, ids =>
        tx.selectFrom('jobs').select('id').where('id', 'in', ids).orderBy('id').forUpdate(),
      );
    }
    for (const jobId of wanted) this.siteIdsByJob.set(jobId, new Set());
    const sites = await forIds(wanted, ids =>
      tx.selectFrom('sites').selectAll().where('jobId', 'in', ids),
    );
    for (const site of sites) this.hold(site);
  }

  hasJob(jobId: string): boolean {
    return this.siteIdsByJob.has(jobId);
  }

  /** A site of a locked job. */
  site(siteId: string): SiteRow {
    return this.sites.get(siteId)!;
  }

  sitesOf(jobId: string): SiteRow[] {
    return [...this.siteIdsByJob.get(jobId)!].map(siteId => this.site(siteId));
  }

  /** The row is written once, as the change ends, however many passes it has paid for. */
  putSite(site: SiteRow, event?: SiteEventType): SiteRow {
    const wasFunded = !!this.sites.get(site.id)?.tokenBalance;
    if (event === 'SiteEdited' || wasFunded !== site.tokenBalance > 0)
      this.changedFenceIds.add(site.id);
    const events = getOrSet(this.siteEvents, site.id, () => new Set());
    if (event) events.add(event);
    return this.hold(site);
  }

  tellJob(jobId: string, event: JobEvent): void {
    getOrSet(this.jobEvents, jobId, () => []).push(event);
  }

  tellUser(userId: string, event: UserEvent): void {
    getOrSet(this.userEvents, userId, () => []).push(event);
  }

  nextSeqs(count: number): Promise<number[]> {
    return nextSeqs(this.tx, this.node.engine, count);
  }

  /** Writes the sites, and gives each job and user that has news its next revision. */
  async finish(): Promise<Announcements> {
    const {tx, now: changedAt} = this;
    const moved = [...this.changedFenceIds].map(id =>
      this.hold({...this.site(id), revision: this.site(id).revision + 1, changedAt}),
    );
    const sites = [...this.siteEvents.keys()].map(id => this.site(id));
    await upsert(tx, 'sites', sites, {key: ['id']});
    for (const site of sites) {
      const events = [...this.siteEvents.get(site.id)!].map(type => ({type, site}));
      if (events.length > 0) getOrSet(this.jobEvents, site.jobId, () => []).unshift(...events);
    }
    const owners = await forIds(new Set(moved.map(site => site.ownerId)), ids =>
      tx.selectFrom('users').select(['id', 'displayName']).where('id', 'in', ids),
    );
    const nameOf = (ownerId: string): string =>
      owners.find(({id}) => id === ownerId)?.displayName ?? '';
    return {
      fences: moved.map(site => fenceOf(site, nameOf(site.ownerId))),
      users: await this.revise('users', this.userEvents),
      jobs: await this.revise('jobs', this.jobEvents),
    };
  }

  private get isPostgres(): boolean {
    return this.node.engine === 'postgres';
  }

  private hold(site: SiteRow): SiteRow {
    this.sites.set(site.id, site);
    this.siteIdsByJob.get(site.jobId)!.add(site.id);
    return site;
  }

  private async revise<Event>(
    table: 'users' | 'jobs',
    eventsById: Map<string, Event[]>,
  ): Promise<[string, Committed<Event>][]> {
    const rows = await forIds(eventsById.keys(), ids =>
      this.tx
        .updateTable(table)
        .set(row => ({revision: row('revision', '+', 1), changedAt: this.now}))
        .where('id', 'in', ids)
        .returning(['id', 'revision']),
    );
    const revisions = new Map(rows.map(({id, revision}) => [id, revision]));
    // A user who is being deleted has no row left to count in.
    return [...eventsById].map(([id, events]) => [
      id,
      {revision: revisions.get(id) ?? this.users.get(id)!.revision + 1, events},
    ]);
  }
}
