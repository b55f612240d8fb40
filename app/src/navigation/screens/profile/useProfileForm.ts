import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {type UseFormReturn, useForm} from 'react-hook-form';

import {type ProfileInput, profileInput} from '@jobsite/core/protocol';
import {api, photoUri} from 'src/apis';
import {tradeName} from 'src/constants';
import {type ActionState, useAction} from 'src/hooks/ui/useAction';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {selectUser, userChanged} from 'src/redux/sessionSlice';

export interface ProfileForm {
  form: UseFormReturn<ProfileInput>;
  /** The photo as it will be once saved. */
  previewUri: string | undefined;
  /** Takes a JPEG in base64, or null for no photo. */
  setPhoto: (base64: string | null) => void;
  dirty: boolean;
  save: ActionState<[]>;
}

export function useProfileForm(onSaved?: () => void): ProfileForm {
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const form = useForm({
    resolver: zodResolver(profileInput),
    defaultValues: {displayName: user?.displayName ?? '', trade: tradeName(user?.trade)},
  });
  const {dirtyFields, isDirty} = form.formState;
  // Undefined leaves the photo as it is.
  const [photo, setPhoto] = useState<string | null>();

  const save = useAction<[]>(() =>
    form.handleSubmit(async ({displayName, trade}) => {
      // The name goes last, because having one ends the setup.
      if (photo !== undefined) {
        dispatch(
          userChanged(
            await (photo ? api('setPhoto', {body: {base64: photo}}) : api('removePhoto')),
          ),
        );
        setPhoto(undefined);
      }
      // Only what was edited here, so that a change made on another device stands.
      const body = {
        ...(dirtyFields.displayName && {displayName}),
        ...(dirtyFields.trade && {trade: trade || null}),
      };
      dispatch(userChanged(await api('updateMe', {body})));
      onSaved?.();
    })(),
  );

  const chosenUri = photo ? `data:image/jpeg;base64,${photo}` : undefined;
  return {
    form,
    previewUri: photo === undefined ? photoUri(user?.photoUrl) : chosenUri,
    setPhoto,
    dirty: isDirty || photo !== undefined,
    save,
  };
}
