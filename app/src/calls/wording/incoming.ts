import {t} from '@lingui/core/macro';

import {firstName} from '@jobsite/core/map';
import type {TargetKind} from '@jobsite/core/protocol';
import type {MissedTransmission, Talker} from '@jobsite/core/radio';
import {clockTime, describeAge} from 'src/helpers/time';

/** A longer name would push the rest of its sentence out of sight on a small phone. */
const LONGEST_NAME = 14;

const shortened = (name: string): string => (name.length > LONGEST_NAME ? firstName(name) : name);

export const nameOrUnknown = (name: string | null | undefined): string =>
  name || t`Someone who left`;

export function describeAddressee(targetKind: TargetKind): string {
  switch (targetKind) {
    case 'user':
      return t`To you alone`;
    case 'selection':
      return t`To you and others`;
    case 'group':
      return t`To your group`;
    case 'all':
      return t`To everyone`;
  }
}

/** `source` is null once they have finished. */
export function describeTalker(fullName: string, source: Talker['source'] | null): string {
  const name = shortened(fullName);
  if (source === null) return t`${name} called`;
  if (source === 'catch_up') return t`${name}, a moment ago`;
  return source === 'replay' ? t`Replay of ${name}` : t`${name} is talking`;
}

export function describeMissed(missed: MissedTransmission, now: number): string {
  const name = nameOrUnknown(missed.speaker && shortened(missed.speaker.name));
  const age = describeAge(now - missed.startedAt);
  if (missed.targetKind === 'all') return t`${name} called everyone ${age}`;
  if (missed.targetKind === 'group') return t`${name} called your group ${age}`;
  return t`${name} called you ${age}`;
}

/** For a notification, where an age would go stale. */
export function describeMissedAt(missed: MissedTransmission): string {
  const name = nameOrUnknown(missed.speaker?.name);
  const time = clockTime(new Date(missed.startedAt).toISOString());
  if (missed.targetKind === 'all') return t`${name} called everyone at ${time}`;
  if (missed.targetKind === 'group') return t`${name} called your group at ${time}`;
  return t`${name} called you at ${time}`;
}
