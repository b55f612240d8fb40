import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import {Button, FieldError, OnboardingPage} from 'src/components';
import {COLORS} from 'src/constants';
import {signOut} from 'src/helpers/account';

import ProfileFields from './components/ProfileFields';
import {useProfileForm} from './useProfileForm';

export default function ProfileSetupScreen(): ReactElement {
  const profile = useProfileForm();
  return (
    <OnboardingPage
      ground={COLORS.cream}
      title={t`Set up your pin`}
      message={t`How your crew sees you on the map.`}
      footer={
        <>
          <FieldError message={profile.save.error} />
          <Button title={t`Continue`} busy={profile.save.busy} onPress={profile.save.run} />
        </>
      }>
      <ProfileFields profile={profile} />
      <Button kind="plain" title={t`Use another account`} onPress={signOut} />
    </OnboardingPage>
  );
}
