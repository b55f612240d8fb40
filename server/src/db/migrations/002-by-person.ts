import type {Kysely} from 'kysely';

/** Lets one person's fixes and calls be found without reading everyone's. */
export async function byPerson({schema}: Kysely<unknown>): Promise<void> {
  await schema.createIndex('pings_userId_at').on('pings').columns(['userId', 'at']).execute();
  await schema
    .alterTable('memberships')
    .addColumn('firstSeq', 'bigint', column => column.notNull().defaultTo(0))
    .execute();
}
