import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';

import {PLAN_LIMITS, type SiteLayout, type planRoutes as contract} from '@jobsite/core/protocol';

import {toColumns, upsert} from '../db/bulk';
import {ApiError, notFound} from '../http/apiError';
import type {Handlers} from '../http/handlers';
import type {Change} from '../rooms/change';
import type {Context} from '../rooms/context';
import {checkStillForeman, knownSite, runSite} from '../sites/access';
import {convertPlan} from './convertPlan';

type Edit = (
  layout: SiteLayout,
  change: Change,
  jobId: string,
) => Partial<SiteLayout> | Promise<Partial<SiteLayout>>;

/** One range with a start. Any other `Range` is ignored, as RFC 9110 allows. */
function rangeOf(header: string | undefined, size: number): {first: number; last: number} | null {
  const [, from, to] = /^bytes=(\d+)-(\d*)$/.exec(header ?? '') ?? [];
  const [first, last] = [Number(from), Math.min(size - 1, Number(to || size))];
  return first <= last ? {first, last} : null;
}

export function planRoutes(context: Context): Handlers<keyof typeof contract> {
  async function editLayout(userId: string, siteId: string, edit: Edit): Promise<SiteLayout> {
    const {jobId} = (await runSite(context, userId, siteId)).site;
    return context.transact(async change => {
      await checkStillForeman(change, userId, jobId);
      const {tx} = change;
      const job = await tx
        .selectFrom('jobs')
        .select('layout')
        .where('id', '=', jobId)
        .executeTakeFirstOrThrow();
      const layout = {...job.layout, ...(await edit(job.layout, change, jobId))};
      await tx.updateTable('jobs').set(toColumns({layout})).where('id', '=', jobId).execute();
      change.tellJob(jobId, {type: 'LayoutChanged', layout});
      return layout;
    });
  }

  return {
    async previewPlan({userId, id, body}) {
      await runSite(context, userId, id);
      return convertPlan(body);
    },

    async setPlan({userId, id: siteId, body}) {
      await runSite(context, userId, siteId);
      const {base64, aspect} = await convertPlan(body);
      const [id, image] = [randomUUID(), Buffer.from(base64, 'base64')];
      return editLayout(userId, siteId, async (_layout, {tx}, jobId) => {
        await upsert(tx, 'planImages', [{jobId, id, image}], {key: ['jobId']});
        return {plan: {id, aspect, bytes: image.length, placement: body.placement}};
      });
    },

    movePlan: ({userId, id, body: {planId, placement}}) =>
      editLayout(userId, id, ({plan}) => {
        if (plan?.id === planId) return {plan: {...plan, placement}};
        throw new ApiError(409, 'plan_changed', 'Another foreman has changed the plan.');
      }),

    async getPlan({userId, id, query, exchange}) {
      const {access, room} = await knownSite(context, userId, id);
      const {plan} = room.layout;
      if (access === 'outsider' || plan?.id !== query.planId) throw notFound('plan');

      const range = rangeOf(exchange.req.header('range'), plan.bytes);
      const {first, last} = range ?? {first: 0, last: plan.bytes - 1};
      const {piece} = await context.storage.reader
        .selectFrom('planImages')
        .select(
          sql<Uint8Array<ArrayBuffer>>`substr(image, ${first + 1}, ${last - first + 1})`.as(
            'piece',
          ),
        )
        .where(row => row.and({jobId: room.jobId, id: plan.id}))
        .executeTakeFirstOrThrow(() => notFound('plan'));
      exchange.header('Content-Type', 'image/webp');
      exchange.header('Accept-Ranges', 'bytes');
      if (range) exchange.header('Content-Range', `bytes ${first}-${last}/${plan.bytes}`);
      return exchange.body(piece, range ? 206 : 200);
    },

    removePlan: ({userId, id}) =>
      editLayout(userId, id, async (_layout, {tx}, jobId) => {
        await tx.deleteFrom('planImages').where('jobId', '=', jobId).execute();
        return {plan: null};
      }),

    setSpot: ({userId, id, body: spot}) =>
      editLayout(userId, id, layout => {
        const spots = new Map([...layout.spots, spot].map(each => [each.id, each]));
        if (spots.size <= PLAN_LIMITS.spots) return {spots: [...spots.values()]};
        throw new ApiError(
          409,
          'too_many_spots',
          `A job can have ${PLAN_LIMITS.spots} spots at most.`,
        );
      }),

    removeSpot: ({userId, id, query}) =>
      editLayout(userId, id, ({spots}) => ({
        spots: spots.filter(each => each.id !== query.spotId),
      })),
  };
}
