import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';

import {isKeyed} from '@jobsite/core/radio';
import {askForMicrophone} from 'src/platform/microphoneAccess';
import {type RootState, useAppSelector} from 'src/redux';
import {selectAppOpen} from 'src/redux/phoneSlice';
import {selectTalk, selectTalker} from 'src/redux/radioSlice';
import {selectUser} from 'src/redux/sessionSlice';

import {type VoiceCheckStep, runVoiceCheck} from './voiceCheck';

interface VoiceCheck {
  /** Null before the first. */
  step: VoiceCheckStep | null;
  running: boolean;
  start(): Promise<void>;
  stop(): void;
}

function selectMustYield(state: RootState): boolean {
  const talker = selectTalker(state);
  const hearsCall = talker !== null && talker.source !== 'others';
  return hearsCall || isKeyed(selectTalk(state)) || !selectAppOpen(state);
}

/** A real call ends the check, and so does leaving the screen or the app. */
export function useVoiceCheck(): VoiceCheck {
  const [step, setStep] = useState<VoiceCheckStep | null>(null);
  const name = useAppSelector(state => selectUser(state)?.displayName ?? '');
  const mustYield = useAppSelector(selectMustYield);
  const focused = useIsFocused();
  const running = step === 'opening' || step === 'recording' || step === 'playing';
  if (running && (mustYield || !focused)) setStep('interrupted');

  useEffect(() => (running ? runVoiceCheck(name, setStep) : undefined), [running, name]);

  return {
    step,
    running,
    start: async () => setStep((await askForMicrophone()) === 'denied' ? 'denied' : 'opening'),
    stop: () => setStep(null),
  };
}
