import {type Audience, type Person, hindranceOf} from '@jobsite/core/map';
import type {DenialReason, EndReason, TargetKind} from '@jobsite/core/protocol';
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

const ENDINGS: Record<EndReason, string> = {
  released: '',
  time_limit: 'Stopped at 60 seconds. ',
  idle: 'Stopped: no sound was getting through. ',
  removed: 'Stopped: you are off the channel. ',
  disconnected: 'Cut off: the connection dropped. ',
  ended_by_foreman: 'A foreman ended your call. ',
  unavailable: 'Cut off by the server. ',
};

export function describeOutcome(outcome: TalkOutcome): {text: string; good: boolean} {
  switch (outcome.kind) {
    case 'sent': {
      const {reason, reachedCount} = outcome;
      const reach =
        reachedCount > 0
          ? `Reached ${countOf(reachedCount, 'person', 'people')}`
          : 'Nobody was reached';
      return {text: ENDINGS[reason] + reach, good: reason === 'released' && reachedCount > 0};
    }
    case 'busy':
      return {text: `Busy: ${outcome.speakerName} is talking`, good: false};
    case 'denied':
      return {text: DENIALS[outcome.reason], good: false};
    case 'microphone':
      return {text: FAULTS[outcome.fault], good: false};
    case 'offline':
      return {text: 'Not sent: no connection', good: false};
    case 'dropped':
      return {text: 'The connection dropped. Say it again', good: false};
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
