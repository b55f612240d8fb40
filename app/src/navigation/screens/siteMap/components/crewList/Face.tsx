import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {Member} from '@jobsite/core/protocol';
import {AppText, Avatar, Icon, Touchable} from 'src/components';
import {COLORS, RADII, SPACING} from 'src/constants';
import {listFacts} from 'src/helpers/listFacts';
import {describeRole, describeState} from 'src/navigation/screens/crew/helpers/wording';
import {useListName} from 'src/navigation/screens/crew/hooks/useListName';

import {useChoosing} from './useChoosing';

interface Props {
  person: Member;
  onPicked?: () => void;
}

export default function Face({person, onPicked}: Props): ReactElement {
  const {checked, onToggle, onMore} = useChoosing(person);
  const name = useListName(person);
  const [role, state] = [describeRole(person), describeState(person)];
  const ring = person.state === 'pending' ? COLORS.red : checked ? COLORS.black : undefined;
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={listFacts(name, role, state)}
      style={styles.face}
      onPress={() => {
        onToggle();
        onPicked?.();
      }}
      onLongPress={onMore}>
      <View>
        <Avatar person={person} ring={ring} />
        {checked && (
          <View style={styles.tick}>
            <Icon name="check" size={14} color={COLORS.white} />
          </View>
        )}
      </View>
      <AppText variant="caption" color={COLORS.black} centred style={styles.line}>
        {name}
      </AppText>
      <AppText
        variant="caption"
        color={state ? COLORS.amber : undefined}
        numberOfLines={1}
        style={styles.line}>
        {state ?? role}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: {flex: 1, alignItems: 'center', paddingHorizontal: 2, paddingVertical: SPACING.xs},
  tick: {
    position: 'absolute',
    right: -4,
    bottom: 0,
    padding: 3,
    borderRadius: RADII.round,
    backgroundColor: COLORS.black,
  },
  line: {maxWidth: '100%'},
});
