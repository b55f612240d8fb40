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
      title="Set up your pin"
      message="How your crew sees you on the map."
      footer={
        <>
          <FieldError message={profile.save.error} />
          <Button title="Continue" busy={profile.save.busy} onPress={profile.save.run} />
        </>
      }>
      <ProfileFields profile={profile} />
      <Button kind="plain" title="Use another account" onPress={signOut} />
    </OnboardingPage>
  );
}
