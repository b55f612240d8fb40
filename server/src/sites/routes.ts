import type {BodyOf, Site} from '@jobsite/core/protocol';
import {type Decision, applyDecision, isCurrent, isOpen} from '@jobsite/core/rules';

import type {Caller, Handlers} from '../http/handlers';
import {wholeList} from '../http/paging';
import {applyRule} from '../presence/people';
import type {Services} from '../services';
import {knownSite, ownedSite} from './access';
import {createSite, updateSite} from './editing';
import {type Scene, membersFor, siteView} from './views';

type UserIds = BodyOf<'approveMembers'>;
type SiteRoute = 'createSite' | 'listSites' | 'getSite' | 'updateSite' | 'listMembers';

export function siteRoutes(
  {live}: Services,
  scene: () => Scene,
): Handlers<SiteRoute | `${Decision}Members`> {
  const {state} = live;

  const siteFor = (userId: string, siteId: string): Site => {
    const {site, access} = knownSite(state, userId, siteId, scene().now);
    return siteView(state, site, access);
  };

  /** Replies with the users that the decision changed. */
  const decide =
    (decision: Decision) =>
    ({userId, id, body}: Caller & {id: string; body: UserIds}): Promise<UserIds> =>
      live.change(draft => {
        const site = ownedSite(draft.state, userId, id);
        // If tokens run short, they go to whoever arrived first.
        const rows = [...new Set(body.userIds)]
          .flatMap(memberId => draft.state.membership(id, memberId) ?? [])
          .sort((a, b) => a.joinedAt - b.joinedAt);
        for (const row of rows) {
          applyRule(draft, row.userId, (person, world) =>
            applyDecision(person, site, decision, world),
          );
        }
        const changed = rows.filter(
          row => row.everShown && draft.state.memberships.get(row.id) !== row,
        );
        return {userIds: changed.map(row => row.userId)};
      });

  return {
    async createSite({userId, body}) {
      return siteFor(userId, await live.change(draft => createSite(draft, userId, body)));
    },

    listSites({userId}) {
      const {now} = scene();
      const sites = state.membershipsOfUser
        .get(userId)
        .filter(row => isOpen(row) || isCurrent(row.rejectedDay, state.sites.get(row.siteId)!, now))
        .map(row => siteFor(userId, row.siteId));
      const isArchived = (site: Site): number => Number(site.status === 'archived');
      return wholeList(
        sites.sort(
          (a, b) => isArchived(a) - isArchived(b) || a.createdAt.localeCompare(b.createdAt),
        ),
      );
    },

    getSite: ({userId, id}) => siteFor(userId, id),

    async updateSite({userId, id, body}) {
      await live.change(draft => updateSite(draft, userId, id, body));
      return siteFor(userId, id);
    },

    listMembers({userId, id}) {
      const {access} = knownSite(state, userId, id, scene().now);
      return wholeList(membersFor(scene(), state.membershipsOfSite.get(id), userId, access));
    },

    approveMembers: decide('approve'),
    rejectMembers: decide('reject'),
    muteMembers: decide('mute'),
    unmuteMembers: decide('unmute'),
  };
}
