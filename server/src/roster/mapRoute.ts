import {setImmediate as nextTurn, setTimeout as sleep} from 'node:timers/promises';

import {SECOND_MS, type SiteMap} from '@jobsite/core/protocol';
import {isOpen, mapIdOf} from '@jobsite/core/rules';

import type {SiteRow} from '../db/tables';
import {getOrSet} from '../getOrSet';
import {groupsFor} from '../groups/groups';
import {JSON_TYPE} from '../http/app';
import type {Handlers} from '../http/handlers';
import {type Access, knownSite} from '../sites/access';
import {type Scene, membersFor, siteView} from '../sites/views';
import {SharedJson} from './sharedJson';
import {Turnstile} from './turnstile';

/**
 * A round is followed by a pause this many times as long, for each of its readers. So drawing takes
 * at most a tenth of the loop, and a rush leaves few large drawings for the collector.
 */
const PAUSE_FACTOR = 9;

interface Round {
  readers: number;
  /** That moment's drawings, by who may be sent them. */
  drawings: Map<string, SharedJson>;
}

function mapView(
  scene: Scene,
  site: SiteRow,
  userId: string,
  access: Access,
): Omit<SiteMap, 'groups'> {
  const {state} = scene;
  const mapId = mapIdOf(site);
  const outsider = access === 'outsider';
  const sites = outsider
    ? [site]
    : state.sitesOnMap.get(mapId).filter(other => other.status !== 'archived' || other === site);
  const rows = outsider
    ? [state.membership(site.id, userId)!].filter(isOpen)
    : state.presentOnMap.get(mapId);
  return {
    mapId,
    layout: {plan: null, spots: []},
    sites: sites.map(each => siteView(state, each, access)),
    members: membersFor(scene, rows, userId, access),
  };
}

/**
 * At shift start, a whole crew asks for one map. The requests that wait together share one drawing
 * of it. None is served a drawing made before it arrived, so a watcher misses nothing.
 */
export function mapRoute(scene: () => Scene): Handlers<'getMap'> {
  /** By map, its next round. */
  const nextRounds = new Map<string, Promise<Round>>();
  const pauses = new Map<string, Promise<unknown>>();
  const turnstile = new Turnstile();

  async function openRound(mapId: string): Promise<Round> {
    await pauses.get(mapId);
    nextRounds.delete(mapId);
    const round: Round = {readers: 0, drawings: new Map()};
    const startedAt = performance.now();
    const pause = async (): Promise<void> => {
      await nextTurn();
      const tookMs = performance.now() - startedAt;
      await sleep(Math.min(SECOND_MS, tookMs * PAUSE_FACTOR * round.readers));
      pauses.delete(mapId);
    };
    pauses.set(mapId, pause());
    return round;
  }

  return {
    async getMap({userId, id, exchange}) {
      const {state} = scene();
      const mapId = mapIdOf(knownSite(state, userId, id, scene().now).site);
      const round = await getOrSet(nextRounds, mapId, () => openRound(mapId));
      round.readers += 1;

      // The right to see it is judged now, at the moment that is drawn.
      const {site, access} = knownSite(state, userId, id, scene().now);
      const audience = `${id} ${access === 'outsider' ? userId : access}`;
      const map = getOrSet(
        round.drawings,
        audience,
        () => new SharedJson(mapView(scene(), site, userId, access)),
      );
      const own = {groups: groupsFor(state, mapId, userId, access)};

      const wantsGzip = exchange.req.header('accept-encoding')?.includes('gzip');
      const finish = wantsGzip ? await map.gzipped() : map.plain;
      await turnstile.pass();
      return exchange.body(finish(own), 200, {
        'Content-Type': JSON_TYPE,
        Vary: 'Accept-Encoding',
        ...(wantsGzip && {'Content-Encoding': 'gzip'}),
      });
    },
  };
}
