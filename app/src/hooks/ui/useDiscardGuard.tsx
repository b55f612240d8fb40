import {t} from '@lingui/core/macro';
import {type NavigationAction, useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactElement, useRef, useState} from 'react';

import {ConfirmSheet} from 'src/components';

import {useUnloadGuard} from './useUnloadGuard';

interface DiscardGuard {
  /** Render this: it is the question, while one is being asked. */
  question: ReactElement | null;
  /** Call once the form is saved, so that leaving asks nothing. */
  release: () => void;
}

/** Asks before a form with unsaved changes is left. */
export function useDiscardGuard(dirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const released = useRef(false);
  const [held, setHeld] = useState<NavigationAction | null>(null);

  useUnloadGuard(dirty);
  usePreventRemove(dirty, ({data: {action}}) =>
    released.current ? navigation.dispatch(action) : setHeld(action),
  );

  return {
    release: () => (released.current = true),
    question: held && (
      <ConfirmSheet
        title={t`Discard your changes?`}
        message={t`They have not been saved.`}
        confirmTitle={t`Discard`}
        cancelTitle={t`Keep editing`}
        onConfirm={() => navigation.dispatch(held)}
        onClose={() => setHeld(null)}
      />
    ),
  };
}
