import type {Person} from '@jobsite/core/map';
import type {Member} from '@jobsite/core/protocol';
import {showToast} from 'src/components';
import {type Decision, decide} from 'src/hooks/map/decide';
import {type ActionState, useAction} from 'src/hooks/ui/useAction';

const APPLIES: Record<Decision, (member: Member) => boolean> = {
  approve: ({state}) => state === 'pending',
  reject: () => true,
  mute: ({mutedByForeman}) => !mutedByForeman,
  unmute: ({mutedByForeman}) => mutedByForeman,
};

/** The memberships that a decision about these people would change. */
export const affectedBy = (decision: Decision, people: readonly Person[]): Member[] =>
  people.flatMap(person => person.memberships).filter(APPLIES[decision]);

/** A foreman's decision about some people. A failure is shown as a notice. */
export function useDecision(
  people: readonly Person[],
  onDone?: () => void,
): ActionState<[Decision]> {
  return useAction(async (decision: Decision) => {
    await decide(decision, affectedBy(decision, people));
    onDone?.();
  }, showToast);
}
