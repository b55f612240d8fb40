import {type Kysely, sql} from 'kysely';

import type {Engine} from '../storage';

const anyRow = (test: string): string => `max(case when ${test} then 1 else 0 end) = 1`;
const OPEN = "m.state in ('pending', 'approved')";
const BY_A_FOREMAN = `m.state = 'approved' and m.role = 'worker' and s."approvalRequired"`;

const revised = (table: string): string[] => [
  `alter table ${table} add column revision bigint not null default 0`,
  `alter table ${table} add column "changedAt" bigint not null default 0`,
  `create index "${table}_changedAt" on ${table} ("changedAt")`,
];

const statements = (engine: Engine): string[] => [
  'drop table journal',
  'alter table head drop column revision',
  ...(engine === 'postgres'
    ? ['create sequence log_seq', "select setval('log_seq', seq + 1) from head"]
    : []),

  'create table jobs (id text primary key not null, layout json not null)',
  `insert into jobs select id, '{"plan":null,"spots":[]}' from sites where type = 'main'`,
  ...['jobs', 'sites', 'users'].flatMap(revised),
  'create index "sessions_userId" on sessions ("userId")',
  `create table "planImages" ("jobId" text primary key not null, id text not null,
    image ${engine === 'sqlite' ? 'blob' : 'bytea'} not null)`,

  `alter table sites add column "jobId" text not null default ''`,
  'alter table sites add column "rememberApprovals" boolean not null default false',
  'alter table sites add column "usedDay" text',
  'alter table sites add column "usedCount" integer not null default 0',
  'create index "dayPasses_siteId_day" on "dayPasses" ("siteId", day)',
  `update sites set "jobId" = coalesce("parentSiteId", id),
    "usedDay" = (select max(day) from "dayPasses" where "siteId" = sites.id)`,
  `update sites set "usedCount" =
    (select count(*) from "dayPasses" where "siteId" = sites.id and day = sites."usedDay")`,
  'create index "sites_jobId" on sites ("jobId")',
  'create index "sites_ownerId" on sites ("ownerId")',

  // What was decided for any one of a job's sites now holds for the job.
  `create table "crewPlaces" ("userId" text not null, "jobId" text not null, role text not null,
    "isOwner" boolean not null, listed boolean not null, hidden boolean not null,
    blocked boolean not null, "mutedByForeman" boolean not null, "approvedDay" text,
    "rejectedDay" text, "approvedBefore" boolean not null, "approvedForStay" boolean not null,
    "ownAt" bigint, primary key ("userId", "jobId"))`,
  `insert into "crewPlaces" select m."userId", m."mapId", min(m.role), min(m.role) = 'foreman',
    ${anyRow('m."everShown"')} and not ${anyRow('m.blocked')},
    ${anyRow(`${OPEN} and m.hidden`)} and not ${anyRow(`${OPEN} and not m.hidden`)},
    ${anyRow('m.blocked')}, ${anyRow('m."mutedByForeman"')},
    max(case when not m.hidden then m."approvedDay" end), max(m."rejectedDay"),
    ${anyRow(BY_A_FOREMAN)} and not ${anyRow("m.state = 'rejected'")},
    ${anyRow(BY_A_FOREMAN)} and not ${anyRow("m.state = 'rejected'")}, max(m."lastWorkedAt")
    from memberships m join sites s on s.id = m."siteId" group by m."userId", m."mapId"`,
  `update "crewPlaces" set "ownAt" = coalesce(p."shiftStartedAt", p."lastFixAt", "ownAt")
    from presences p join sites s on s.id = p."pickedSiteId"
    where p.id = "crewPlaces"."userId" and s."jobId" = "crewPlaces"."jobId"`,
  'create index "crewPlaces_jobId_role" on "crewPlaces" ("jobId", role)',

  'alter table memberships add column "leftAt" bigint',
  `update memberships set state = 'left' where state = 'rejected'`,
  // 0 stands for a time that was not kept.
  `update memberships set "leftAt" = 0 where "everShown" and (state = 'left' or hidden)`,
  ...['role', 'mutedByForeman', 'approvedDay', 'rejectedDay', 'blocked', 'hidden', 'everShown'].map(
    column => `alter table memberships drop column "${column}"`,
  ),
  ...['memberships', 'groups', 'transmissions'].map(
    table => `alter table "${table}" rename column "mapId" to "jobId"`,
  ),
  'create index "memberships_jobId_slot" on memberships ("jobId", slot)',
  // Spelt as `readAccounts` joins them.
  `create index "memberships_userId_jobId" on memberships ("userId", cast("jobId" || '' as text))`,
  'create index "memberships_jobId_state" on memberships ("jobId", state)',
  `create index "memberships_waiting" on memberships ("siteId", "waitingSince")
    where "waitingSince" is not null`,
  `update sites set "shortSince" = null where not exists
    (select 1 from memberships where "siteId" = sites.id and "waitingSince" is not null)`,

  // Everyone at work is settled by the new rules as the server starts.
  'alter table presences add column deadline bigint',
  `update presences set deadline = 0
    where "shiftStartedAt" is not null or cast(fences as text) <> '{}'`,
  'create index presences_deadline on presences (deadline)',
  `create table "lastFixes"
    (id text primary key not null, at bigint not null, presence json not null)`,

  'alter table "groups" add column trade text',
  `alter table "groups" add column "excludedIds" json not null default '[]'`,
  'create index "groups_jobId" on "groups" ("jobId")',

  'alter table transmissions rename column "groupName" to "targetName"',
  'alter table transmissions add column "heardSlots" text',
  'alter table transmissions add column "endReason" text',
  'create unique index transmissions_id on transmissions (id)',
  'create index "transmissions_jobId_startedAt" on transmissions ("jobId", "startedAt")',

  // The history shows a move, or a site's day of passes, as one line.
  'alter table ledger add column "opensLine" boolean not null default false',
  `update ledger set "opensLine" = true
    where kind <> 'dayPass' and (kind <> 'move' or "siteId" is not null)`,
  'alter table ledger add column day text',
  `update ledger set day = (select day from "dayPasses" where "tokenLedgerId" = ledger.id)
    where kind = 'dayPass'`,
  `update ledger set "opensLine" = true where kind = 'dayPass' and (day is null or seq in
    (select min(seq) from ledger where day is not null group by "siteId", day))`,
  'create index ledger_lines on ledger ("ownerId", "opensLine", seq)',
  'create index "ledger_siteId_day_seq" on ledger ("siteId", day, seq)',
];

/** Makes the job the thing that a person belongs to, and that changes lock. */
export async function jobs(db: Kysely<unknown>, engine: Engine): Promise<void> {
  for (const statement of statements(engine)) await sql.raw(statement).execute(db);
}
