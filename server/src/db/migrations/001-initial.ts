import {type ColumnDefinitionBuilder, type Kysely, sql} from 'kysely';

import type {Engine} from '../storage';

const key = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.primaryKey().notNull();
const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
const REAL = 'double precision';

export async function initial(db: Kysely<unknown>, engine: Engine): Promise<void> {
  const {schema} = db;
  const index = (table: string, ...columns: string[]): ReturnType<typeof schema.createIndex> =>
    schema
      .createIndex([table, ...columns].join('_'))
      .on(table)
      .columns(columns);

  const statements = [
    schema
      .createTable('head')
      .addColumn('revision', 'bigint', required)
      .addColumn('seq', 'bigint', required)
      .addColumn('mode', 'text'),
    schema
      .createTable('journal')
      .addColumn('revision', 'bigint', key)
      .addColumn('at', 'bigint', required)
      .addColumn('changes', 'text', required),

    schema
      .createTable('users')
      .addColumn('id', 'text', key)
      .addColumn('contact', 'text', column => column.notNull().unique())
      .addColumn('displayName', 'text', required)
      .addColumn('trade', 'text')
      .addColumn('photoId', 'text')
      .addColumn('pool', 'bigint', column => column.notNull().check(sql`pool >= 0`))
      .addColumn('createdAt', 'bigint', required),
    schema
      .createTable('sessions')
      .addColumn('id', 'text', key)
      .addColumn('userId', 'text', required)
      .addColumn('createdAt', 'bigint', required),
    schema
      .createTable('devices')
      .addColumn('id', 'text', key)
      .addColumn('userId', 'text', required)
      .addColumn('sessionId', 'text', required)
      .addColumn('platform', 'text', required)
      .addColumn('pttToken', 'text')
      .addColumn('pushToken', 'text')
      .addColumn('lastSeenAt', 'bigint', required),
    index('devices', 'userId'),
    index('devices', 'pttToken'),
    schema
      .createTable('signInCodes')
      .addColumn('id', 'text', key)
      .addColumn('codeHash', 'text', required)
      .addColumn('triesLeft', 'integer', required)
      .addColumn('expiresAt', 'bigint', required),
    // Searches read ranges of keys, which needs byte order whatever the database's locale.
    schema
      .createTable('addresses')
      .addColumn('key', engine === 'sqlite' ? 'text' : sql`text collate "C"`, key)
      .addColumn('cell', 'integer', required)
      .addColumn('label', 'text', required)
      .addColumn('lat', REAL, required)
      .addColumn('lng', REAL, required)
      .modifyEnd(sql.raw(engine === 'sqlite' ? 'without rowid' : '')),
    index('addresses', 'cell', 'key'),
    schema
      .createTable('photos')
      .addColumn('id', 'text', key)
      .addColumn('jpeg', engine === 'sqlite' ? 'blob' : 'bytea', required),

    schema
      .createTable('sites')
      .addColumn('id', 'text', key)
      .addColumn('ownerId', 'text', required)
      .addColumn('type', 'text', required)
      .addColumn('parentSiteId', 'text')
      .addColumn('name', 'text', required)
      .addColumn('lat', REAL, required)
      .addColumn('lng', REAL, required)
      .addColumn('radiusM', 'integer', required)
      .addColumn('fenceRevision', 'integer', required)
      .addColumn('timeZone', 'text', required)
      .addColumn('approvalRequired', 'boolean', required)
      .addColumn('offTargets', 'text')
      .addColumn('status', 'text', required)
      .addColumn('tokenBalance', 'bigint', column =>
        column.notNull().check(sql`"tokenBalance" >= 0`),
      )
      .addColumn('shortSince', 'bigint')
      .addColumn('nextSlot', 'integer', required)
      .addColumn('createdAt', 'bigint', required),
    schema
      .createTable('memberships')
      .addColumn('id', 'text', key)
      .addColumn('siteId', 'text', required)
      .addColumn('mapId', 'text', required)
      .addColumn('userId', 'text', required)
      .addColumn('slot', 'integer', required)
      .addColumn('role', 'text', required)
      .addColumn('state', 'text', required)
      .addColumn('joinedAt', 'bigint', required)
      .addColumn('onChannel', 'boolean', required)
      .addColumn('mutedByForeman', 'boolean', required)
      .addColumn('passDay', 'text')
      .addColumn('approvedDay', 'text')
      .addColumn('rejectedDay', 'text')
      .addColumn('waitingSince', 'bigint')
      .addColumn('lastWorkedAt', 'bigint')
      .addColumn('blocked', 'boolean', required)
      .addColumn('hidden', 'boolean', required)
      .addColumn('everShown', 'boolean', required),
    index('memberships', 'userId', 'siteId').unique(),
    schema
      .createTable('presences')
      .addColumn('id', 'text', key)
      .addColumn('shiftStartedAt', 'bigint')
      .addColumn('activeSiteId', 'text')
      .addColumn('pickedSiteId', 'text')
      .addColumn('lastFixAt', 'bigint')
      .addColumn('inBackground', 'boolean', required)
      .addColumn('position', 'json')
      .addColumn('fences', 'json', required),
    schema
      .createTable('groups')
      .addColumn('id', 'text', key)
      .addColumn('ownerId', 'text', required)
      .addColumn('siteId', 'text', required)
      .addColumn('mapId', 'text', required)
      .addColumn('name', 'text', required)
      .addColumn('colour', 'text', required)
      .addColumn('memberIds', 'json', required)
      .addColumn('updatedAt', 'bigint', required),

    schema
      .createTable('ledger')
      .addColumn('seq', 'bigint', key)
      .addColumn('id', 'text', required)
      .addColumn('ownerId', 'text')
      .addColumn('siteId', 'text')
      .addColumn('delta', 'bigint', required)
      .addColumn('kind', 'text', required)
      .addColumn('storeTransactionId', 'text')
      .addColumn('moveId', 'text')
      .addColumn('at', 'bigint', required),
    index('ledger', 'ownerId', 'seq'),
    index('ledger', 'moveId', 'ownerId'),
    schema
      .createTable('purchases')
      .addColumn('store', 'text', required)
      .addColumn('transactionId', 'text', required)
      .addColumn('buyerId', 'text')
      .addColumn('tokens', 'integer', required)
      .addColumn('refundedAt', 'bigint')
      .addColumn('reclaimed', 'integer', required)
      .addPrimaryKeyConstraint('purchases_key', ['store', 'transactionId']),
    index('purchases', 'buyerId'),
    schema
      .createTable('refundNews')
      .addColumn('transactionId', 'text', key)
      .addColumn('signedAt', 'bigint', required),
    schema
      .createTable('dayPasses')
      .addColumn('id', 'text', key)
      .addColumn('siteId', 'text', required)
      .addColumn('userId', 'text', required)
      .addColumn('day', 'text', required)
      .addColumn('tokenLedgerId', 'text', column => column.notNull().unique()),
    index('dayPasses', 'userId', 'siteId', 'day').unique(),

    // Time leads the key, so that hundreds of inserts a second all land on the last page.
    schema
      .createTable('pings')
      .addColumn('at', 'bigint', required)
      .addColumn('userId', 'text', required)
      .addColumn('lat', REAL, required)
      .addColumn('lng', REAL, required)
      .addColumn('accuracyM', REAL, required)
      .addPrimaryKeyConstraint('pings_key', ['at', 'userId'])
      .modifyEnd(sql.raw(engine === 'sqlite' ? 'without rowid' : '')),
    schema
      .createTable('transmissions')
      .addColumn('seq', 'bigint', key)
      .addColumn('id', 'text', required)
      .addColumn('mapId', 'text', required)
      .addColumn('siteId', 'text', required)
      .addColumn('floorSiteIds', 'text', required)
      .addColumn('speakerSlot', 'integer', required)
      .addColumn('targetKind', 'text', required)
      .addColumn('groupName', 'text')
      .addColumn('startedAt', 'bigint', required)
      .addColumn('durationMs', 'integer', required)
      .addColumn('recipientSlots', 'text', required),
    index('transmissions', 'mapId', 'seq'),
    index('transmissions', 'startedAt'),
  ];
  for (const statement of statements) await statement.execute();
  await sql`insert into head (revision, seq) values (0, 0)`.execute(db);
}
