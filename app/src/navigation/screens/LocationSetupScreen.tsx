import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import {Button, FencePicture, FieldError, OnboardingPage} from 'src/components';
import LocationReasons from 'src/components/location/LocationReasons';
import {COLORS} from 'src/constants';
import {useAction} from 'src/hooks/ui/useAction';
import {requestLocationPermission} from 'src/location';
import {useAppDispatch} from 'src/redux';
import {settingsChanged} from 'src/redux/settingsSlice';

export default function LocationSetupScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const finish = (): void => void dispatch(settingsChanged({locationExplained: true}));
  const allow = useAction(() => requestLocationPermission().then(finish));
  return (
    <OnboardingPage
      ground={COLORS.lilac}
      title={t`Walk in to join`}
      message={t`No codes and no tickets.`}
      footer={
        <>
          <FieldError message={allow.error} />
          <Button title={t`Allow location`} busy={allow.busy} onPress={allow.run} />
          <Button kind="plain" title={t`Not now`} onPress={finish} />
        </>
      }>
      <FencePicture scene="arrive" />
      <LocationReasons />
    </OnboardingPage>
  );
}
