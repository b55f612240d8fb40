import {DAY_MS, HOUR_MS, MINUTE_MS} from '@jobsite/core/protocol';

import {ReceiverClock} from './receiverClock';

const ROLLOVER_MS = 1024 * 7 * DAY_MS;

/** How far ahead of the true time the phone's clock and the fixes' stamps are. */
const FAULTS = [
  ['nothing is wrong', 0, 0],
  ['the phone is 10 minutes fast', 10 * MINUTE_MS, 0],
  ['the phone is 10 minutes slow', -10 * MINUTE_MS, 0],
  ['a fast phone stamps the fixes', 10 * MINUTE_MS, 10 * MINUTE_MS],
  ['a slow phone stamps the fixes', -10 * MINUTE_MS, -10 * MINUTE_MS],
  ['the receiver is 1,024 weeks back', 0, -ROLLOVER_MS],
  ['the receiver is a day back', 0, -DAY_MS],
] as const;

function aPhone(clockErrorMs: number, stampErrorMs: number) {
  let now = Date.UTC(2027, 0, 4, 7);
  const receiver = new ReceiverClock({device: () => now + clockErrorMs, server: () => now});
  /** After `waitMs` a fix arrives that is truly `ageMs` old. Returns the age that it is given. */
  return (waitMs: number, ageMs = 0) => {
    now += waitMs;
    return now + clockErrorMs - receiver.takenAt(now - ageMs + stampErrorMs);
  };
}

describe.each(FAULTS)('when %s', (_name, clockErrorMs, stampErrorMs) => {
  test('the second fresh fix is fresh, and an old one after it keeps its age', () => {
    const ageOf = aPhone(clockErrorMs, stampErrorMs);
    ageOf(0, 300);
    expect([ageOf(3000), ageOf(1000), ageOf(HOUR_MS)]).toEqual([0, 0, 0]);
    expect(ageOf(HOUR_MS, 7 * MINUTE_MS)).toBe(7 * MINUTE_MS);
  });

  test('a cached fix stays old, however often it is handed over', () => {
    const ageOf = aPhone(clockErrorMs, stampErrorMs);
    for (const turn of [1, 2, 3]) {
      const ageMs = 10 * MINUTE_MS + turn * 3000;
      expect(ageOf(3000, ageMs)).toBeGreaterThanOrEqual(ageMs);
    }
  });

  test('old fixes handed over in a burst stay old', () => {
    const ageOf = aPhone(clockErrorMs, stampErrorMs);
    for (let ageMs = 8 * MINUTE_MS; ageMs > 6 * MINUTE_MS; ageMs -= 1000) {
      expect(ageOf(5, ageMs)).toBeGreaterThanOrEqual(ageMs);
    }
  });
});

test('a week count that has wrapped is mended from the first fix', () => {
  expect(aPhone(0, -ROLLOVER_MS)(0, 400)).toBe(400);
});
