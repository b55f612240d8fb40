import {setImmediate as nextTurn, setTimeout as sleep} from 'node:timers/promises';
import {expect, test} from 'vitest';

import {Turnstile} from './turnstile';

test('other work gets a turn between any two newcomers', async () => {
  const turnstile = new Turnstile();
  const order: string[] = [];
  const passes = ['a', 'b', 'c'].map(name => turnstile.pass().then(() => order.push(name)));
  for (let turn = 0; turn < 3; turn++) await nextTurn().then(() => order.push('-'));
  await Promise.all(passes);
  expect(order.join('')).toMatch(/^-?a-b-c-?$/);
});

test('a queue is a rush until the loop idles, and a lone newcomer is none', async () => {
  const turnstile = new Turnstile();
  await turnstile.pass();
  expect(turnstile.isRushed()).toBe(false);
  await Promise.all(Array.from({length: 10}, () => turnstile.pass()));
  expect(turnstile.isRushed()).toBe(true);
  await sleep(100);
  expect(turnstile.isRushed()).toBe(false);
});
