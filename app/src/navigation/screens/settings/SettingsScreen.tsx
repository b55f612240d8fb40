import {t} from '@lingui/core/macro';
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
import {COLORS, SCREENS, tradeName} from 'src/constants';
import {signOut} from 'src/helpers/account';
import {listFacts} from 'src/helpers/listFacts';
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
import LanguageChoice from './components/LanguageChoice';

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
  const endTime = working && standing?.shiftEndsAt && clockTime(standing.shiftEndsAt);

  return (
    <Screen scroll header={<Header title={t`Settings`} />}>
      {user && (
        <Row
          left={<Avatar person={user} />}
          title={user.displayName}
          subtitle={listFacts(tradeName(user.trade), t`Edit profile`)}
          right={CHEVRON}
          onPress={() => navigation.navigate(SCREENS.PROFILE)}
        />
      )}
      <Section title={t`Radio`}>
        <ToggleRow
          title={t`On shift`}
          subtitle={
            endTime
              ? t`Your crew sees you while you are on site. Ends by itself at ${endTime}.`
              : t`Off shift, you hear nothing and nobody sees where you are.`
          }
          value={working}
          onChange={shift.run}
        />
        <ToggleRow
          title={t`Tap to latch`}
          subtitle={t`Tap once to talk and again to stop, instead of holding.`}
          value={settings.latchTalk}
          onChange={latchTalk => dispatch(settingsChanged({latchTalk}))}
        />
        {Platform.OS !== 'web' && (
          <ToggleRow
            title={t`Headset button talks`}
            subtitle={t`On shift, press it once to talk and again to stop. Leave this off if you use the button for music.`}
            value={settings.headsetButton}
            onChange={headsetButton => dispatch(settingsChanged({headsetButton}))}
          />
        )}
        {Platform.OS === 'android' && (
          <ToggleRow
            title={t`Hardware talk key`}
            subtitle={t`For rugged phones with a side key. Other apps can imitate the key and open your microphone.`}
            value={settings.hardwareKeys}
            onChange={hardwareKeys => dispatch(settingsChanged({hardwareKeys}))}
          />
        )}
        <Row
          title={t`Radio check`}
          subtitle={t`Hear your own voice, and see what would stop a call.`}
          right={CHEVRON}
          onPress={() => navigation.navigate(SCREENS.RADIO_CHECK)}
        />
      </Section>
      <Section title={t`Location`}>
        <Row
          title={t`Blocked sites`}
          right={CHEVRON}
          onPress={() => navigation.navigate(SCREENS.BLOCKED_SITES)}
        />
        {isLocalMode && (
          <Row
            title={t`Place yourself on a map`}
            subtitle={t`Local mode only`}
            right={CHEVRON}
            onPress={() => navigation.navigate(SCREENS.PRETEND_LOCATION)}
          />
        )}
      </Section>
      <Section title={t`Language`}>
        <LanguageChoice />
      </Section>
      <Section title={t`Account`}>
        {user?.contact ? <Row title={t`Signed in as`} subtitle={user.contact} /> : null}
        <Row title={leave.busy ? t`Signing out…` : t`Sign out`} onPress={() => leave.run()} />
        <Row
          title={t`Delete account`}
          titleColor={COLORS.redText}
          onPress={() => setDeleting(true)}
        />
      </Section>
      <Fields>
        <AppText variant="quiet">
          {t`This is not an emergency or crane-signal radio. It needs a phone signal, and calls can be late or lost.`}
        </AppText>
      </Fields>
      {deleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </Screen>
  );
}
