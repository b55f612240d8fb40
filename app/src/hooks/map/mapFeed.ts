import {Positions} from '@jobsite/core/map';
import {MINUTE_MS, type Move, type ServerEvent, type SiteMap} from '@jobsite/core/protocol';
import type {Cancel} from '@jobsite/core/radio';
import {ApiError, api, errorMessage} from 'src/apis';
import {store} from 'src/redux';
import {
  mapEventReceived,
  mapFailed,
  mapReceived,
  mapRefused,
  mapRemembered,
  mapRequested,
  selectMap,
  showsSite,
} from 'src/redux/mapSlice';
import {radio} from 'src/socket/radio';

const REMEMBER_EVERY_MS = MINUTE_MS;
const RETRY_MS = 5000;

type News = ServerEvent | Move[];

/** Keeps one map live while a screen shows it: the roster in the store, and positions here. */
class MapFeed {
  readonly positions = new Positions();
  private readonly listeners = new Set<() => void>();
  private version = 0;
  private viewers: {siteId: string}[] = [];
  private siteId: string | null = null;
  private subscriptions: Cancel[] = [];
  /** What arrived during the fetch under way, to be applied on top of its reply. */
  private held: News[] | null = null;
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

  readonly reload = async (): Promise<void> => {
    const {siteId} = this;
    if (!siteId) return;
    const held: News[] = (this.held = []);
    clearTimeout(this.retry);
    store.dispatch(mapRequested());
    try {
      const map = await api('getMap', {id: siteId});
      if (this.held !== held) return;
      this.held = null;
      this.show(map);
      for (const news of held) this.take(news);
      this.remember();
    } catch (error) {
      if (this.held !== held) return;
      this.held = null;
      const refused = error instanceof ApiError && (error.status === 403 || error.status === 404);
      store.dispatch((refused ? mapRefused : mapFailed)(errorMessage(error)));
      if (refused) this.positions.replace([]);
      else this.retry = setTimeout(this.reload, RETRY_MS);
    }
  };

  private follow(): void {
    const siteId = this.viewers.at(-1)?.siteId ?? null;
    if (siteId === this.siteId) return;
    this.remember();
    for (const cancel of this.subscriptions.splice(0)) cancel();
    clearTimeout(this.retry);
    this.held = null;
    this.siteId = siteId;
    if (siteId) this.start(siteId);
    radio.watch(siteId);
  }

  private start(siteId: string): void {
    const {current, lastKnown} = store.getState().map;
    store.dispatch(mapRequested());
    if (!showsSite(current, siteId) && showsSite(lastKnown, siteId)) this.show(lastKnown);
    const timer = setInterval(() => this.remember(), REMEMBER_EVERY_MS);
    this.subscriptions = [
      () => clearInterval(timer),
      radio.onMoves(moves => this.take(moves)),
      radio.onEvent(event => {
        if (event.type === 'watching') void this.reload();
        // A site that may not be watched is refused over HTTP with a reason.
        else if (event.type === 'error' && event.code === 'not_found') void this.reload();
        else this.take(event);
      }),
    ];
  }

  private show(map: SiteMap): void {
    this.positions.replace(map.members);
    store.dispatch(mapReceived(map));
    this.notify();
  }

  /** News applies at once, so that a slow fetch never holds up a mute or a departure. */
  private take(news: News): void {
    this.held?.push(news);
    const before = this.shown();
    if (!before) return;
    if (Array.isArray(news)) this.positions.move(news);
    else {
      store.dispatch(mapEventReceived(news));
      // A foreman also hears of their other maps, whose slots mean other people.
      if (news.type !== 'member_update' || this.shown() === before) return;
      this.positions.merge(news.members);
    }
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
