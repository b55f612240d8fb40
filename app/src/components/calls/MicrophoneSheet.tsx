import {t} from '@lingui/core/macro';
import {type ReactElement, useEffect, useState} from 'react';

import Button from 'src/components/buttons/Button';
import AppText from 'src/components/labels/AppText';
import Sheet from 'src/components/sheets/Sheet';
import {warn} from 'src/helpers/warn';
import {openMicrophoneSettings} from 'src/hooks/calls/talkInput';
import {useOnScreen} from 'src/hooks/map/useOnScreen';
import {askForMicrophone, onMicrophoneAccessChange} from 'src/platform/microphoneAccess';
import {type RootState, useAppSelector} from 'src/redux';
import {radio} from 'src/socket/radio';

const selectWasDenied = ({radio: {talk}}: RootState): boolean =>
  talk.phase === 'idle' && talk.outcome?.kind === 'microphone' && talk.outcome.fault === 'denied';

/** Opens on a press with a blocked microphone, and stays until that is allowed or it is closed. */
export default function MicrophoneSheet(): ReactElement | null {
  const wasDenied = useAppSelector(selectWasDenied);
  const onScreen = useOnScreen();
  const [isOpen, setOpen] = useState(false);
  const shouldBeOpen = onScreen && (isOpen || wasDenied);
  if (shouldBeOpen !== isOpen) setOpen(shouldBeOpen);

  const close = (): void => {
    radio.dismissOutcome();
    setOpen(false);
  };
  useEffect(() => {
    if (!isOpen) return;
    // The OS shows its own question if it still may.
    askForMicrophone().catch(warn);
    return onMicrophoneAccessChange(access => access === 'granted' && close());
  }, [isOpen]);

  if (!isOpen) return null;
  return (
    <Sheet title={t`Allow the microphone`} onClose={close}>
      <AppText>{t`Nobody heard that. You can still listen, but talking needs the microphone.`}</AppText>
      <Button title={t`Open Settings`} onPress={openMicrophoneSettings} />
      <Button kind="plain" title={t`Not now`} onPress={close} />
    </Sheet>
  );
}
