import type {ReactElement} from 'react';

import {AppText, Button, Sheet} from 'src/components';
import {radio} from 'src/socket/radio';

import {openMicrophoneSettings} from '../../helpers/talkInput';

const dismiss = (): void => radio.dismissOutcome();

export default function MicrophoneSheet(): ReactElement {
  return (
    <Sheet title="Allow the microphone" onClose={dismiss}>
      <AppText>Nobody heard that. You can still listen, but talking needs the microphone.</AppText>
      <Button
        title="Open Settings"
        onPress={() => {
          dismiss();
          return openMicrophoneSettings();
        }}
      />
      <Button kind="plain" title="Not now" onPress={dismiss} />
    </Sheet>
  );
}
