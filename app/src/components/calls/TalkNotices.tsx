import {plural, t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Named} from '@jobsite/core/map';
import {type Delivery, type TalkState, wasHeardByAll} from '@jobsite/core/radio';
import {api} from 'src/apis';
import {describeTalker} from 'src/calls/wording/incoming';
import {describeOutcome} from 'src/calls/wording/outgoing';
import Button from 'src/components/buttons/Button';
import {showToast} from 'src/components/indicators/toast';
import {SIZES, SPACING} from 'src/constants';
import {useAction} from 'src/hooks/ui/useAction';
import {type RootState, useAppSelector} from 'src/redux';
import {selectDeliveries, selectTalk, selectTalker} from 'src/redux/radioSlice';
import {selectStanding} from 'src/redux/standingSlice';

import DeliveryNotice from './DeliveryNotice';
import Notice from './Notice';

/** The active site is the standing's first. */
const selectIsForeman = (state: RootState): boolean =>
  selectStanding(state)?.sites[0]?.role === 'foreman';

const needsAttention = (delivery: Delivery): boolean =>
  delivery.cutOff !== null || (delivery.settled && !wasHeardByAll(delivery));

function EndCallButton({transmissionId: id}: {transmissionId: string}): ReactElement {
  const {run, busy} = useAction(() => api('endTransmission', {id}), showToast);
  return <Button compact title={t`End their call`} busy={busy} onPress={run} style={styles.end} />;
}

function noticeOf(talk: TalkState, isForeman: boolean): ReactElement | null {
  if (talk.phase === 'talking') {
    const {recipientCount, secondsLeft} = talk;
    return secondsLeft === null ? (
      <Notice
        mood="on_air"
        text={plural(recipientCount, {one: 'Talking to # person', other: 'Talking to # people'})}
      />
    ) : (
      <Notice
        mood="warning"
        text={plural(secondsLeft, {one: '# second left', other: '# seconds left'})}
      />
    );
  }
  if (talk.phase !== 'idle' || !talk.outcome) return null;
  const {outcome} = talk;
  const busy = outcome.kind === 'busy' ? outcome : undefined;
  return (
    <Notice
      mood={outcome.kind === 'free' ? 'on_air' : 'warning'}
      text={describeOutcome(outcome)}
      detail={busy && describeTalker(busy.speakerName, 'others')}
      action={busy && isForeman && <EndCallButton transmissionId={busy.transmissionId} />}
    />
  );
}

/** How the user's transmission is going. */
export default function TalkNotices({
  onCallAgain,
}: {
  onCallAgain: (people: Named[]) => void;
}): ReactElement {
  const talk = useAppSelector(selectTalk);
  const deliveries = useAppSelector(selectDeliveries);
  const speechHeld = useAppSelector(state => state.radio.speechHeld);
  const isForeman = useAppSelector(selectIsForeman);
  const someoneIsTalking = useAppSelector(state => selectTalker(state) !== null);
  // A warning about the one before is not hidden by the next one's tick.
  const delivery = deliveries.find(needsAttention) ?? deliveries.at(-1);

  const isFreeNoLonger = someoneIsTalking && talk.phase === 'idle' && talk.outcome?.kind === 'free';
  let notice = isFreeNoLonger ? null : noticeOf(talk, isForeman);
  if (speechHeld) {
    notice = (
      <Notice
        mood="warning"
        text={t`No signal. Not heard yet`}
        detail={t`Holding your words for 15 seconds`}
      />
    );
  } else if (!notice && delivery && talk.phase === 'idle') {
    notice = (
      <DeliveryNotice key={delivery.pressId} delivery={delivery} onCallAgain={onCallAgain} />
    );
  }
  return (
    <View role="status" aria-live="polite" pointerEvents="box-none" style={styles.place}>
      {notice}
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    width: '100%',
    maxWidth: SIZES.column,
    alignSelf: 'center',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
  },
  end: {minHeight: SIZES.glove, maxWidth: 112, margin: 2},
});
