import type {Access} from '@jobsite/core/rules';

import type {SiteRow} from '../../db/tables';
import {getOrSet} from '../../getOrSet';
import {iso} from '../../http/paging';
import {type Frame, eventFrame} from '../../socket/frames';
import type {MemberChange} from '../room';
import {isListedFor, siteView} from '../views';
import {type Feed, type Phone, phonesIn} from './feed';
import {mapFrame} from './rosterPages';

export function tellShortage({connection, access}: Phone, {id, name, shortSince}: SiteRow): void {
  if (access !== 'foreman' || shortSince === null) return;
  connection.send({type: 'out_of_tokens', siteId: id, siteName: name, since: iso(shortSince)});
}

/** Tells a job's phones of edits to its sites and layout, and its foremen of what needs them. */
export function feedSites(feed: Feed): void {
  const {room, watches} = feed;

  room.on('site', (type, site) => {
    if (type === 'BalanceChanged') return;
    const frames = new Map<Access, Frame>();
    for (const phone of phonesIn(feed)) {
      const {connection, access, user} = phone;
      if (type === 'ShortageBegan') tellShortage(phone, site);
      const showsJob = watches.follows(connection, room.jobId);
      if (!isListedFor(phone, user.account, site) && (access === 'outsider' || !showsJob)) continue;
      const update = (): Frame => eventFrame({type: 'site_update', site: siteView(phone, site)});
      connection.queue(getOrSet(frames, access, update));
    }
  });

  room.on('phoneEntered', entered => {
    for (const phone of phonesIn(feed, [entered.userId])) {
      if (phone.connection === entered) room.sites.forEach(site => tellShortage(phone, site));
    }
  });

  room.on('layout', () => {
    const frame = mapFrame(
      eventFrame({type: 'layout_update', mapId: room.jobId, layout: room.layout}),
    );
    for (const {connection, access} of phonesIn(feed)) {
      if (access !== 'outsider' && watches.isWatching(connection, room.jobId))
        connection.queue(frame);
    }
  });

  room.on('member', change => {
    const site = emptiedOffSite(feed, change);
    if (!site) return;
    for (const {connection, access} of phonesIn(feed)) {
      if (access !== 'foreman' || connection.userId === change.userId) continue;
      connection.send({type: 'channel_emptied', siteId: site.id, siteName: site.name});
    }
  });
}

/** An owner may be on an Off Site's channel from anywhere, so they do not count as standing there. */
function emptiedOffSite({room}: Feed, {userId, events}: MemberChange): SiteRow | undefined {
  const site = room.sites.get(events.find(({type}) => type === 'ChannelLeft')?.siteId ?? '');
  if (site?.type !== 'off' || site.status !== 'live' || site.ownerId === userId) return undefined;
  for (const other of room.onChannel.values()) {
    if (other.siteId === site.id && other.userId !== site.ownerId) return undefined;
  }
  return site;
}
