import {expect, onTestFinished, test, vi} from 'vitest';

import {inSlices} from './inSlices';

test('slices with a pause are spread over time, until the rest is hurried', () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const visited: string[] = [];
  const hurry = inSlices('abcdefg', {length: 2, pauseMs: 8}, letter => visited.push(letter));
  const after = (ms: number) => (vi.advanceTimersByTime(ms), visited.join(''));
  expect([after(7), after(1), after(7)]).toEqual(['ab', 'abcd', 'abcd']);
  hurry();
  expect([after(0), after(100), vi.getTimerCount()]).toEqual(['abcdefg', 'abcdefg', 0]);
});
