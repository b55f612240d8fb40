import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Avatar, Dot, Touchable} from 'src/components';
import {COLORS, SCREENS} from 'src/constants';
import {initialsOf} from 'src/helpers/text';
import {useAppNavigation} from 'src/navigation/types';
import {useAppSelector} from 'src/redux';
import {selectWorking} from 'src/redux/phoneSlice';
import {selectIsOnline} from 'src/redux/radioSlice';
import {selectUser} from 'src/redux/sessionSlice';
import {selectStanding} from 'src/redux/standingSlice';

export default function OwnPhoto(): ReactElement | null {
  const navigation = useAppNavigation();
  const user = useAppSelector(selectUser);
  const onChannel = useAppSelector(
    state =>
      selectIsOnline(state) &&
      selectWorking(state) &&
      selectStanding(state)?.status === 'on_channel',
  );
  if (!user) return null;
  const initials = initialsOf(user.displayName);
  return (
    <Touchable
      aria-label={t`${initials}, your profile`}
      onPress={() => navigation.navigate(SCREENS.PROFILE)}>
      <Avatar person={user} size={44} />
      <View style={styles.dot}>
        <Dot outlined size={16} color={onChannel ? COLORS.green : COLORS.outline} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  dot: {position: 'absolute', right: -2, bottom: -2},
});
