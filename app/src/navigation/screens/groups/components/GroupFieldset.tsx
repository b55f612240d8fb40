import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {type UseFormReturn, useController} from 'react-hook-form';

import {LIMITS, type Member} from '@jobsite/core/protocol';
import {Fields, FormField} from 'src/components';
import {tradeName} from 'src/constants';

import type {GroupFields} from '../helpers/draft';
import ColourChoice from './ColourChoice';
import TradeChoice from './TradeChoice';

interface Props {
  form: UseFormReturn<GroupFields>;
  people: Member[];
  savedTrade: string | null;
}

export default function GroupFieldset({form, people, savedTrade}: Props): ReactElement {
  const {control, getValues, setValue} = form;
  const colour = useController({control, name: 'colour'}).field;
  const trade = useController({control, name: 'trade'}).field;

  /** The group is named after its trade, until the user names it. */
  function chooseTrade(next: string | null): void {
    const name = getValues('name');
    if (next && (!name || (trade.value && name === tradeName(trade.value)))) {
      setValue('name', tradeName(next), {shouldValidate: true, shouldDirty: true});
    }
    trade.onChange(next);
  }

  return (
    <Fields>
      <FormField
        control={control}
        name="name"
        label={t`Group name`}
        limit={LIMITS.groupNameLength}
      />
      <ColourChoice value={colour.value} onChange={colour.onChange} />
      <TradeChoice
        people={people}
        saved={savedTrade}
        value={trade.value ?? null}
        onChange={chooseTrade}
      />
    </Fields>
  );
}
