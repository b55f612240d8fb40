import {t} from '@lingui/core/macro';
import {type ReactElement, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';

import {LIMITS} from '@jobsite/core/protocol';
import {tradeKey} from '@jobsite/core/rules';
import {errorMessage} from 'src/apis';
import {Avatar, Chip, ChipChoice, FieldError, FormField} from 'src/components';
import {SPACING, commonTrades, tradeColour} from 'src/constants';

import {PHOTO_SOURCES, type PhotoSource} from '../helpers/device';
import {pickPhoto} from '../helpers/pickPhoto';
import type {ProfileForm} from '../useProfileForm';

export default function ProfileFields({profile}: {profile: ProfileForm}): ReactElement {
  const {form, previewUri, setPhoto} = profile;
  const {control} = form;
  const {displayName = '', trade = null} = useWatch({control});
  const [photoError, setPhotoError] = useState<string | null>(null);
  const trades = commonTrades();
  const sourceChips = {
    camera: {icon: 'camera', label: t`Take photo`},
    library: {icon: 'image', label: t`Choose photo`},
  } as const;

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
            <Chip key={source} {...sourceChips[source]} onPress={() => pick(source)} />
          ))}
          {previewUri ? (
            <Chip icon="x" label={t`Remove photo`} onPress={() => setPhoto(null)} />
          ) : null}
        </View>
        <FieldError centred message={photoError} />
      </View>
      <FormField
        control={control}
        name="displayName"
        label={t`Name`}
        limit={LIMITS.displayNameLength}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormField
        control={control}
        name="trade"
        label={t`Trade`}
        optional
        limit={LIMITS.tradeLength}
        autoCapitalize="words"
        placeholder={t`Type one, or pick below`}
      />
      <ChipChoice
        label={t`Common trades`}
        hideLabel
        options={trades.map(name => ({value: name, label: name, dot: tradeColour(name)}))}
        value={trades.find(name => tradeKey(name) === tradeKey(trade ?? ''))}
        onChange={name => form.setValue('trade', name, {shouldDirty: true, shouldValidate: true})}
      />
    </>
  );
}

const styles = StyleSheet.create({
  photo: {alignItems: 'center', gap: SPACING.md},
  sources: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: SPACING.sm},
});
