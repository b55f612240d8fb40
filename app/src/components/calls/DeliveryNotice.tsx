import {plural, t} from '@lingui/core/macro';
import {type ReactElement, useEffect} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import type {Named} from '@jobsite/core/map';
import {type Delivery, wasHeardByAll} from '@jobsite/core/radio';
import {unheardOf, useLazyTransmissionQuery} from 'src/calls/queries';
import {describeCutOff, describeHeardCount, describeReceipts} from 'src/calls/wording/outgoing';
import {showToast} from 'src/components/indicators/toast';
import AppText from 'src/components/labels/AppText';
import {COLORS, SPACING} from 'src/constants';
import {useAction} from 'src/hooks/ui/useAction';
import {useAppSelector} from 'src/redux';
import {selectPeople} from 'src/redux/mapSlice';
import {selectIsOnline, selectIsStalled} from 'src/redux/radioSlice';
import {radio} from 'src/socket/radio';

import Notice, {type Mood} from './Notice';

interface Props {
  delivery: Delivery;
  /** Selects those who did not hear, and shows them on the map. */
  onCallAgain: (people: Named[]) => void;
}

function moodOf(delivery: Delivery): Mood {
  if (delivery.cutOff) return 'warning';
  if (wasHeardByAll(delivery)) return 'heard';
  if (delivery.settled) return 'warning';
  return delivery.heardCount > 0 ? 'partly' : 'waiting';
}

/** Who heard the user's transmission. A tap names the rest, and selects them. */
export default function DeliveryNotice({delivery, onCallAgain}: Props): ReactElement {
  const {transmissionId, target, heardCount, recipientCount, cutOff} = delivery;
  const online = useAppSelector(state => selectIsOnline(state) && !selectIsStalled(state));
  const onlyId = target.targetKind === 'user' ? target.recipientIds?.[0] : undefined;
  const name = useAppSelector(
    state => (onlyId && selectPeople(state).get(onlyId)?.displayName) || null,
  );

  const [fetchDetail, {data: detail}] = useLazyTransmissionQuery();
  const selectRest = useAction(async (id: string) => {
    const unheard = unheardOf(await fetchDetail(id).unwrap());
    // An empty selection would mean everyone.
    if (unheard.length > 0) onCallAgain(unheard);
  }, showToast);
  const isNamed = detail !== undefined;
  useEffect(() => {
    if (isNamed && transmissionId) void fetchDetail(transmissionId);
  }, [isNamed, transmissionId, heardCount, fetchDetail]);

  const mood = moodOf(delivery);
  const onDismiss = mood === 'warning' ? () => radio.dismissDeliveries() : undefined;
  if (cutOff) {
    const heard = describeHeardCount(heardCount, recipientCount);
    const part = heardCount > 0 ? t`${heard}, as far as it went` : undefined;
    return <Notice mood={mood} text={describeCutOff(cutOff)} detail={part} onDismiss={onDismiss} />;
  }

  const restCount = recipientCount - heardCount;
  const hasRest = transmissionId && online && restCount > 0 && heardCount > 0;
  const invitation = isNamed
    ? t`Not heard by these, now selected:`
    : plural(restCount, {one: 'Tap to call the other one', other: 'Tap to call the other #'});
  return (
    <Notice
      mood={mood}
      text={describeReceipts(delivery, name, online)}
      detail={hasRest ? invitation : undefined}
      onPress={hasRest ? () => selectRest.run(transmissionId) : undefined}
      onDismiss={onDismiss}>
      {hasRest && detail && (
        <ScrollView tabIndex={0} style={styles.names}>
          <AppText variant="label" color={COLORS.white}>
            {unheardOf(detail)
              .map(({displayName}) => displayName)
              .join(', ')}
          </AppText>
        </ScrollView>
      )}
    </Notice>
  );
}

const styles = StyleSheet.create({
  names: {maxHeight: 90, marginHorizontal: SPACING.md, marginBottom: SPACING.sm},
});
