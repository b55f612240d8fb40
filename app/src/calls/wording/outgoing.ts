import {i18n} from '@lingui/core';
import {t} from '@lingui/core/macro';

import type {DenialReason} from '@jobsite/core/protocol';
import {
  type CutOff,
  type Delivery,
  type MicrophoneFault,
  type TalkOutcome,
  wasHeardByAll,
} from '@jobsite/core/radio';

function describeDenial(reason: DenialReason): string {
  switch (reason) {
    case 'not_on_channel':
      return t`Not sent: you are not on the channel`;
    case 'no_recipients':
      return t`Not sent: nobody you chose can hear`;
    case 'bad_request':
      return t`Not sent: choose who to talk to again`;
    case 'unavailable':
      return t`Not sent: the server is busy. Try again`;
  }
}

function describeFault(fault: MicrophoneFault): string {
  switch (fault) {
    case 'denied':
      return t`Not sent: the microphone is blocked`;
    case 'interrupted':
      return describeCutOff('microphone');
    case 'unavailable':
      return t`Not sent: the microphone did not open`;
  }
}

export function describeOutcome(outcome: TalkOutcome): string {
  switch (outcome.kind) {
    case 'busy':
      return t`Channel busy`;
    case 'free':
      return t`The channel is free`;
    case 'denied':
      return describeDenial(outcome.reason);
    case 'microphone':
      return describeFault(outcome.fault);
    case 'offline':
      return t`Not sent: no connection`;
    case 'empty':
      return t`Not sent: wait for the tone, then speak`;
  }
}

export function describeCutOff(cutOff: CutOff): string {
  switch (cutOff) {
    case 'time_limit':
      return t`Stopped at 60 seconds`;
    case 'idle':
    case 'disconnected':
      return t`Words were lost. Say it again`;
    case 'removed':
      return t`Cut off: you are off the channel`;
    case 'ended_by_foreman':
      return t`A foreman ended your call`;
    case 'unavailable':
      return t`Cut off by the server. Say it again`;
    case 'microphone':
      return t`Cut off: the microphone was interrupted`;
  }
}

export function describeHeardCount(heardCount: number, recipientCount: number): string {
  const heard = i18n.number(heardCount);
  const total = i18n.number(recipientCount);
  return t`Heard by ${heard} of ${total}`;
}

/** `name` is the one recipient's, where there is only one. */
export function describeReceipts(delivery: Delivery, name: string | null, online: boolean): string {
  const {heardCount, recipientCount, settled} = delivery;
  if (wasHeardByAll(delivery) && name) return t`Heard by ${name}`;
  if (wasHeardByAll(delivery) && recipientCount > 2) {
    const total = i18n.number(recipientCount);
    return t`Heard by all ${total}`;
  }
  if (heardCount > 0) return describeHeardCount(heardCount, recipientCount);
  if (!online) return t`No signal to tell who heard`;
  if (!settled) return t`Sent. Waiting to be heard`;
  return name ? t`${name} did not hear that` : t`Nobody heard that`;
}
