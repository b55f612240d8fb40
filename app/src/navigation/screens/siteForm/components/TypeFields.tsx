import {t} from '@lingui/core/macro';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';

import {ChipChoice} from 'src/components';
import {useAppSelector} from 'src/redux';
import {selectOwnSites} from 'src/redux/sitesSlice';

import type {SiteForm} from '../useSiteForm';

/** What is fixed once a site exists. */
export default function TypeFields({form, setType}: SiteForm): ReactElement {
  const mainSites = useAppSelector(selectOwnSites).filter(site => site.type === 'main');
  const [type, parentSiteId] = useWatch({control: form.control, name: ['type', 'parentSiteId']});
  return (
    <>
      <ChipChoice
        label={t`Type`}
        hideLabel
        options={[
          {value: 'main', label: t`Main Site`},
          {value: 'off', label: t`Off Site`},
        ]}
        value={type}
        onChange={next => setType(next, mainSites[0]?.id)}
        hint={
          type === 'main'
            ? t`Where the work is. Creating it is free.`
            : t`A small fence for a flagger or a gate, near or far.`
        }
      />
      {type === 'off' && (
        <ChipChoice
          label={t`Its Main Site`}
          options={mainSites.map(site => ({value: site.id, label: site.name}))}
          value={parentSiteId}
          onChange={id =>
            form.setValue('parentSiteId', id, {shouldDirty: true, shouldValidate: true})
          }
          hint={mainSites.length === 0 ? t`You have none yet.` : undefined}
        />
      )}
    </>
  );
}
