import {type ReactElement, useState} from 'react';
import {Platform} from 'react-native';

import {
  AppText,
  Avatar,
  Fields,
  Header,
  Icon,
  Row,
  Screen,
  Section,
  ToggleRow,
  showToast,
} from 'src/components';
import {COLORS, SCREENS} from 'src/constants';
import {signOut} from 'src/helpers/account';
import {clockTime} from 'src/helpers/time';
import {useAction} from 'src/hooks/ui/useAction';
import type {TabProps} from 'src/navigation/types';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {selectWorking} from 'src/redux/phoneSlice';
import {selectIsLocalMode, selectUser} from 'src/redux/sessionSlice';
import {settingsChanged} from 'src/redux/settingsSlice';
import {selectStanding} from 'src/redux/standingSlice';
import {endShift, startShift} from 'src/shift';

import DeleteAccountSheet from './components/DeleteAccountSheet';

const CHEVRON = <Icon name="chevron-right" color={COLORS.slate} />;

export default function SettingsScreen({navigation}: TabProps<'Settings'>): ReactElement {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const standing = useAppSelector(selectStanding);
  const working = useAppSelector(selectWorking);
  const settings = useAppSelector(state => state.settings);
  const isLocalMode = useAppSelector(selectIsLocalMode);
  const [deleting, setDeleting] = useState(false);
  const shift = useAction((on: boolean) => (on ? startShift() : endShift()), showToast);
  const leave = useAction(signOut);

  return (
    <Screen scroll header={<Header title="Settings" />}>
      {user && (
        <Row
          left={<Avatar person={user} />}
          title={user.displayName}
          subtitle={user.trade ? `${user.trade} · Edit profile` : 'Edit profile'}
          right={CHEVRON}
          onPress={() => navigation.navigate(SCREENS.PROFILE)}
        />
      )}
      <Section title="Radio">
        <ToggleRow
          title="On shift"
          subtitle={
            working && standing?.shiftEndsAt
              ? `Your crew sees you while you are on site. Ends by itself at ${clockTime(standing.shiftEndsAt)}.`
              : 'Off shift, you hear nothing and nobody sees where you are.'
          }
          value={working}
          onChange={shift.run}
        />
        <ToggleRow
          title="Tap to latch"
          subtitle="Tap once to talk and again to stop, instead of holding."
          value={settings.latchTalk}
          onChange={latchTalk => dispatch(settingsChanged({latchTalk}))}
        />
        {Platform.OS === 'android' && (
          <ToggleRow
            title="Hardware talk key"
            subtitle="For rugged phones with a side key. Other apps can imitate the key and open your microphone."
            value={settings.hardwareKeys}
            onChange={hardwareKeys => dispatch(settingsChanged({hardwareKeys}))}
          />
        )}
      </Section>
      <Section title="Location">
        <Row
          title="Blocked sites"
          right={CHEVRON}
          onPress={() => navigation.navigate(SCREENS.BLOCKED_SITES)}
        />
        {isLocalMode && (
          <Row
            title="Place yourself on a map"
            subtitle="Local mode only"
            right={CHEVRON}
            onPress={() => navigation.navigate(SCREENS.PRETEND_LOCATION)}
          />
        )}
      </Section>
      <Section title="Account">
        <Row title={leave.busy ? 'Signing out…' : 'Sign out'} onPress={() => leave.run()} />
        <Row title="Delete account" titleColor={COLORS.redText} onPress={() => setDeleting(true)} />
      </Section>
      <Fields>
        <AppText variant="quiet">
          This is not an emergency or crane-signal radio. It needs a phone signal, and calls can be
          late or lost.
        </AppText>
      </Fields>
      {deleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
