import type {ReactElement} from 'react';

import AppText from 'src/components/labels/AppText';
import {COLORS} from 'src/constants';
import {useAnnouncement} from 'src/hooks/ui/useAnnouncement';
import {translateSchemaMessage} from 'src/i18n/schemaMessages';

interface Props {
  message: string | null | undefined;
  centred?: boolean;
}

export default function FieldError({message, centred}: Props): ReactElement | null {
  const text = message && (translateSchemaMessage(message) ?? message);
  useAnnouncement(text);
  if (!text) return null;
  return (
    <AppText
      role="alert"
      aria-live="assertive"
      variant="label"
      color={COLORS.redText}
      centred={centred}>
      {text}
    </AppText>
  );
}
