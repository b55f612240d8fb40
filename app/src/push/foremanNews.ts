import {plural, t} from '@lingui/core/macro';

import type {ServerEventOf, Site} from '@jobsite/core/protocol';
import type {RootState} from 'src/redux';
import {selectOwnsSite, selectSite, selectSiteLabel} from 'src/redux/sitesSlice';

import type {News} from './notice';

/** Announces waiting workers as they grow in number, and takes it back once none is left. */
export function waitingNews(siteId: string, state: RootState): News {
  const site = selectSite(state, siteId);
  const {pendingCount} = state.push.told;
  const before = pendingCount[siteId] ?? 0;
  if (!site || site.pendingCount === before) return {};

  const id = `workers_waiting:${siteId}`;
  const count = site.pendingCount;
  const told = {pendingCount: {...pendingCount, [siteId]: count}};
  if (count < before) return {told, withdrawnId: count === 0 ? id : undefined};
  const name = selectSiteLabel(state, site);
  const title = plural(count, {
    one: `# worker waiting at ${name}`,
    other: `# workers waiting at ${name}`,
  });
  const body = t`They hear nothing until you approve them.`;
  return {
    told,
    notices: [{id, title, body, onScreenAlready: true, opens: {screen: 'Pending', siteId}}],
  };
}

const shortageId = (siteId: string): string => `out_of_tokens:${siteId}`;

export function shortageNews(event: ServerEventOf<'out_of_tokens'>, state: RootState): News {
  const {siteId, siteName, since} = event;
  const {shortageSince} = state.push.told;
  if (shortageSince[siteId] === since) return {};
  const name = selectSiteLabel(state, {id: siteId, name: siteName});
  return {
    notices: [
      {
        id: shortageId(siteId),
        title: t`Out of tokens`,
        body: t`Workers at ${name} are off the channel until it is topped up.`,
        onScreenAlready: true,
        opens: {screen: selectOwnsSite(state, siteId) ? 'Tokens' : 'SiteMap', siteId},
      },
    ],
    told: {shortageSince: {...shortageSince, [siteId]: since}},
  };
}

export function shortageEndNews(site: Site, state: RootState): News {
  const {[site.id]: since, ...shortageSince} = state.push.told.shortageSince;
  return since && !site.outOfTokens
    ? {withdrawnId: shortageId(site.id), told: {shortageSince}}
    : {};
}

export function emptiedNews(event: ServerEventOf<'channel_emptied'>, state: RootState): News {
  const {siteId, siteName} = event;
  const name = selectSiteLabel(state, {id: siteId, name: siteName});
  const title = t`Nobody is on the radio at ${name}`;
  const body = t`The last person there has left its channel.`;
  return {
    notices: [{id: `channel_emptied:${siteId}`, title, body, opens: {screen: 'SiteMap', siteId}}],
  };
}

export function groupNews(event: ServerEventOf<'group_joined'>): News {
  const {mapId: siteId, groupId, groupName, displayName} = event;
  return {
    notices: [
      {
        // A whole trade can arrive in a minute, so each group has one notice, without a sound.
        id: `group_joined:${groupId}`,
        silent: true,
        title: t`${displayName} joined ${groupName}`,
        body: t`Their trade put them in. You can exclude them in Groups.`,
        opens: {screen: 'Groups', siteId},
      },
    ],
  };
}
