import {type ReactElement, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {LIMITS} from '@jobsite/core/protocol';
import {errorMessage} from 'src/apis';
import {Avatar, Chip, ChipChoice, FieldError, FormField} from 'src/components';
import {SPACING, TRADES} from 'src/constants';

import {PHOTO_SOURCES, type PhotoSource} from '../helpers/device';
import {pickPhoto} from '../helpers/pickPhoto';
import type {ProfileForm} from '../useProfileForm';

const TRADE_OPTIONS = TRADES.map(({name, colour}) => ({
  value: name as string,
  label: name,
  dot: colour,
}));

const SOURCE_CHIPS = {
  camera: {icon: 'camera', label: 'Take photo'},
  library: {icon: 'image', label: 'Choose photo'},
} as const;

export default function ProfileFields({profile}: {profile: ProfileForm}): ReactElement {
  const {form, previewUri, setPhoto} = profile;
  const {control} = form;
  const {displayName = '', trade = null} = useWatch({control});
  const [photoError, setPhotoError] = useState<string | null>(null);

  // No spinner: a browser does not always say that its file picker was closed.
  function pick(source: PhotoSource): void {
    setPhotoError(null);
    pickPhoto(source).then(
      base64 => base64 && setPhoto(base64),
      (error: unknown) => setPhotoError(errorMessage(error)),
    );
  }

  return (
    <>
      <View style={styles.photo}>
        <Avatar size={96} person={{displayName, trade, photoUrl: null}} uri={previewUri} />
        <View style={styles.sources}>
          {PHOTO_SOURCES.map(source => (
            <Chip key={source} {...SOURCE_CHIPS[source]} onPress={() => pick(source)} />
          ))}
          {previewUri ? (
            <Chip icon="x" label="Remove photo" onPress={() => setPhoto(null)} />
          ) : null}
        </View>
        <FieldError centred message={photoError} />
      </View>
      <FormField
        control={control}
        name="displayName"
        label="Name"
        limit={LIMITS.displayNameLength}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="trade"
        label="Trade"
        optional
        limit={LIMITS.tradeLength}
        autoCapitalize="words"
        placeholder="Type one, or pick below"
      />
      <ChipChoice
        label="Common trades"
        hideLabel
        options={TRADE_OPTIONS}
        value={trade}
        onChange={name => form.setValue('trade', name, {shouldDirty: true, shouldValidate: true})}
      />
    </>
  );
}

const styles = StyleSheet.create({
  photo: {alignItems: 'center', gap: SPACING.md},
  sources: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm},
});
