import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';

import {Button, FieldError, Fields, Header, Screen} from 'src/components';
import {useDiscardGuard} from 'src/hooks/ui/useDiscardGuard';
import type {ScreenProps} from 'src/navigation/types';

import ProfileFields from './components/ProfileFields';
import {useProfileForm} from './useProfileForm';

export default function ProfileScreen({navigation}: ScreenProps<'Profile'>): ReactElement {
  const profile = useProfileForm(() => {
    guard.release();
    navigation.goBack();
  });
  const guard = useDiscardGuard(profile.dirty);
  return (
    <Screen
      scroll
      header={<Header back title={t`Profile`} />}
      footer={
        <>
          <FieldError message={profile.save.error} />
          <Button title={t`Save profile`} busy={profile.save.busy} onPress={profile.save.run} />
        </>
      }>
      <Fields>
        <ProfileFields profile={profile} />
      </Fields>
      {guard.question}
    </Screen>
  );
}
