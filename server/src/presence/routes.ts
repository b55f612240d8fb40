import {chooseBlock, chooseShift} from '@jobsite/core/rules';

import {ApiError, notFound} from '../http/apiError';
import {callerIn} from '../http/authenticate';
import type {Caller, Handlers} from '../http/handlers';
import {wholeList} from '../http/paging';
import type {State} from '../live/state';
import type {Services} from '../services';
import {applyRule} from './people';
import {recordReport, reportOf} from './reports';
import {standingOf} from './standing';
import {wakeRingsFor} from './wakeRings';

type PresenceRoute =
  | 'getStanding'
  | 'setShift'
  | 'sendPings'
  | 'getWakeRings'
  | 'listBlocks'
  | 'blockSite'
  | 'unblockSite';

/** A site that is only on offer has no membership yet, but can be picked or blocked. */
function checkPart(state: State, userId: string, siteId: string): void {
  const inFence = state.presences.get(userId)?.fences[siteId];
  if (!inFence && !state.membership(siteId, userId)) throw notFound('site');
}

export function presenceRoutes({live, clock}: Services): Handlers<PresenceRoute> {
  const {state} = live;

  const setBlocked =
    (blocked: boolean) =>
    ({userId, id}: Caller & {id: string}): Promise<void> =>
      live.change(draft => {
        checkPart(draft.state, userId, id);
        if (draft.state.sites.get(id)!.ownerId === userId) {
          throw new ApiError(409, 'own_site', 'This is your own site. Archive it instead.');
        }
        applyRule(draft, userId, (person, world) => chooseBlock(person, id, blocked, world));
      });

  return {
    getStanding: ({userId}) => standingOf(state, userId, clock.now()),

    async setShift({userId, body}) {
      await live.change(draft => {
        callerIn(draft, userId);
        if (body.siteId) checkPart(draft.state, userId, body.siteId);
        applyRule(draft, userId, (person, world) => chooseShift(person, body, world));
      });
      return standingOf(state, userId, clock.now());
    },

    sendPings: ({userId, body}) =>
      live.change(draft => recordReport(draft, userId, reportOf(body.pings, body.background))),

    getWakeRings: ({userId, body}) => wakeRingsFor(state, userId, body),

    listBlocks: ({userId}) =>
      wholeList(
        state.membershipsOfUser
          .get(userId)
          .filter(row => row.blocked)
          .map(({siteId}) => ({siteId, name: state.sites.get(siteId)!.name})),
      ),

    blockSite: setBlocked(true),
    unblockSite: setBlocked(false),
  };
}
