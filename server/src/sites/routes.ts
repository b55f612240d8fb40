import {randomUUID} from 'node:crypto';

import type {Site, SitePatch} from '@jobsite/core/protocol';
import {accessTo, isOpen} from '@jobsite/core/rules';

import type {Handlers} from '../http/handlers';
import {wholeList} from '../http/paging';
import {hasPartIn} from '../rooms/attendance';
import type {Context} from '../rooms/context';
import {isListedFor, mapView, membersOf, ownMembersOf, siteView} from '../rooms/views';
import {knownSite, ownedSite, runSite} from './access';
import {createSite, updateSite} from './editing';
import {timeZoneAt} from './timeZone';

const isArchived = (site: Site): number => Number(site.status === 'archived');

export function siteRoutes(
  context: Context,
): Handlers<'createSite' | 'listSites' | 'getSite' | 'updateSite' | 'getMap'> {
  const {transact, readAccount, readRoom, storage, fences, clock} = context;

  async function readSite(userId: string, siteId: string): Promise<Site> {
    const known = await knownSite(context, userId, siteId);
    return siteView(known, known.site);
  }

  async function edit(userId: string, siteId: string, patch: SitePatch): Promise<Site> {
    const {site} = await runSite(context, userId, siteId);
    await transact(change => updateSite(change, userId, site, patch));
    return readSite(userId, siteId);
  }

  return {
    /** Repeated with the same `newId`, it edits the site that the first call made. */
    async createSite({userId, body: {newId: id = randomUUID(), ...input}}) {
      const made = storage.reader.selectFrom('sites').select('id').where('id', '=', id);
      if (await made.executeTakeFirst()) return edit(userId, id, input);
      const parent = input.parentSiteId && (await ownedSite(context, userId, input.parentSiteId));
      const timeZone = await timeZoneAt(input.lat, input.lng);
      const identity = {id, jobId: parent ? parent.site.jobId : id, ownerId: userId, timeZone};
      await transact(change => createSite(change, identity, input));
      return readSite(userId, id);
    },

    async listSites({userId}) {
      const account = await readAccount(userId);
      const {person} = account;
      const now = clock.now();
      const jobIds = Object.keys(person.places).filter(id =>
        hasPartIn(person, id, fences.worldAt(now)),
      );
      const sites = (await Promise.all(jobIds.map(readRoom))).flatMap(room => {
        const viewpoint = {room, now, access: accessTo(person, room.jobId, now)};
        return [...room.sites.values()]
          .filter(site => isListedFor(viewpoint, account, site))
          .map(site => siteView(viewpoint, site));
      });
      return wholeList(
        sites.sort(
          (a, b) => isArchived(a) - isArchived(b) || a.createdAt.localeCompare(b.createdAt),
        ),
      );
    },

    getSite: ({userId, id}) => readSite(userId, id),

    updateSite: ({userId, id, body}) => edit(userId, id, body),

    async getMap({userId, id}) {
      const known = await knownSite(context, userId, id);
      const {room, access, account} = known;
      const members =
        access === 'outsider'
          ? ownMembersOf(known, account).filter(({siteId}) => siteId === id)
          : [...room.crew.values()].flatMap(member => membersOf(known, member));
      return {...mapView(known, account, id), members: members.filter(isOpen)};
    },
  };
}
