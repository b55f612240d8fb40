import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import Button from 'src/components/buttons/Button';
import FieldError from 'src/components/inputs/FieldError';
import AppText from 'src/components/labels/AppText';
import {useAction} from 'src/hooks/ui/useAction';
import {usePastDoubleTap} from 'src/hooks/ui/usePastDoubleTap';

import Sheet from './Sheet';

interface Props {
  title: string;
  message: string;
  confirmTitle: string;
  cancelTitle?: string;
  kind?: 'danger' | 'primary';
  /** The sheet closes once this succeeds, and shows the error if it throws. */
  onConfirm: () => unknown;
  onClose: () => void;
}

/** Asks before a step that is hard to take back. */
export default function ConfirmSheet({
  title,
  message,
  confirmTitle,
  cancelTitle = t`Cancel`,
  kind = 'danger',
  onConfirm,
  onClose,
}: Props): ReactElement {
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });
  // The button slides in under the finger that opened the question.
  const armed = usePastDoubleTap();

  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{message}</AppText>
      <FieldError message={confirm.error} />
      <Button
        kind={kind}
        disabled={!armed}
        title={confirmTitle}
        busy={confirm.busy}
        onPress={confirm.run}
      />
      <Button kind="plain" title={cancelTitle} onPress={onClose} />
    </Sheet>
  );
}
