import type {Expression, ExpressionBuilder, SqlBool} from 'kysely';

import {MINUTE_MS} from '@jobsite/core/protocol';
import {accessTo, channelOf, placeIn, siteIdsIn} from '@jobsite/core/rules';

import type {Tables, TransmissionRow} from '../db/tables';
import {notFound} from '../http/apiError';
import type {Handlers} from '../http/handlers';
import {PAGE_QUERY_SIZE, pageOf, seqBefore, wholeList} from '../http/paging';
import type {Context} from '../rooms/context';
import {type Account, ownSlotsIn} from '../rooms/readAccounts';
import {foremanOnly, knownSite} from '../sites/access';
import {findOnAir, releaseFloor} from './floorLease';
import type {HeldAudio} from './heldAudio';
import {LogView, type Reader} from './log';
import {holding, slotsIn} from './slotLists';

type LogRoute = 'listTransmissions' | 'getTransmission' | 'endTransmission' | 'listMissedCalls';

/** A change is dated before it waits for its locks, and by its own node's clock. */
const DATING_SLACK_MS = MINUTE_MS;

const names = (
  row: ExpressionBuilder<Tables, 'transmissions'>,
  list: 'recipientSlots' | 'heardSlots',
  slots: number[],
): Expression<SqlBool> => row.or(slots.map(slot => row(list, 'like', holding(slot))));

export function logRoutes(context: Context, held: HeldAudio): Handlers<LogRoute> {
  const {readAccount, clock} = context;
  const db = context.storage.reader;
  const calls = db.selectFrom('transmissions').selectAll();
  const page = (cursor?: string): typeof calls =>
    calls.where('seq', '<', seqBefore(cursor)).orderBy('seq', 'desc').limit(PAGE_QUERY_SIZE);
  const findCall = (id: string): Promise<TransmissionRow | undefined> =>
    calls.where('id', '=', id).executeTakeFirst();

  const readerOf = (account: Account, jobId: string): Reader => ({
    jobId,
    access: accessTo(account.person, jobId, clock.now()),
    ownSlots: ownSlotsIn(account, jobId),
  });

  function checkForeman({access}: Reader): void {
    if (access !== 'foreman')
      throw access === 'outsider' ? notFound('transmission') : foremanOnly();
  }

  return {
    async listTransmissions({userId, id, query}) {
      const {account, site} = await knownSite(context, userId, id);
      const reader = readerOf(account, site.jobId);
      const {jobId, access, ownSlots} = reader;
      const firstSeq = db
        .selectFrom('memberships')
        .select(({fn}) => fn.min('firstSeq').as('seq'))
        .where('userId', '=', userId)
        .where('siteId', 'in', siteIdsIn(account.person, jobId));
      const rows = await page(query.cursor)
        .where('jobId', '=', jobId)
        .$if(site.type === 'off', rows => rows.where('floorSiteIds', 'like', holding(id)))
        .$if(access !== 'foreman', rows =>
          rows
            .where('seq', '>', firstSeq)
            .where(row =>
              row.or([row('speakerSlot', 'in', ownSlots), names(row, 'recipientSlots', ownSlots)]),
            ),
        )
        .execute();
      const view = await LogView.of(db, reader, rows, {isBrief: query.brief !== undefined});
      return pageOf(rows, row => view.show(row));
    },

    async getTransmission({userId, id}) {
      const [account, row] = await Promise.all([readAccount(userId), findCall(id)]);
      if (!row) throw notFound('transmission');
      const reader = readerOf(account, row.jobId);
      if (!reader.ownSlots.includes(row.speakerSlot)) checkForeman(reader);
      const view = await LogView.of(db, reader, [row], {isBrief: false});
      return {
        ...view.show(row),
        recipients: view.named(view.shownSlots(row)),
        heardIds: view.named(slotsIn(row.heardSlots ?? '')).map(each => each.userId),
      };
    },

    /** A call that has ended by itself meanwhile is no error. */
    async endTransmission({userId, id}) {
      const [account, onAir] = await Promise.all([readAccount(userId), findOnAir(context, id)]);
      const call = onAir ?? (await findCall(id));
      if (!call) throw notFound('transmission');
      checkForeman(readerOf(account, call.jobId));
      if (onAir) await releaseFloor(context, onAir, 'ended_by_foreman');
    },

    async listMissedCalls({userId, query}) {
      const account = await readAccount(userId);
      const {person} = account;
      const since = person.presence.shiftStartedAt ?? Infinity;
      const worked = Object.values(person.memberships).filter(
        ({lastWorkedAt}) => (lastWorkedAt ?? 0) >= since - DATING_SLACK_MS,
      );
      const readers = [...new Set(worked.map(({jobId}) => jobId))].map(jobId =>
        readerOf(account, jobId),
      );
      if (readers.length === 0) return wholeList([]);

      const rows = await page(query.cursor)
        .where(
          'seq',
          'in',
          db
            .selectFrom('transmissions')
            .select('seq')
            .where(
              'jobId',
              'in',
              readers.map(({jobId}) => jobId),
            )
            .where('startedAt', '>=', since),
        )
        .where(row =>
          row.or(
            readers.map(({jobId, ownSlots}) =>
              row.and([
                row('jobId', '=', jobId),
                names(row, 'recipientSlots', ownSlots),
                row.not(names(row, 'heardSlots', ownSlots)),
              ]),
            ),
          ),
        )
        .execute();

      const views = new Map<string, LogView>();
      for (const [jobId, jobRows] of Map.groupBy(rows, row => row.jobId)) {
        views.set(jobId, await LogView.of(db, readerOf(account, jobId), jobRows));
      }
      const {jobId = ''} = channelOf(person) ?? {};
      const heldIds =
        views.has(jobId) && !placeIn(person, jobId).mutedByForeman ? await held.heldIds(jobId) : [];
      return pageOf(rows, row => {
        const call = views.get(row.jobId)!.show(row);
        return {...call, hasAudio: call.speakerId !== null && heldIds.includes(row.id)};
      });
    },
  };
}
