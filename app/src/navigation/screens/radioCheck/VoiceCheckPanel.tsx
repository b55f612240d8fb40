import {type MessageDescriptor, i18n} from '@lingui/core';
import {msg, t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText, Button, Icon, type IconName, showToast} from 'src/components';
import {COLORS, RADII, SPACING} from 'src/constants';
import {useAction} from 'src/hooks/ui/useAction';

import {useVoiceCheck} from './useVoiceCheck';
import type {VoiceCheckStep} from './voiceCheck';

interface Look {
  icon: IconName;
  ground: string;
  ink: string;
}

const QUIET: Look = {icon: 'mic', ground: COLORS.fill, ink: COLORS.black};
const LIVE: Look = {icon: 'mic', ground: COLORS.green, ink: COLORS.white};
const FAULT: Look = {icon: 'alert-triangle', ground: COLORS.cream, ink: COLORS.black};

const STEPS: Record<VoiceCheckStep | 'idle', Look & {words: MessageDescriptor}> = {
  idle: {...QUIET, words: msg`Say a few words and hear them back. Nobody else hears them.`},
  opening: {...QUIET, words: msg`Opening the microphone…`},
  recording: {...LIVE, words: msg`Speak now: “Radio check, one, two, three.”`},
  playing: {...LIVE, icon: 'volume-2', words: msg`This is how your crew hears you.`},
  played: {
    ...QUIET,
    icon: 'volume-2',
    words: msg`Did you hear yourself? If not, check your volume and your headset.`,
  },
  silent: {
    ...FAULT,
    words: msg`It could not be played. Turn the volume up, and end any phone call.`,
  },
  denied: {...FAULT, words: msg`Allow the microphone first.`},
  unavailable: {...FAULT, words: msg`The microphone gave no sound. Close other apps that use it.`},
  interrupted: {...FAULT, words: msg`The test was interrupted. Try it again.`},
};

export default function VoiceCheckPanel(): ReactElement {
  const {step, running, start, stop} = useVoiceCheck();
  const starting = useAction(start, showToast);
  const {icon, ground, ink, words} = STEPS[step ?? 'idle'];
  return (
    <>
      <View role="status" aria-live="polite" style={[styles.status, {backgroundColor: ground}]}>
        <Icon name={icon} color={ink} />
        <AppText variant="label" color={ink} style={styles.words}>
          {i18n._(words)}
        </AppText>
      </View>
      <Button
        kind={running ? 'secondary' : 'primary'}
        title={running ? t`Stop the test` : t`Test my voice`}
        onPress={running ? stop : () => starting.run()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
  },
  words: {flex: 1},
});
