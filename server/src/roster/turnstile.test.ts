import {setImmediate as nextTurn} from 'node:timers/promises';
import {expect, test} from 'vitest';

import {Turnstile} from './turnstile';

test('other work gets a turn between any two waiters', async () => {
  const turnstile = new Turnstile();
  const order: string[] = [];
  const passes = ['a', 'b', 'c'].map(name => turnstile.pass().then(() => order.push(name)));
  for (let turn = 0; turn < 3; turn++) await nextTurn().then(() => order.push('-'));
  await Promise.all(passes);
  expect(order.join('')).toMatch(/^-?a-b-c-?$/);
});
