import {aMember} from '.';
import {
  type Highlights,
  type NamedFence,
  PinBoard,
  type PinScene,
  Positions,
  type Size,
  bodyOfCrew,
  cameraFitting,
  cameraOnPeople,
  peopleOf,
  shortNames,
  toScreen,
} from '..';
import type {Member} from '../../protocol';
import {offsetM} from '../../rules';

export const SITE: NamedFence = {id: 'site-1', name: 'Tower', lat: 48, lng: 11, radiusM: 200};
/** What is left for the map on a 390 × 844 phone with its bars and a banner. */
export const PHONE = {width: 390, height: 440};

export type Place = readonly [north: number, east: number];

/** A map as it opens on a crew who stand so many metres from the site's centre. */
export function mapScene(
  places: readonly Place[],
  {size = PHONE as Size, fields = {} as Record<number, Partial<Member>>, sites = [SITE]} = {},
) {
  const people = [...peopleOf(places.map((_, slot) => aMember(slot, fields[slot]))).values()];
  const positions = new Positions();
  const walk = (slot: number, [north, east]: Place) =>
    positions.move([{slot, at: 0, ...offsetM(SITE, north, east)}]);
  places.forEach((place, slot) => walk(slot, place));

  const body = bodyOfCrew(people, positions, SITE.id);
  const camera = body.length > 0 ? cameraOnPeople(body, size) : cameraFitting([SITE], size, 0);
  const viewport = {...camera, ...size};
  const covered = [{x: size.width - 116, y: 4, width: 112, height: 56}];
  const names = shortNames(people);
  const board = new PinBoard();

  function layOut(highlights: Partial<Highlights> = {}, more: Partial<PinScene> = {}) {
    const plain = {selection: {}, includedIds: new Set<string>(), talkerId: null};
    return board.layOut({
      ...{people, positions, viewport, covered, sites},
      ...{wantedIds: [], landmarks: [], held: false, now: 0},
      highlights: {...plain, shortNames: names, ...highlights},
      ...more,
    });
  }

  /** Every pin, on the ground or at the edge, with its place on screen and its people. */
  function onScreen(...options: Parameters<typeof layOut>) {
    const {pins, edgePins, subjects} = layOut(...options);
    const view = options[1]?.viewport ?? viewport;
    return [...pins.map(pin => ({...pin, ...toScreen(pin, view)})), ...edgePins].map(pin => ({
      ...pin,
      x: Math.round(pin.x),
      y: Math.round(pin.y),
      slots: subjects.get(pin.key)!.people.map(({slot}) => slot),
    }));
  }
  return {people, positions, viewport, covered, walk, layOut, onScreen};
}

/** So many people, spread evenly over a disc. */
export const crowd = (count: number, radiusM: number): Place[] =>
  Array.from({length: count}, (_, index) => {
    const [metres, angle] = [radiusM * Math.sqrt(index / count), index * Math.PI * (3 - 5 ** 0.5)];
    return [metres * Math.sin(angle), metres * Math.cos(angle)];
  });
