import {type Audience, type Person, hindranceOf} from '@jobsite/core/map';
import type {DenialReason, TargetKind} from '@jobsite/core/protocol';
import type {MicrophoneFault, TalkOutcome, Talker} from '@jobsite/core/radio';
import {HINDRANCES} from 'src/components/map';
import {countOf} from 'src/helpers/text';

/** What follows the target's name: "38, 2 muted". */
export function tallyOf({count, mutedCount, absentCount, lost}: Audience): string {
  if (lost) return 'no longer here';
  const parts = [count === 0 ? 'nobody' : count.toLocaleString()];
  if (mutedCount > 0) parts.push(`${mutedCount.toLocaleString()} muted`);
  if (absentCount > 0) parts.push(`${absentCount.toLocaleString()} off channel`);
  return parts.join(', ');
}

export function describePerson(person: Person): string {
  const hindrance = hindranceOf(person);
  const job = person.role === 'foreman' ? 'Foreman' : (person.trade ?? 'Worker');
  return hindrance ? `${job} · ${HINDRANCES[hindrance]}` : job;
}

const DENIALS: Record<DenialReason, string> = {
  not_on_channel: 'Not sent: you are not on the channel',
  no_recipients: 'Not sent: nobody you chose can hear',
  bad_request: 'Not sent: choose who to talk to again',
  unavailable: 'Not sent: the server is busy. Try again',
};

const FAULTS: Record<MicrophoneFault, string> = {
  denied: 'The microphone is blocked',
  interrupted: 'Cut off: something else took the microphone',
  unavailable: 'The microphone did not open',
};

export function describeOutcome(outcome: TalkOutcome): {text: string; good: boolean} {
  switch (outcome.kind) {
    case 'free':
      return {text: 'The channel is free', good: true};
    case 'busy':
      return {text: `Busy: ${outcome.speakerName} is talking`, good: false};
    case 'denied':
      return {text: DENIALS[outcome.reason], good: false};
    case 'microphone':
      return {text: FAULTS[outcome.fault], good: false};
    case 'offline':
      return {text: 'Not sent: no connection', good: false};
    case 'empty':
      return {text: 'Nothing was sent', good: false};
  }
}

export const ADDRESSEES: Record<TargetKind, string> = {
  user: 'To you alone',
  selection: 'To you and others',
  group: 'To your group',
  all: 'To everyone',
};

const DOING = {
  live: ' is talking',
  others: ' is talking',
  missed: ': missed call',
  replay: ': replay',
};

/** `doing` follows the speaker's name. */
export function describeTalker({source, targetKind}: Talker): {doing: string; detail: string} {
  return {doing: DOING[source], detail: source === 'others' ? 'To others' : ADDRESSEES[targetKind]};
}
