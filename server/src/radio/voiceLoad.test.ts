import {expect, test} from 'vitest';

import {VoiceLoad} from './voiceLoad';

const CALL = {};

/** The packets in a message after a spell of writes at each cost, in microseconds. */
function lengthsAt(listenerCount: number, costs: number[], load = new VoiceLoad(null)) {
  return costs.map(micros => {
    for (let round = 0; round < 1000; round++) {
      load.set(CALL, listenerCount);
      load.noteWrites(1000, micros);
    }
    return load.packetsPerMessage;
  });
}

test('a large audience gets messages as short as its machine can write', () => {
  expect(lengthsAt(5000, [5, 11, 13, 16, 40, 5])).toEqual([4, 5, 6, 7, 8, 4]);
});

test('a cost that wavers about a step changes the length once', () => {
  expect(lengthsAt(5000, [14, 14.6, 14, 14.6, 14, 13])).toEqual([6, 7, 7, 7, 7, 6]);
});

test('slow writes to a small crew lengthen nothing, then or later', () => {
  const load = new VoiceLoad(null);
  expect(lengthsAt(400, [500], load)).toEqual([1]);
  load.set(CALL, 2000);
  expect(load.packetsPerMessage).toBe(4);
  load.delete(CALL);
  expect(load.packetsPerMessage).toBe(1);
});

test('a length that the operator fixed stays', () => {
  expect(lengthsAt(5000, [5, 40], new VoiceLoad(2))).toEqual([2, 2]);
});
