import {i18n} from '@lingui/core';
import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {SECOND_MS} from '@jobsite/core/protocol';
import {describeAudience, describeLeftOut} from 'src/calls/wording/audience';
import {AppText, Icon} from 'src/components';
import MicrophoneSheet from 'src/components/calls/MicrophoneSheet';
import TalkButton from 'src/components/calls/TalkButton';
import {coloursOf, promptOf} from 'src/components/calls/talkLook';
import {COLORS, RADII, SIZES, SPACING} from 'src/constants';
import {listFacts} from 'src/helpers/listFacts';
import {describeDuration} from 'src/helpers/time';
import {useServerNow} from 'src/hooks/calls/useServerNow';
import {useAppSelector} from 'src/redux';
import {selectSignalIsWeak} from 'src/redux/radioSlice';
import {selectReply} from 'src/redux/targetSlice';

import {selectShortNames} from '../hooks/useCrew';
import {type MapTalkButton, useTalk} from '../hooks/useTalk';

const LONG_TITLE = 22;

function ReplyCountdown(): ReactElement | null {
  const endsAt = useAppSelector(state => selectReply(state)?.endsAt ?? 0);
  const now = useServerNow(SECOND_MS, endsAt);
  if (!endsAt) return null;
  return (
    <AppText testID="reply-countdown" variant="label" style={styles.tag}>
      {describeDuration(endsAt - now)}
    </AppText>
  );
}

function MainButton({button}: {button: MapTalkButton}): ReactElement {
  const {audience, control, obstacle, isReply, speechHeld} = button;
  const shortNames = useAppSelector(selectShortNames);
  const isWeak = useAppSelector(selectSignalIsWeak) && !obstacle && !speechHeld;
  const prompt = promptOf(button);
  const title = describeAudience(audience, shortNames);
  const leftOut = obstacle ? null : describeLeftOut(audience, shortNames);
  const {ground, ink} = coloursOf(button, {
    ground: audience.count > 0 ? COLORS.black : COLORS.slate,
    ink: COLORS.white,
  });
  return (
    <TalkButton
      testID="talk"
      control={control}
      label={`${prompt}: ${listFacts(title, leftOut, isWeak && t`Weak signal`)}`}
      disabled={obstacle !== null}
      style={[styles.main, {backgroundColor: ground}]}>
      <View style={styles.prompt}>
        <Icon name={obstacle ? 'mic-off' : 'mic'} size={16} color={ink} />
        <AppText variant="label" color={ink} style={styles.shrink}>
          {prompt}
        </AppText>
        {isReply && !obstacle && <ReplyCountdown />}
        {isWeak && (
          <AppText variant="caption" color={COLORS.black} style={styles.tag}>
            {t`Weak signal`}
          </AppText>
        )}
      </View>
      <AppText
        testID="talk-target"
        variant={title.length > LONG_TITLE ? 'strong' : 'heading'}
        color={ink}
        centred
        maxFontSizeMultiplier={1.5}
        style={[styles.line, title.length <= LONG_TITLE && styles.large]}>
        {title}
      </AppText>
      {leftOut && (
        <AppText testID="talk-left-out" variant="caption" color={ink} centred style={styles.line}>
          {leftOut}
        </AppText>
      )}
    </TalkButton>
  );
}

function BroadcastButton({button}: {button: MapTalkButton}): ReactElement {
  const {ground, ink} = coloursOf(button, {ground: COLORS.fill, ink: COLORS.black});
  const total = i18n.number(button.audience.count);
  return (
    <TalkButton
      testID="talk-all"
      control={button.control}
      label={t`Broadcast to all ${total}, keeping your choice`}
      disabled={button.obstacle !== null}
      style={[styles.all, {backgroundColor: ground}]}>
      <Icon name="radio" color={ink} />
      <AppText variant="label" color={ink} centred maxFontSizeMultiplier={1.3}>
        {t`All ${total}`}
      </AppText>
    </TalkButton>
  );
}

/** The talk button, which names who will hear, and beside it the way to everyone. */
export default function TalkBar(): ReactElement {
  const {main, broadcast} = useTalk();
  return (
    <View style={styles.bar}>
      <MainButton button={main} />
      {broadcast && <BroadcastButton button={broadcast} />}
      <MicrophoneSheet />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: SIZES.column,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  main: {flex: 1, gap: 2},
  all: {width: 76, gap: SPACING.xs, paddingHorizontal: 2},
  prompt: {maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6},
  tag: {
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.box,
    overflow: 'hidden',
    backgroundColor: COLORS.cream,
    fontVariant: ['tabular-nums'],
  },
  shrink: {flexShrink: 1},
  line: {maxWidth: '100%'},
  large: {fontSize: 21, lineHeight: 28},
});
