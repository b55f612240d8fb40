import {useState} from 'react';

import type {Member, Site} from '@jobsite/core/protocol';
import {ConfirmSheet} from 'src/components';
import {useSheetHost} from 'src/contexts/SheetHost';
import {DOUBLE_TAP_MS} from 'src/helpers/doubleTap';
import {useAction} from 'src/hooks/ui/useAction';
import {useAppSelector} from 'src/redux';

import {type Decision, affectedBy, decide} from '../helpers/decisions';
import {questionBefore} from '../helpers/questions';

interface Options {
  onDone?: () => void;
  onError?: (message: string) => void;
}

interface Deciding {
  affected: (decision: Decision, people: readonly Member[]) => Member[];
  /** Decides at once, or asks first if the step is a large one. */
  request: (decision: Decision, people: readonly Member[]) => Promise<void>;
  /** It lasts as long as a double tap at least, and no other decision is taken meanwhile. */
  underWay: Decision | null;
  error: string | null;
}

/** A foreman's decisions about the people on this site's job. */
export function useDecision(site: Site, {onDone, onError}: Options = {}): Deciding {
  const userId = useAppSelector(state => state.session.user?.id);
  const {present, dismiss} = useSheetHost();
  const [latest, setLatest] = useState<Decision | null>(null);
  const affected: Deciding['affected'] = (decision, people) =>
    affectedBy(decision, people, {userId, site});

  const {run, busy, error} = useAction(async (decision: Decision, asked: readonly Member[]) => {
    const people = affected(decision, asked);
    if (people.length === 0) return;
    const send = (): Promise<void> => decide(decision, site.id, people);
    const question = questionBefore(decision, people);
    if (question) return present(<ConfirmSheet {...question} onConfirm={send} onClose={dismiss} />);
    setLatest(decision);
    await Promise.all([send(), new Promise(resolve => setTimeout(resolve, DOUBLE_TAP_MS))]);
    onDone?.();
  }, onError);

  return {affected, request: run, underWay: busy ? latest : null, error};
}
