import {expect, test} from 'vitest';

import {SECOND_MS} from '@jobsite/core/protocol';

import {Receipts} from './receipts';

/** Receipts for one ended call, on a clock that moves only when told. */
function receiptsFrom(recipientCount: number) {
  const [told, stored]: string[][][] = [[], []];
  const clock = {ms: 0, now: () => clock.ms};
  const pubsub = {publish: (_channel, {userIds}) => told.push(userIds)};
  const logWriter = {addReceipts: async (_id, userIds) => stored.push(userIds)};
  const receipts = new Receipts({clock, pubsub, every() {}}, logWriter);
  const header = {recipientSlots: Array(recipientCount)};
  const transmission = {header, end: {}, packetCount: 1, isFor: () => true};
  const radio = {relay: new Map([['call', transmission]]), room: {onChannel: new Map()}};
  function hear(userId: string, atMs: number) {
    clock.ms = atMs;
    receipts.add(userId, 'call', [radio]);
    return receipts.flush();
  }
  return {receipts, hear, told, stored};
}

test("a small crew's receipts are stored as they come", async () => {
  const {hear, stored} = receiptsFrom(10);
  await hear('ana', 0);
  await hear('ben', 200);
  expect(stored).toEqual([['ana'], ['ben']]);
});

test("a crowd's are counted as they come, stored in few batches, and all stored at a stop", async () => {
  const {receipts, hear, told, stored} = receiptsFrom(10_000);
  for (const second of [0, 1, 2, 3]) await hear(`at ${second}`, second * SECOND_MS);
  expect(told).toEqual([['at 0'], ['at 1'], ['at 2'], ['at 3']]);
  expect(stored).toEqual([['at 0', 'at 1', 'at 2']]);
  await receipts.flush(Infinity);
  expect(stored.slice(1)).toEqual([['at 3']]);
});
