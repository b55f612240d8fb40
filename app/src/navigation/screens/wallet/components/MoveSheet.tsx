import {zodResolver} from '@hookform/resolvers/zod';
import {i18n} from '@lingui/core';
import {t} from '@lingui/core/macro';
import {type ReactElement, useState} from 'react';
import {useController, useForm, useWatch} from 'react-hook-form';
import * as z from 'zod';

import {type Site, moveInput} from '@jobsite/core/protocol';
import {ApiError} from 'src/apis';
import {
  AppText,
  Button,
  ChipChoice,
  FieldError,
  FormField,
  Sheet,
  SheetInput,
  showToast,
} from 'src/components';
import {tokenCount, typedAmount} from 'src/helpers/tokens';
import {unansweredMoves, useMoveTokens} from 'src/hooks/tokens/useMoveTokens';
import {useAction} from 'src/hooks/ui/useAction';
import {useAppSelector} from 'src/redux';

import {useSiteName} from '../useSiteName';

const moveForm = z.object({to: moveInput.shape.to, amount: typedAmount});

interface Props {
  site: Site;
  pool: number;
  onClose: () => void;
}

export default function MoveSheet({site, pool, onClose}: Props): ReactElement {
  const siteName = useSiteName(site.id);
  const [lost] = useState(useAppSelector(state => unansweredMoves(state, site.id)[0]));
  const {control, handleSubmit} = useForm({
    resolver: zodResolver(moveForm),
    defaultValues: {to: lost?.to ?? 'site', amount: String(lost?.amount ?? '')},
  });
  const {field: direction} = useController({control, name: 'to'});
  const typed = typedAmount.safeParse(useWatch({control, name: 'amount'})).data;
  const isSecondTry = lost?.to === direction.value && lost.amount === typed;
  const [onSite, inPool] = [tokenCount(site.tokenBalance), i18n.number(pool)];

  const moveTokens = useMoveTokens();
  const move = useAction<[]>(() =>
    handleSubmit(async ({to, amount}) => {
      await moveTokens({siteId: site.id, to, amount}).catch((error: unknown) => {
        const tooFew = error instanceof ApiError && error.code === 'not_enough_tokens';
        if (!tooFew || amount <= (to === 'site' ? pool : site.tokenBalance)) throw error;
        throw new Error(
          to === 'site' ? t`Your pool has only ${inPool}.` : t`The site has only ${onSite}.`,
        );
      });
      const tokens = tokenCount(amount);
      showToast(
        to === 'site' ? t`Moved ${tokens} to ${siteName}` : t`Moved ${tokens} to your pool`,
      );
      onClose();
    })(),
  );

  return (
    <Sheet
      title={siteName}
      subtitle={t`${onSite} on the site, ${inPool} in your pool`}
      onClose={onClose}>
      <ChipChoice
        label={t`Direction`}
        hideLabel
        options={[
          {value: 'site', label: t`Pool to site`},
          {value: 'pool', label: t`Back to pool`},
        ]}
        value={direction.value}
        onChange={to => {
          move.reset();
          direction.onChange(to);
        }}
      />
      <FormField
        as={SheetInput}
        control={control}
        name="amount"
        label={t`Tokens to move`}
        inputMode="numeric"
        onChange={move.reset}
        onSubmitEditing={() => move.run()}
      />
      {isSecondTry && (
        <AppText variant="quiet">
          {t`This move got no answer, and may have been made. Sending it again will not make it twice.`}
        </AppText>
      )}
      <FieldError message={move.error} />
      <Button title={t`Move tokens`} busy={move.busy} onPress={move.run} />
    </Sheet>
  );
}
