import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {firstName} from '@jobsite/core/map';
import {type TransmissionInfo, isKeyed} from '@jobsite/core/radio';
import AppText from 'src/components/labels/AppText';
import {COLORS, RADII, SIZES, SPACING} from 'src/constants';
import {useTalkButtons} from 'src/hooks/calls/useTalkButtons';

import TalkButton from './TalkButton';
import {coloursOf, promptOf} from './talkLook';

/** A talk button for one caller, on screens that have no other. */
export default function ReplyButton({speaker}: Pick<TransmissionInfo, 'speaker'>): ReactElement {
  const {controlFor, ...buttons} = useTalkButtons();
  const look = {...buttons, active: isKeyed(buttons.talk), isReply: true};
  const {ground, ink} = coloursOf(look, {ground: COLORS.black, ink: COLORS.white});
  const prompt = promptOf(look);
  return (
    <TalkButton
      testID="reply"
      control={controlFor({targetKind: 'user', recipientIds: [speaker.id]})}
      label={`${prompt}: ${speaker.name}`}
      disabled={buttons.obstacle !== null}
      style={[styles.button, {backgroundColor: ground}]}>
      <AppText variant="caption" color={ink} centred numberOfLines={2}>
        {prompt}
      </AppText>
      <AppText variant="strong" color={ink} numberOfLines={1}>
        {firstName(speaker.name)}
      </AppText>
    </TalkButton>
  );
}

const styles = StyleSheet.create({
  button: {
    width: 112,
    minHeight: SIZES.glove,
    marginVertical: 6,
    marginRight: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADII.button,
    borderWidth: 2,
    borderColor: COLORS.white,
  },
});
