import {FIX_FRESH_MS} from '../protocol';
import {type Point, distanceM} from '../rules';
import {type XY, bearingBetween, fromScreen, gapBetween, toScreen} from './camera';
import {CLUSTER_RADIUS_PX, Clusterer} from './clusters';
import {
  type ContactLook,
  type Highlights,
  type PinLook,
  clusterLook,
  lookKey,
  lookOf,
} from './looks';
import type {Person} from './roster';
import {Spreader, type Surroundings} from './spreader';
import {
  type Stage,
  type Subject,
  clustersToOpen,
  subjectsInView,
  subjectsOutOfView,
} from './subjects';

/** A marker on the ground, which moves with the map. */
export interface Pin extends Point {
  key: string;
  look: PinLook;
  /** Where its people really are, if the pin stands aside. */
  truePlace?: Point;
}

/** A marker on the glass, for someone or somewhere out of view. Both figures are from the middle. */
export interface EdgePin extends XY {
  key: string;
  look: ContactLook;
  bearing: number;
  distanceM: number;
}

export interface PinLayout {
  pins: Pin[];
  edgePins: EdgePin[];
  /** Whom each pin stands for, by its key. */
  subjects: ReadonlyMap<string, Subject>;
}

export interface PinScene
  extends Omit<Stage, 'featuredIds'>, Pick<Surroundings, 'covered' | 'held'> {
  people: readonly Person[];
  highlights: Highlights;
  /** Who needs a pin of their own, besides the talker, a small selection and the foremen. */
  wantedIds: readonly string[];
  landmarks: readonly Pin[];
  now: number;
}

/** A larger selection stays in its clusters. */
const SMALL_SELECTION = 8;
/** A true place nearer than this to a pin's centre is under the face. */
const FACE_RADIUS_PX = 22;
/** A true place that has moved less than this is not redrawn. */
const UNSEEN_PX = 4;

/** Lays a roster out as pins that never overlap. A pin is the same object until it visibly changes. */
export class PinBoard {
  private readonly clusterer = new Clusterer();
  private readonly spreader = new Spreader();
  private openClusters = new Set<string>();
  private featuredIds = new Set<string>();
  private pins = new Map<string, Pin>();
  private looks = new Map<string, ContactLook>();

  layOut(scene: PinScene): PinLayout {
    const {viewport} = scene;
    const subjects = this.subjectsOf(scene);
    const landmarks = scene.landmarks.flatMap(pin => partsOf(pin.look, toScreen(pin, viewport)));
    const placements = this.spreader.run(subjects, {...scene, landmarks});
    const middle = toScreen(viewport.centre, viewport);
    const looks: typeof this.looks = new Map();
    const pins: Pin[] = [];
    const edgePins: EdgePin[] = [];

    for (const subject of subjects) {
      const at = placements.get(subject.key)?.at;
      if (!at) continue;
      const fresh = subjectLook(subject, scene);
      const likeness = lookKey(fresh);
      const look = this.looks.get(likeness) ?? fresh;
      looks.set(likeness, look);
      if (!subject.atEdge) pins.push(this.pinOf(subject, at, look, scene));
      else {
        edgePins.push({
          key: subject.key,
          look,
          ...at,
          bearing: bearingBetween(middle, subject),
          distanceM: distanceM(viewport.centre, fromScreen(subject, viewport)),
        });
      }
    }
    this.looks = looks;
    this.pins = new Map(pins.map(pin => [pin.key, pin]));
    return {pins, edgePins, subjects: new Map(subjects.map(subject => [subject.key, subject]))};
  }

  private subjectsOf(scene: PinScene): Subject[] {
    const {people, positions, viewport, highlights, wantedIds, held} = scene;
    const selectedIds = Object.keys(highlights.selection);
    this.featuredIds = new Set([
      ...wantedIds,
      ...(highlights.talkerId ? [highlights.talkerId] : []),
      ...(selectedIds.length <= SMALL_SELECTION ? selectedIds : []),
      // A face must not fold back into its cluster under the finger that unticked it.
      ...(held ? this.featuredIds : []),
    ]);
    const stage = {...scene, featuredIds: this.featuredIds};
    const {clusters, outOfView} = this.clusterer.run(people, positions, viewport);
    this.openClusters = clustersToOpen(clusters, this.openClusters, viewport);
    return [
      ...subjectsOutOfView(outOfView, stage),
      ...subjectsInView(clusters, this.openClusters, stage),
    ];
  }

  private pinOf(subject: Subject, at: XY, look: PinLook, {viewport}: PinScene): Pin {
    const old = this.pins.get(subject.key);
    const reuse = (point: Point | undefined, place: XY, withinPx: number): Point =>
      point && gapBetween(toScreen(point, viewport), place) < withinPx
        ? point
        : fromScreen(place, viewport);

    const reach = look.kind === 'person' ? FACE_RADIUS_PX : CLUSTER_RADIUS_PX / 2;
    const point = reuse(old, at, 0.01);
    const truePlace =
      gapBetween(at, subject) > reach ? reuse(old?.truePlace, subject, UNSEEN_PX) : undefined;
    return point === old && look === old.look && truePlace === old.truePlace
      ? old
      : {key: subject.key, lat: point.lat, lng: point.lng, look, truePlace};
  }
}

/** The points to keep in sight. A sign stands above its place, and is wider than a dot. */
const partsOf = ({kind}: PinLook, {x, y}: XY): XY[] =>
  kind === 'spot' ? [-22, 22].map(side => ({x: x + side, y: y - 14})) : [{x, y}];

function subjectLook({people, site}: Subject, {highlights, positions, now}: PinScene): ContactLook {
  if (site) return {...clusterLook(people, highlights), kind: 'site', name: site.name};
  if (people.length > 1) return clusterLook(people, highlights);
  const person = people[0]!;
  return lookOf(person, highlights, now - positions.get(person.slot)!.at > FIX_FRESH_MS);
}
