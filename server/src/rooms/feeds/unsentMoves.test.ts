import {expect, test} from 'vitest';

import {offsetM} from '@jobsite/core/rules';

import {MOVES_PER_FRAME, UnsentMoves} from './unsentMoves';

const SPOT = {lat: 38, lng: -99, accuracyM: 5, at: 0};

function crowd() {
  const positions = new Map();
  const unsent = new UnsentMoves(positions);
  return {
    move(name, count, metres) {
      for (let index = 0; index < count; index++) {
        positions.set(name + index, {...SPOT, ...offsetM(SPOT, metres), name});
        unsent.add(name + index, SPOT);
      }
    },
    frame: () => unsent.takeFrame().map(({name}) => name),
    positions,
  };
}

test('every move goes in the next frame while there is room, but not a removed pin', () => {
  const {move, frame, positions} = crowd();
  move('walker', MOVES_PER_FRAME, 5);
  move('gone', 1, 50);
  positions.delete('gone0');
  expect(frame()).toEqual(Array(MOVES_PER_FRAME).fill('walker'));
  expect(frame()).toEqual([]);
});

test('in a crowd, a driver goes first, and someone who stands still is not starved', () => {
  const {move, frame} = crowd();
  move('still', 1, 0);
  const frames = Array.from({length: 30}, () => {
    move('walker', 10_000, 5);
    move('driver', 1, 100);
    return frame();
  });
  expect(new Set(frames.map(({length}) => length))).toEqual(new Set([MOVES_PER_FRAME]));
  expect(new Set(frames.map(([first]) => first))).toEqual(new Set(['driver']));
  expect(frames.flat()).toContain('still');
});
