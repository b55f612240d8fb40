import {plural, t} from '@lingui/core/macro';

import type {Member} from '@jobsite/core/protocol';

import type {Decision} from './decisions';
import {nameOf} from './wording';

interface Question {
  title: string;
  message: string;
  confirmTitle: string;
  kind: 'danger' | 'primary';
}

/** A slip with more people than this is hard to see on the map, and hard to put right. */
const MOST_MUTED_UNASKED = 3;

/** What to ask before a decision about one person or more, or null if it needs no question. */
export function questionBefore(decision: Decision, people: readonly Member[]): Question | null {
  const count = people.length;
  const name = nameOf(people[0]!);
  switch (decision) {
    case 'approve':
      if (people[0]!.state !== 'rejected') return null;
      return {
        title: t`Let ${name} back in?`,
        message: t`This takes the rejection back and approves them.`,
        confirmTitle: t`Let back in`,
        kind: 'primary',
      };
    case 'reject':
      return {
        title:
          count === 1
            ? t`Reject ${name}?`
            : plural(count, {one: 'Reject # person?', other: 'Reject # people?'}),
        message: t`They are off this job until tomorrow. You can undo it in the crew list.`,
        confirmTitle: t`Reject for today`,
        kind: 'danger',
      };
    case 'mute':
      if (count <= MOST_MUTED_UNASKED) return null;
      return {
        title: plural(count, {one: 'Mute # person?', other: 'Mute # people?'}),
        message: t`They will hear no calls from anyone, not even a warning, until they are unmuted.`,
        confirmTitle: plural(count, {one: 'Mute # person', other: 'Mute # people'}),
        kind: 'danger',
      };
    case 'unmute':
      if (count <= MOST_MUTED_UNASKED) return null;
      return {
        title: plural(count, {one: 'Unmute # person?', other: 'Unmute # people?'}),
        message: t`They will hear calls again.`,
        confirmTitle: plural(count, {one: 'Unmute # person', other: 'Unmute # people'}),
        kind: 'primary',
      };
    case 'promote':
      return {
        title: t`Make ${name} a foreman?`,
        message: t`A foreman can approve, reject and mute people, move the fence, read the whole log and see the map from anywhere. Only you move tokens, pause the site and name foremen.`,
        confirmTitle: t`Make foreman`,
        kind: 'primary',
      };
    case 'demote':
      return {
        title: t`Make ${name} a worker again?`,
        message: t`They stay on the job, but can no longer approve, reject or mute anyone.`,
        confirmTitle: t`Make worker`,
        kind: 'primary',
      };
  }
}
