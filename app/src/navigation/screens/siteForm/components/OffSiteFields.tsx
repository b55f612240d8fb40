import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';

import type {Site} from '@jobsite/core/protocol';
import {ChipChoice} from 'src/components';

import type {SiteForm} from '../useSiteForm';

const TARGETS = [
  {value: 'main', label: 'Main Site'},
  {value: 'offs', label: 'Other Off Sites'},
  {value: 'both', label: 'Both'},
] as const;

interface Props {
  control: SiteForm['form']['control'];
  /** The Main Sites to choose from. Left out once the parent is fixed. */
  parents?: Site[];
}

export default function OffSiteFields({control, parents}: Props): ReactElement {
  const parent = useController({control, name: 'parentSiteId'});
  const targets = useController({control, name: 'offTargets'});
  return (
    <>
      {parents && (
        <ChipChoice
          label="Its Main Site"
          options={parents.map(site => ({value: site.id, label: site.name}))}
          value={parent.field.value}
          onChange={parent.field.onChange}
          hint={parents.length === 0 ? 'Create a Main Site first.' : undefined}
          error={parent.fieldState.error?.message}
        />
      )}
      <ChipChoice
        label="Broadcasts from here also reach"
        options={TARGETS}
        value={targets.field.value}
        onChange={targets.field.onChange}
      />
    </>
  );
}
