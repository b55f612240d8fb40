import {plural, t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Named} from '@jobsite/core/map';
import {describeMissed, describeMissedAt} from 'src/calls/wording/incoming';
import IconButton from 'src/components/buttons/IconButton';
import Touchable from 'src/components/buttons/Touchable';
import Icon, {type IconName} from 'src/components/icons/Icon';
import AppText from 'src/components/labels/AppText';
import {COLORS, RADII, SIZES, SPACING} from 'src/constants';
import {listFacts} from 'src/helpers/listFacts';
import {useServerNow} from 'src/hooks/calls/useServerNow';
import {useAnnouncement} from 'src/hooks/ui/useAnnouncement';
import {useAppSelector} from 'src/redux';
import {selectCanPlay, selectUnseenMissed} from 'src/redux/radioSlice';
import {radio} from 'src/socket/radio';

interface Props {
  onReply: (people: Named[]) => void;
  /** Leads to the whole list. */
  onOpen: () => void;
}

function Action(props: {icon: IconName; title: string; onPress: () => void}): ReactElement {
  return (
    <Touchable aria-label={props.title} onPress={props.onPress} style={styles.action}>
      <Icon name={props.icon} size={18} color={COLORS.white} />
      <AppText variant="caption" color={COLORS.white} maxFontSizeMultiplier={1.3}>
        {props.title}
      </AppText>
    </Touchable>
  );
}

/** The most pressing missed call, until it is played or put away. */
export default function MissedCallBanner({onReply, onOpen}: Props): ReactElement | null {
  const [missed, ...others] = useAppSelector(selectUnseenMissed);
  const now = useServerNow(undefined, missed ? Infinity : 0);
  const canPlay = useAppSelector(
    state => missed && selectCanPlay(state, missed.transmissionId, now),
  );
  useAnnouncement(missed && describeMissedAt(missed));
  if (!missed) return null;

  const {speaker, transmissionId} = missed;
  const count = others.length + 1;
  return (
    <View testID="missed-call" aria-live="polite" style={styles.banner}>
      <Touchable onPress={onOpen} style={styles.text}>
        <AppText variant="caption" color={COLORS.charcoal}>
          {listFacts(
            plural(count, {one: 'Missed call', other: '# missed calls'}),
            missed.cutOff && t`Cut off`,
          )}
        </AppText>
        <AppText variant="label" numberOfLines={3}>
          {describeMissed(missed, now)}
        </AppText>
      </Touchable>
      {canPlay && (
        <Action icon="play" title={t`Play`} onPress={() => radio.sayAgain(transmissionId)} />
      )}
      {speaker && (
        <Action
          icon="corner-up-left"
          title={t`Reply`}
          onPress={() => onReply([{userId: speaker.id, displayName: speaker.name}])}
        />
      )}
      <IconButton
        icon="x"
        label={t`Put missed calls away`}
        size={SIZES.glove}
        onPress={() => radio.markMissedSeen()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {flexDirection: 'row', alignItems: 'center', backgroundColor: COLORS.lilac},
  text: {
    flex: 1,
    minHeight: SIZES.glove + SPACING.xs,
    justifyContent: 'center',
    paddingLeft: SPACING.gutter,
    paddingVertical: SPACING.xs,
  },
  // The edge is part of the touch target.
  action: {
    minWidth: SIZES.glove,
    minHeight: SIZES.glove,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderWidth: 3,
    borderColor: COLORS.lilac,
    borderRadius: RADII.button,
    backgroundColor: COLORS.black,
  },
});
