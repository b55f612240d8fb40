import {plural, t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';

import {LIMITS} from '@jobsite/core/protocol';
import {AppText, ChipChoice, Fields, FormField, Section, ToggleRow} from 'src/components';

import {CHANGED, type SiteForm} from '../useSiteForm';

/** Everything but the fence, which a named foreman may change too. */
export default function OwnerFields({
  form,
  pool,
  archived,
}: SiteForm & {archived: boolean}): ReactElement {
  const {control, setValue} = form;
  const [type, offTargets, approvalRequired, rememberApprovals] = useWatch({
    control,
    name: ['type', 'offTargets', 'approvalRequired', 'rememberApprovals'],
  });
  return (
    <>
      <Fields>
        <FormField
          control={control}
          name="name"
          label={t`Site name`}
          limit={LIMITS.siteNameLength}
        />
        {type === 'off' && (
          <ChipChoice
            label={t`Broadcasts from here also reach`}
            options={[
              {value: 'main', label: t`Main Site`},
              {value: 'offs', label: t`Other Off Sites`},
              {value: 'both', label: t`Both`},
            ]}
            value={offTargets}
            onChange={next => setValue('offTargets', next, CHANGED)}
          />
        )}
      </Fields>
      <ToggleRow
        title={t`Approve new workers`}
        subtitle={t`With this off, anyone with the app who walks in hears your crew and uses a token.`}
        value={approvalRequired ?? true}
        onChange={next => setValue('approvalRequired', next, CHANGED)}
      />
      {type === 'main' && (
        <ToggleRow
          title={t`Remember approvals`}
          subtitle={t`Someone approved once walks straight back in, at Off Sites and on later days too.`}
          value={rememberApprovals ?? false}
          onChange={next => setValue('rememberApprovals', next, CHANGED)}
        />
      )}
      <Section title={t`Tokens`}>
        <Fields>
          <AppText variant="quiet">
            {t`Each fence charges its own token, an Off Site too: one for each worker, each day.`}
          </AppText>
          {pool === 0 && (
            <AppText variant="quiet">{t`Your pool is empty, so top up after you save.`}</AppText>
          )}
          {pool && !archived ? (
            <FormField
              control={control}
              name="tokens"
              label={t`Tokens to move here`}
              optional
              inputMode="numeric"
              placeholder={plural(pool, {one: '# in your pool', other: '# in your pool'})}
            />
          ) : null}
        </Fields>
      </Section>
    </>
  );
}
