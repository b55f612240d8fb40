import {DAY_MS, type Transmission} from '@jobsite/core/protocol';
import {mapIdOf} from '@jobsite/core/rules';

import type {TransmissionRow} from '../db/tables';
import type {Handlers} from '../http/handlers';
import {PAGE_QUERY_SIZE, iso, pageOf, seqBefore, wholeList} from '../http/paging';
import type {State} from '../live/state';
import type {Services} from '../services';
import {knownSite} from '../sites/access';
import type {CallPlan} from './plan';

const LOG_MS = 90 * DAY_MS;

/** With a comma at each end, `LIKE '%,ITEM,%'` finds an item on either database. */
const commaList = (items: (string | number)[]): string => `,${items.join(',')},`;
const holding = (item: string | number): string => `%,${item},%`;

export function logTransmission(
  {live}: Services,
  {speaker, recipients, floorSiteIds, groupName}: CallPlan,
  facts: Pick<TransmissionRow, 'id' | 'targetKind' | 'startedAt' | 'durationMs'>,
): Promise<void> {
  return live.change(draft =>
    draft.append('transmissions', {
      ...facts,
      seq: draft.nextSeq(),
      mapId: speaker.mapId,
      siteId: speaker.siteId,
      floorSiteIds: commaList(floorSiteIds),
      speakerSlot: speaker.slot,
      groupName,
      recipientSlots: commaList(recipients.map(row => row.slot)),
    }),
  );
}

export async function expireLog({storage, clock}: Services): Promise<void> {
  await storage.writer
    .deleteFrom('transmissions')
    .where('startedAt', '<', clock.now() - LOG_MS)
    .execute();
}

function transmissionView(state: State, row: TransmissionRow, brief: boolean): Transmission {
  const userIdIn = (slot: number): string | null =>
    state.membershipInSlot(row.mapId, slot)?.userId ?? null;
  const nameOf = (userId: string | null): string | null =>
    state.users.get(userId ?? '')?.displayName ?? null;
  const slots = row.recipientSlots.slice(1, -1).split(',');
  const speakerId = userIdIn(row.speakerSlot);
  return {
    id: row.id,
    siteId: row.siteId,
    speakerId,
    speakerName: nameOf(speakerId),
    targetKind: row.targetKind,
    targetName: row.targetKind === 'user' ? nameOf(userIdIn(Number(slots[0]))) : row.groupName,
    recipientIds: brief ? [] : slots.flatMap(slot => userIdIn(Number(slot)) ?? []),
    recipientCount: slots.length,
    recipientNames: [],
    heardCount: null,
    endReason: null,
    startedAt: iso(row.startedAt),
    durationMs: row.durationMs,
  };
}

export function logRoutes({live, storage, clock}: Services): Handlers<'listTransmissions'> {
  const {state} = live;
  return {
    async listTransmissions({userId, id, query}) {
      const {site, access} = knownSite(state, userId, id, clock.now());
      if (access === 'outsider') return wholeList([]);
      const mapId = mapIdOf(site);
      const own = state.membershipsOfUser.get(userId).filter(row => row.mapId === mapId);
      const ownSlots = own.map(row => row.slot);

      const rows = await storage.reader
        .selectFrom('transmissions')
        .selectAll()
        .where('mapId', '=', mapId)
        .where('seq', '<', seqBefore(query.cursor))
        .$if(site.type === 'off', rows => rows.where('floorSiteIds', 'like', holding(id)))
        .$if(access !== 'foreman', rows =>
          rows
            .where('seq', '>', Math.min(...own.map(row => row.firstSeq)))
            .where(row =>
              row.or([
                row('speakerSlot', 'in', ownSlots),
                ...ownSlots.map(slot => row('recipientSlots', 'like', holding(slot))),
              ]),
            ),
        )
        .orderBy('seq', 'desc')
        .limit(PAGE_QUERY_SIZE)
        .execute();
      return pageOf(rows, row => transmissionView(state, row, query.brief !== undefined));
    },
  };
}
