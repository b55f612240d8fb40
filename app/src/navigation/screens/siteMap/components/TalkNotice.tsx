import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {TalkState} from '@jobsite/core/radio';
import {AppText, Icon, type IconName} from 'src/components';
import {COLORS, RADII, SPACING} from 'src/constants';
import {countOf} from 'src/helpers/text';
import {useAppSelector} from 'src/redux';
import {selectTalk} from 'src/redux/radioSlice';

import {FLOATING} from '../helpers/floating';
import {describeOutcome} from '../helpers/wording';

function noticeOf(talk: TalkState): {text: string; icon: IconName; ground: string} | null {
  if (talk.phase === 'talking') {
    return talk.secondsLeft === null
      ? {
          text: `Talking to ${countOf(talk.recipientCount, 'person', 'people')}`,
          icon: 'radio',
          ground: COLORS.green,
        }
      : {text: `${countOf(talk.secondsLeft, 'second')} left`, icon: 'clock', ground: COLORS.amber};
  }
  if (talk.phase !== 'idle' || !talk.outcome) return null;
  const {text, good} = describeOutcome(talk.outcome);
  return good
    ? {text, icon: 'check', ground: COLORS.black}
    : {text, icon: 'alert-triangle', ground: COLORS.amber};
}

/** How the call is going, shown on the map, where the thumb does not cover it. */
export default function TalkNotice(): ReactElement {
  const notice = noticeOf(useAppSelector(selectTalk));
  return (
    <View role="status" aria-live="polite" pointerEvents="none" style={styles.place}>
      {notice && (
        <View testID="talk-notice" style={[styles.notice, {backgroundColor: notice.ground}]}>
          <Icon name={notice.icon} size={18} color={COLORS.white} />
          <AppText variant="strong" color={COLORS.white} style={styles.text}>
            {notice.text}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    bottom: SPACING.sm,
    left: SPACING.gutter,
    right: SPACING.gutter,
    alignItems: 'center',
  },
  notice: {
    ...FLOATING,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: 10,
    borderRadius: RADII.sheet,
  },
  text: {flexShrink: 1},
});
