import {expect, test} from 'vitest';

import {RelayedTransmission} from './relayedTransmission';
import {VoiceLoad} from './voiceLoad';

test.each([
  [499, undefined],
  [2000, 800],
  [10_000, 4000],
  [50_000, 4000],
])('the end of a call to %i asks for receipts within %s ms', (count, ms) => {
  const recipientSlots = Array.from({length: count}, (_, slot) => slot);
  const transmission = new RelayedTransmission({recipientSlots}, new VoiceLoad(null));
  transmission.end = {reason: 'released', at: 0};
  const ending = JSON.parse(transmission.listenerEndFrame().data);
  expect([ending.endReason, ending.receiptWithinMs]).toEqual(['released', ms]);
});
