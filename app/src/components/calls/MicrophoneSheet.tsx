import {t} from '@lingui/core/macro';
import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useCallback, useEffect, useRef, useState} from 'react';

import Button from 'src/components/buttons/Button';
import AppText from 'src/components/labels/AppText';
import Sheet from 'src/components/sheets/Sheet';
import {openPermissions} from 'src/helpers/openPermissions';
import {warn} from 'src/helpers/warn';
import {useOnScreen} from 'src/hooks/map/useOnScreen';
import {
  askForMicrophone,
  microphoneAccess,
  onMicrophoneAccessChange,
} from 'src/platform/microphoneAccess';
import type {Access} from 'src/platform/types';
import {type RootState, useAppSelector} from 'src/redux';
import {radio} from 'src/socket/radio';

const selectWasDenied = ({radio: {talk}}: RootState): boolean =>
  talk.phase === 'idle' && talk.outcome?.kind === 'microphone' && talk.outcome.fault === 'denied';

function Explanation({onClose}: {onClose: () => void}): ReactElement {
  const onScreen = useOnScreen();
  // A browser may allow a microphone that the computer's own settings block.
  const wasBlocked = useRef(false);
  useEffect(() => {
    const follow = (access: Access): void => {
      if (access === 'granted') return void (wasBlocked.current && onClose());
      // The OS shows its own question, if it still may.
      if (!wasBlocked.current) askForMicrophone().catch(warn);
      wasBlocked.current = true;
    };
    if (onScreen) microphoneAccess().then(follow, warn);
    return onMicrophoneAccessChange(follow);
  }, [onScreen, onClose]);

  return (
    <Sheet title={t`Allow the microphone`} onClose={onClose}>
      <AppText>{t`Nobody heard that. You can still listen, but talking needs the microphone.`}</AppText>
      <Button title={t`Open Settings`} onPress={openPermissions} />
      <Button kind="plain" title={t`Not now`} onPress={onClose} />
    </Sheet>
  );
}

/** Opens on a press with a blocked microphone, and stays until that is allowed or it is closed. */
export default function MicrophoneSheet(): ReactElement | null {
  const wasDenied = useAppSelector(selectWasDenied);
  const [isOpen, setOpen] = useState(false);
  const shouldBeOpen = useIsFocused() && (isOpen || wasDenied);
  if (shouldBeOpen !== isOpen) setOpen(shouldBeOpen);
  const close = useCallback(() => {
    radio.dismissOutcome();
    setOpen(false);
  }, []);
  return isOpen ? <Explanation onClose={close} /> : null;
}
