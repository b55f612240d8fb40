import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {TalkState} from '@jobsite/core/radio';
import {AppText, Icon} from 'src/components';
import {COLORS, SIZES, SPACING} from 'src/constants';

import {tallyOf} from '../helpers/wording';
import {type TalkControl, useTalk} from '../hooks/useTalk';
import type {Scene} from '../types';
import TalkButton from './TalkButton';
import MicrophoneSheet from './sheets/MicrophoneSheet';

function promptOf({phase}: TalkState, active: boolean, latch: boolean): string {
  if (!active || phase === 'releasing') return latch ? 'Tap to talk' : 'Hold to talk';
  if (phase === 'requesting') return 'Wait for the tone';
  return latch ? 'On air. Tap to stop' : 'On air';
}

/** The talk button, which names who will hear, and beside it the way to everyone. */
export default function TalkBar(scene: Scene): ReactElement {
  const {talk, latch, obstacle, main, broadcast} = useTalk(scene);
  const disabled = obstacle !== null;
  const coloursOf = ({active}: TalkControl, ground: string, ink: string): [string, string] => {
    if (disabled) return [COLORS.hairline, COLORS.charcoal];
    if (!active) return [ground, ink];
    return [talk.phase === 'talking' ? COLORS.green : COLORS.slate, COLORS.white];
  };

  const prompt = obstacle ?? promptOf(talk, main.active, latch);
  const title = `${main.audience.name} · ${tallyOf(main.audience)}`;
  const [ground, ink] = coloursOf(
    main,
    main.audience.count > 0 ? COLORS.black : COLORS.slate,
    COLORS.white,
  );
  const [allGround, allInk] = coloursOf(broadcast ?? main, COLORS.fill, COLORS.black);
  const fault = talk.phase === 'idle' && talk.outcome?.kind === 'microphone' && talk.outcome.fault;

  return (
    <View style={styles.bar}>
      <TalkButton
        testID="talk"
        control={main}
        label={`${prompt}: ${title}`}
        disabled={disabled}
        style={[styles.main, {backgroundColor: ground}]}>
        <View style={styles.prompt}>
          <Icon name={disabled ? 'mic-off' : 'mic'} size={16} color={ink} />
          <AppText variant="label" color={ink} style={styles.shrink}>
            {prompt}
          </AppText>
        </View>
        <AppText
          testID="talk-target"
          variant={title.length > 22 ? 'strong' : 'heading'}
          color={ink}
          centred
          maxFontSizeMultiplier={1.5}
          style={[styles.title, title.length <= 22 && styles.large]}>
          {title}
        </AppText>
      </TalkButton>
      {broadcast && (
        <TalkButton
          testID="talk-all"
          control={broadcast}
          label={`Broadcast to all ${broadcast.audience.count}, keeping your choice`}
          disabled={disabled}
          style={[styles.all, {backgroundColor: allGround}]}>
          <Icon name="radio" color={allInk} />
          <AppText variant="label" color={allInk} centred maxFontSizeMultiplier={1.3}>
            {`All ${broadcast.audience.count.toLocaleString()}`}
          </AppText>
        </TalkButton>
      )}
      {fault === 'denied' && <MicrophoneSheet />}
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
  prompt: {flexDirection: 'row', alignItems: 'center', gap: 6},
  shrink: {flexShrink: 1},
  title: {maxWidth: '100%'},
  large: {fontSize: 21, lineHeight: 28},
});
