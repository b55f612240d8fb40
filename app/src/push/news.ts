import type {ServerEvent} from '@jobsite/core/protocol';
import type {RootState} from 'src/redux';

import {emptiedNews, groupNews, shortageEndNews, shortageNews, waitingNews} from './foremanNews';
import type {News} from './notice';
import {joinNews, radioNews} from './workerNews';

/** What to tell the user of an event, which `state` has already taken in. */
export function newsOf(event: ServerEvent, state: RootState): News[] {
  switch (event.type) {
    case 'standing':
      return [joinNews(event.standing, state), radioNews(event.standing, state)];
    case 'site_update':
      return [waitingNews(event.site.id, state), shortageEndNews(event.site, state)];
    case 'site_counts':
      return [waitingNews(event.siteId, state)];
    case 'out_of_tokens':
      return [shortageNews(event, state)];
    case 'channel_emptied':
      return [emptiedNews(event, state)];
    case 'group_joined':
      return [groupNews(event)];
    default:
      return [];
  }
}
