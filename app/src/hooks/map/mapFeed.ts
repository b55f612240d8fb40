import {Positions} from '@jobsite/core/map';
import {
  MINUTE_MS,
  type Member,
  type Move,
  type RosterEntry,
  type ServerEvent,
  type SiteMap,
} from '@jobsite/core/protocol';
import type {Cancel} from '@jobsite/core/radio';
import {ApiError, errorMessage} from 'src/apis';
import {store} from 'src/redux';
import {
  mapFailed,
  mapReceived,
  mapRefused,
  mapRemembered,
  mapRequested,
  membersChanged,
  selectMap,
  showsSite,
} from 'src/redux/mapSlice';
import {radio} from 'src/socket/radio';

const REMEMBER_EVERY_MS = MINUTE_MS;
const RETRY_MS = 5000;

const memberOf = ({hasPosition: _, ...entry}: RosterEntry): Member => ({...entry, position: null});

/** Keeps one map live while a screen shows it: the roster in the store, and positions here. */
class MapFeed {
  readonly positions = new Positions();
  private readonly listeners = new Set<() => void>();
  private version = 0;
  private viewers: {siteId: string}[] = [];
  private siteId: string | null = null;
  private subscriptions: Cancel[] = [];
  /** The whole map that is on its way, from `watching` until `map`. */
  private incoming: {members: Member[]; moves: Move[]} | null = null;
  /** Until this map has come, frames may still be the last one's, whose slots mean other people. */
  private isLive = false;
  private retry?: ReturnType<typeof setTimeout>;

  /** Calls back whenever a position changes. */
  readonly subscribe = (listener: () => void): Cancel => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  readonly getVersion = (): number => this.version;

  /** Watches this site's map until cancelled. The newest viewer wins. */
  view(siteId: string): Cancel {
    const viewer = {siteId};
    this.viewers.push(viewer);
    this.follow();
    return () => {
      this.viewers = this.viewers.filter(other => other !== viewer);
      // One screen may be handing the same map to the next.
      queueMicrotask(() => this.follow());
    };
  }

  readonly reload = (): void => {
    clearTimeout(this.retry);
    store.dispatch(mapRequested());
    radio.watch(this.siteId);
  };

  private follow(): void {
    const siteId = this.viewers.at(-1)?.siteId ?? null;
    if (siteId === this.siteId) return;
    this.remember();
    for (const cancel of this.subscriptions.splice(0)) cancel();
    this.incoming = null;
    this.isLive = false;
    this.siteId = siteId;
    if (siteId) this.start(siteId);
    this.reload();
  }

  private start(siteId: string): void {
    const {current, lastKnown} = store.getState().map;
    if (!showsSite(current, siteId) && showsSite(lastKnown, siteId)) this.show(lastKnown);
    const timer = setInterval(() => this.remember(), REMEMBER_EVERY_MS);
    this.subscriptions = [
      () => clearInterval(timer),
      radio.onEvent(event => this.onEvent(event)),
      radio.onMembers(entries => this.onMembers(entries)),
      radio.onMoves(moves => this.onMoves(moves)),
    ];
  }

  private show(map: SiteMap, moves: Move[] = []): void {
    this.positions.replace(map.members);
    this.positions.move(moves);
    store.dispatch(mapReceived(map));
    this.notify();
  }

  private onEvent(event: ServerEvent): void {
    if (event.type === 'watching' && event.siteId === this.siteId) {
      this.incoming = {members: [], moves: []};
    } else if (event.type === 'map' && this.incoming) {
      const {members, moves} = this.incoming;
      this.incoming = null;
      this.isLive = true;
      this.show({...event.map, members}, moves);
      this.remember();
    } else if (event.type === 'error' && !this.isLive) {
      const isRefused = event.code === 'not_found';
      const message = errorMessage(new ApiError(isRefused ? 404 : 503, event.code, event.message));
      store.dispatch((isRefused ? mapRefused : mapFailed)(message));
      if (isRefused) this.positions.replace([]);
      else this.retry = setTimeout(this.reload, RETRY_MS);
    }
  }

  private onMembers(entries: RosterEntry[]): void {
    if (this.incoming) return void this.incoming.members.push(...entries.map(memberOf));
    if (!this.isLive) return;
    this.positions.merge(entries.filter(({hasPosition}) => !hasPosition).map(memberOf));
    store.dispatch(membersChanged(entries.map(memberOf)));
    this.notify();
  }

  private onMoves(moves: Move[]): void {
    if (this.incoming) return void this.incoming.moves.push(...moves);
    if (!this.isLive) return;
    this.positions.move(moves);
    this.notify();
  }

  private remember(): void {
    const map = this.shown();
    if (map) store.dispatch(mapRemembered({...map, members: this.positions.stamp(map.members)}));
  }

  private shown(): SiteMap | null {
    return this.siteId ? selectMap(store.getState(), this.siteId) : null;
  }

  private notify(): void {
    this.version += 1;
    for (const listener of this.listeners) listener();
  }
}

export const mapFeed = new MapFeed();
