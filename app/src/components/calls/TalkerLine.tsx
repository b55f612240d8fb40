import {t} from '@lingui/core/macro';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {describeAddressee, describeTalker} from 'src/calls/wording/incoming';
import Touchable from 'src/components/buttons/Touchable';
import Icon from 'src/components/icons/Icon';
import Avatar from 'src/components/indicators/Avatar';
import AppText from 'src/components/labels/AppText';
import {COLORS, SIZES, SPACING} from 'src/constants';
import {listFacts} from 'src/helpers/listFacts';
import type {Conversation} from 'src/hooks/calls/useConversation';
import {useAnnouncement} from 'src/hooks/ui/useAnnouncement';
import {useAppSelector} from 'src/redux';
import {selectPeople} from 'src/redux/mapSlice';

interface Props {
  conversation: Conversation;
  /** The named spot that they are near. */
  spot?: string | null;
  onPress?: () => void;
  /** Names what a tap on the line does. */
  replyLabel?: string;
  /** A control of its own, beside the line. */
  children?: ReactNode;
}

/** Who is talking, or has just called. */
export default function TalkerLine(props: Props): ReactElement {
  const {conversation, spot, onPress, replyLabel, children} = props;
  const {shown, source} = conversation;
  const {id, name} = shown.speaker;
  const person = useAppSelector(state => selectPeople(state).get(id));
  // Afterwards, or VoiceOver would drown the call's first words.
  useAnnouncement(source === null ? describeTalker(name, source) : null);
  const isHeard = source !== null && source !== 'others';
  const ink = isHeard ? COLORS.white : COLORS.black;
  const Line = onPress ? Touchable : View;
  return (
    <View aria-live="polite" style={[styles.strip, isHeard ? styles.heard : styles.quiet]}>
      <Line testID="talker" onPress={onPress} style={styles.line}>
        <Avatar
          person={person ?? {displayName: name, photoUrl: null, trade: null}}
          size={42}
          ring={isHeard ? COLORS.white : undefined}
        />
        <View style={styles.text}>
          <AppText variant="strong" color={ink} numberOfLines={children ? 2 : 1}>
            {describeTalker(name, source)}
          </AppText>
          <AppText variant="caption" color={ink} numberOfLines={1}>
            {listFacts(
              source === 'others' ? t`To others` : describeAddressee(shown.targetKind),
              spot && t`near ${spot}`,
            )}
          </AppText>
        </View>
        {replyLabel && (
          <View style={styles.reply}>
            <Icon name="corner-up-left" size={18} color={ink} />
            <AppText variant="caption" color={ink} centred numberOfLines={2}>
              {replyLabel}
            </AppText>
          </View>
        )}
      </Line>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {flexGrow: 1, flexDirection: 'row', alignItems: 'center'},
  heard: {backgroundColor: COLORS.green},
  quiet: {backgroundColor: COLORS.periwinkle},
  line: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: SIZES.glove,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
  text: {flex: 1},
  reply: {minWidth: 48, maxWidth: 64, alignItems: 'center'},
});
