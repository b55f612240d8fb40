import {type ReactElement, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {SECOND_MS} from '@jobsite/core/protocol';
import {AppText, Avatar, Icon, Touchable} from 'src/components';
import {COLORS, SPACING} from 'src/constants';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {selectPeople} from 'src/redux/mapSlice';
import {selectTalker} from 'src/redux/radioSlice';
import {selectionReplaced} from 'src/redux/targetSlice';

import {describeTalker} from '../helpers/wording';

/** An answer comes after the question, so the way to reply outlasts the call. */
const LINGER_MS = 6 * SECOND_MS;

/** Who is talking, laid over the standing line so that the map does not jump. A tap targets them. */
export default function TalkerLine(): ReactElement | null {
  const dispatch = useAppDispatch();
  const talker = useAppSelector(selectTalker);
  const [shown, setShown] = useState(talker);
  if (talker && talker !== shown) setShown(talker);
  if (!talker && shown?.source === 'others') setShown(null);
  useEffect(() => {
    if (talker) return;
    const timer = setTimeout(() => setShown(null), LINGER_MS);
    return () => clearTimeout(timer);
  }, [talker]);
  const person = useAppSelector(state => shown && selectPeople(state).get(shown.speaker.id));
  if (!shown) return null;

  const {id: userId, name: displayName} = shown.speaker;
  const {doing, detail} = describeTalker(shown);
  const heard = talker !== null && talker.source !== 'others';
  const ink = heard ? COLORS.white : COLORS.black;
  return (
    <View aria-live="polite" style={[StyleSheet.absoluteFill, heard ? styles.heard : styles.quiet]}>
      <Touchable
        testID="talker"
        onPress={() => dispatch(selectionReplaced([{userId, displayName}]))}
        style={styles.line}>
        <Avatar
          person={person ?? {displayName, photoUrl: null, trade: null}}
          size={42}
          ring={heard ? COLORS.white : undefined}
        />
        <View style={styles.text}>
          <View style={styles.title}>
            <AppText variant="strong" color={ink} numberOfLines={1} style={styles.name}>
              {displayName}
            </AppText>
            <AppText variant="strong" color={ink} style={styles.doing}>
              {talker ? doing : ' called'}
            </AppText>
          </View>
          <AppText variant="caption" color={ink} numberOfLines={1}>
            {detail}
          </AppText>
        </View>
        <Icon name="corner-up-left" size={18} color={ink} />
        <AppText variant="label" color={ink}>
          Reply
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  heard: {backgroundColor: COLORS.green},
  quiet: {backgroundColor: COLORS.periwinkle},
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.gutter,
  },
  text: {flex: 1, marginLeft: SPACING.sm},
  title: {flexDirection: 'row'},
  // A long name is cut, and never the verb.
  name: {flexShrink: 1},
  doing: {flexShrink: 0},
});
