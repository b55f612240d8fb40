import {
  type Person,
  blockJob,
  chooseShift,
  placeIn,
  standingOf,
  unblockJob,
} from '@jobsite/core/rules';

import {ApiError, notFound, unauthorized} from '../http/apiError';
import type {Handler, Handlers} from '../http/handlers';
import {wholeList} from '../http/paging';
import type {Context} from '../rooms/context';
import type {ChangePerson} from './applyRules';

/** What a person decides for themselves. */
export function membershipRoutes(
  {readAccount, fences, storage, clock}: Context,
  changePerson: ChangePerson,
): Handlers<'getStanding' | 'setShift' | 'listBlocks' | 'blockSite' | 'unblockSite'> {
  /** A site that is only on offer has no membership yet, but can be picked or blocked. */
  function jobIdOf({memberships, presence, places}: Person, siteId: string): string {
    const fence = fences.fence(siteId);
    const isOffered = fence && (siteId in presence.fences || fence.jobId in places);
    const jobId = isOffered ? fence.jobId : siteId in places ? siteId : memberships[siteId]?.jobId;
    if (!jobId) throw notFound('site');
    return jobId;
  }

  const setBlock =
    (rule: typeof blockJob): Handler<'blockSite' | 'unblockSite'> =>
    async ({userId, id}) => {
      const {person} = await readAccount(userId);
      const jobId = jobIdOf(person, id);
      if (placeIn(person, jobId).isOwner) {
        throw new ApiError(409, 'own_site', 'This is your own site. Archive it instead.');
      }
      await changePerson(person, (locked, world) => rule(locked, jobId, world));
    };

  return {
    getStanding: async ({userId}) =>
      standingOf((await readAccount(userId)).person, fences.worldAt(clock.now())),

    async setShift({userId, body}) {
      const {person} = await readAccount(userId);
      if (body.siteId && placeIn(person, jobIdOf(person, body.siteId)).blocked) {
        throw new ApiError(409, 'site_blocked', 'You have blocked this site. Unblock it first.');
      }
      const after = await changePerson(person, (locked, world) => chooseShift(locked, body, world));
      if (!after) throw unauthorized();
      return standingOf(after, fences.worldAt(clock.now()));
    },

    listBlocks: async ({userId}) =>
      wholeList(
        await storage.reader
          .selectFrom('crewPlaces')
          .innerJoin('sites', 'sites.id', 'crewPlaces.jobId')
          .select(['sites.id as siteId', 'name'])
          .where(row => row.and({userId, blocked: true}))
          .orderBy('name')
          .execute(),
      ),

    blockSite: setBlock(blockJob),
    unblockSite: setBlock(unblockJob),
  };
}
