import type {NearbySite, ServerEvent, Standing} from '@jobsite/core/protocol';
import {countOf} from 'src/helpers/text';

import type {Notice} from './notice';

/** What the user has been told, by site. The server repeats itself on every connection. */
export interface Told {
  joinedAt: Record<string, string | null>;
  pendingCount: Record<string, number>;
  shortageSince: Record<string, string>;
}

export const TOLD_NOTHING: Told = {joinedAt: {}, pendingCount: {}, shortageSince: {}};

/** The messages that an event calls for, and what has been told once they are shown. */
export function messagesFor(event: ServerEvent, told: Told): {messages: Notice[]; told: Told} {
  switch (event.type) {
    case 'standing': {
      const joined = event.standing.sites.filter(
        ({role, state}) => role === 'worker' && (state === 'pending' || state === 'approved'),
      );
      const news = joined.filter(site => told.joinedAt[site.siteId] !== site.joinedAt);
      if (news.length === 0) break;
      return {
        messages: news.map(site => joinedMessage(site, event.standing)),
        told: {...told, joinedAt: Object.fromEntries(joined.map(at => [at.siteId, at.joinedAt]))},
      };
    }
    case 'site_update': {
      const {id: siteId, name, pendingCount} = event.site;
      const before = told.pendingCount[siteId] ?? 0;
      if (pendingCount === before) break;
      const title = `${countOf(pendingCount, 'worker')} waiting at ${name}`;
      const body = 'They hear nothing until you approve them.';
      return {
        messages:
          pendingCount > before
            ? [{id: `workers_waiting:${siteId}`, onScreenAlready: true, title, body}]
            : [],
        told: {...told, pendingCount: {...told.pendingCount, [siteId]: pendingCount}},
      };
    }
    case 'out_of_tokens': {
      const {siteId, siteName, since} = event;
      if (told.shortageSince[siteId] === since) break;
      const body = `Workers at ${siteName} are off the channel until you top it up.`;
      return {
        messages: [
          {id: `out_of_tokens:${siteId}`, onScreenAlready: true, title: 'Out of tokens', body},
        ],
        told: {...told, shortageSince: {...told.shortageSince, [siteId]: since}},
      };
    }
  }
  return {messages: [], told};
}

function joinedMessage(site: NearbySite, {onShift}: Standing): Notice {
  const sentences = [`Its foreman is ${site.foremanName}.`];
  if (site.state === 'pending') sentences.push('You are waiting for approval.');
  return {
    id: `joined:${site.siteId}`,
    title: `You joined ${site.name}`,
    body: sentences.join(' '),
    startsShiftAt: onShift ? undefined : site.siteId,
  };
}
