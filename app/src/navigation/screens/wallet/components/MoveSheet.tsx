import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import * as z from 'zod';

import {type Site, moveInput} from '@jobsite/core/protocol';
import {
  Button,
  ChipChoice,
  FieldError,
  FormField,
  Sheet,
  SheetInput,
  showToast,
} from 'src/components';
import {countOf} from 'src/helpers/text';
import {typedAmount} from 'src/helpers/tokens';
import {useMoveTokens} from 'src/hooks/tokens/useMoveTokens';
import {useAction} from 'src/hooks/ui/useAction';

const moveForm = z.object({to: moveInput.shape.to, amount: typedAmount});

const DIRECTIONS = [
  {value: 'site', label: 'Pool to site'},
  {value: 'pool', label: 'Back to pool'},
] as const;

interface Props {
  site: Site;
  pool: number;
  onClose: () => void;
}

export default function MoveSheet({site, pool, onClose}: Props): ReactElement {
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(moveForm),
    defaultValues: {to: 'site' as const, amount: ''},
  });
  const {field: direction} = useController({control, name: 'to'});
  const moveTokens = useMoveTokens();
  const move = useAction<[]>(() =>
    handleSubmit(async ({to, amount}) => {
      await moveTokens({siteId: site.id, to, amount});
      showToast(`Moved ${countOf(amount, 'token')} to ${to === 'site' ? site.name : 'your pool'}`);
      onClose();
    })(),
  );

  return (
    <Sheet
      title={site.name}
      subtitle={`${countOf(site.tokenBalance, 'token')} on the site, ${pool.toLocaleString()} in your pool`}
      onClose={onClose}>
      <ChipChoice
        label="Direction"
        hideLabel
        options={DIRECTIONS}
        value={direction.value}
        onChange={direction.onChange}
      />
      <FormField
        as={SheetInput}
        control={control}
        name="amount"
        label="Tokens to move"
        inputMode="numeric"
        onSubmitEditing={() => move.run()}
      />
      <FieldError message={move.error} />
      <Button title="Move tokens" busy={move.busy} onPress={move.run} />
    </Sheet>
  );
}
