import {FIX_FRESH_MS} from '../protocol';
import {METRES_PER_DEGREE, type Point} from '../rules';
import {type Viewport, metresPerPixel} from './camera';
import {type Cluster, Clusterer} from './clusters';
import type {Positions} from './positions';
import {type Person, firstName} from './roster';

/** Why someone would not hear a call, if they would not. */
export type Hindrance = 'pending' | 'muted' | 'off_channel' | 'unreachable';

export interface PersonLook extends Pick<Person, 'displayName' | 'photoUrl' | 'trade'> {
  kind: 'person';
  hindrance: Hindrance | null;
  stale: boolean;
  selected: boolean;
  /** In the chosen group or Off Site. */
  included: boolean;
  talking: boolean;
}

export interface ClusterLook {
  kind: 'cluster';
  count: number;
  /** First names, for a pair only. */
  names: string | null;
  pendingCount: number;
  /** Selected, or in the chosen group or Off Site. */
  targetedCount: number;
  talking: boolean;
}

/** All that decides a pin's picture, as flat values, so equal looks can share one. */
export type PinLook =
  PersonLook | ClusterLook | {kind: 'own'} | {kind: 'dropped'} | {kind: 'place'; name: string};

export interface Pin extends Point {
  key: string;
  look: PinLook;
}

export interface Highlights {
  selection: Readonly<Record<string, string>>;
  includedIds: ReadonlySet<string>;
  talkerId: string | null;
}

export function hindranceOf(person: Person): Hindrance | null {
  if (person.state === 'pending') return 'pending';
  if (person.mutedByForeman) return 'muted';
  if (!person.onChannel) return 'off_channel';
  return person.reachable ? null : 'unreachable';
}

export function lookOf(person: Person, highlights: Highlights, stale = false): PersonLook {
  return {
    kind: 'person',
    displayName: person.displayName,
    photoUrl: person.photoUrl,
    trade: person.trade,
    hindrance: hindranceOf(person),
    stale,
    selected: person.userId in highlights.selection,
    included: highlights.includedIds.has(person.userId),
    talking: person.userId === highlights.talkerId,
  };
}

function clusterLook({people, spot}: Cluster, highlights: Highlights, now: number): PinLook {
  if (people.length === 1) return lookOf(people[0]!, highlights, now - spot.at > FIX_FRESH_MS);
  const {selection, includedIds, talkerId} = highlights;
  let [pendingCount, targetedCount, talking] = [0, 0, false];
  for (const {userId, state} of people) {
    if (state === 'pending') pendingCount += 1;
    if (userId in selection || includedIds.has(userId)) targetedCount += 1;
    if (userId === talkerId) talking = true;
  }
  const names =
    people.length === 2 ? people.map(each => firstName(each.displayName)).join(', ') : null;
  return {kind: 'cluster', count: people.length, names, pendingCount, targetedCount, talking};
}

export const isSameLook = (a: PinLook, b: PinLook): boolean =>
  (Object.keys(a) as (keyof PinLook)[]).every(key => a[key] === b[key]);

/** Turns a roster into pins. A pin and its look keep their identity until they visibly change. */
export class PinBoard {
  private readonly clusterer = new Clusterer();
  private clusters = new Map<string, Cluster>();
  private pins: Pin[] = [];
  private degreesPerPixel = 0;

  /** Call when people, positions or the view change, and then `draw`. */
  arrange(people: readonly Person[], positions: Positions, viewport: Viewport): void {
    const clusters = this.clusterer.run(people, positions, viewport);
    this.clusters = new Map(clusters.map(cluster => [cluster.people[0]!.userId, cluster]));
    this.degreesPerPixel = metresPerPixel(viewport) / METRES_PER_DEGREE;
  }

  /** Returns the same array as last time if nothing needs redrawing. */
  draw(highlights: Highlights, now: number): Pin[] {
    const before = new Map(this.pins.map(pin => [pin.key, pin]));
    const pins = [...this.clusters].map(([key, cluster]): Pin => {
      const {lat, lng} = cluster.spot;
      const look = clusterLook(cluster, highlights, now);
      const old = before.get(key);
      if (!old || !isSameLook(old.look, look)) return {key, lat, lng, look};
      const moved = Math.hypot(lat - old.lat, lng - old.lng) > this.degreesPerPixel;
      return moved ? {...old, lat, lng} : old;
    });
    const same = pins.length === before.size && pins.every(pin => before.get(pin.key) === pin);
    if (!same) this.pins = pins;
    return this.pins;
  }

  peopleAt(key: string): Person[] {
    return this.clusters.get(key)?.people ?? [];
  }
}
