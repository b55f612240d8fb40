import {t} from '@lingui/core/macro';
import {type ReactElement, useState} from 'react';

import {PLAN_LIMITS, type Spot} from '@jobsite/core/protocol';
import {api} from 'src/apis';
import {Button, ChipChoice, Sheet, SheetInput, TextField} from 'src/components';
import {useSheetHost} from 'src/contexts/SheetHost';
import {useAction} from 'src/hooks/ui/useAction';

import ButtonRow from './ButtonRow';

interface Props {
  siteId: string;
  /** A new spot has no name yet. */
  spot: Spot;
  onMove: () => void;
}

export default function SpotSheet({siteId, spot, onMove}: Props): ReactElement {
  const {dismiss} = useSheetHost();
  const [name, setName] = useState(spot.name);
  const isNew = !spot.name;
  const save = useAction(async () => {
    const most = PLAN_LIMITS.spotNameLength;
    if (!name.trim() || name.trim().length > most) {
      throw new Error(t`Give it a name of up to ${most} characters.`);
    }
    await api('setSpot', {id: siteId, body: {...spot, name}});
    dismiss();
  });
  const remove = useAction(async () => {
    await api('removeSpot', {id: siteId, query: {spotId: spot.id}});
    dismiss();
  });
  const usual = [t`Gate 1`, t`Muster point`, t`First aid`, t`Site office`, t`Laydown`];

  return (
    <Sheet title={isNew ? t`Name this spot` : spot.name} onClose={dismiss}>
      <TextField
        as={SheetInput}
        label={t`Name`}
        value={name}
        error={save.error ?? remove.error ?? undefined}
        onChangeText={setName}
        onSubmitEditing={() => save.run()}
      />
      {isNew && (
        <ChipChoice
          hideLabel
          label={t`Usual names`}
          options={usual.map(label => ({value: label, label}))}
          value={name}
          onChange={setName}
        />
      )}
      <Button title={t`Save spot`} busy={save.busy} onPress={save.run} />
      {!isNew && (
        <ButtonRow
          buttons={[
            {kind: 'secondary', icon: 'move', title: t`Move spot`, onPress: onMove},
            {
              kind: 'secondary',
              icon: 'trash-2',
              title: t`Remove spot`,
              busy: remove.busy,
              onPress: remove.run,
            },
          ]}
        />
      )}
    </Sheet>
  );
}
