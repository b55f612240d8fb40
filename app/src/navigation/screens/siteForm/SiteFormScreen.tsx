import {type ReactElement, useMemo} from 'react';
import {useWatch} from 'react-hook-form';

import {LIMITS, type Site} from '@jobsite/core/protocol';
import {
  AppText,
  Button,
  ChipChoice,
  FieldError,
  Fields,
  FormField,
  Header,
  Screen,
  Section,
  ToggleRow,
} from 'src/components';
import {SCREENS} from 'src/constants';
import {useDiscardGuard} from 'src/hooks/ui/useDiscardGuard';
import type {ScreenProps} from 'src/navigation/types';
import {useAppSelector} from 'src/redux';
import {selectOwnSites, selectSite} from 'src/redux/sitesSlice';

import FenceEditor from './components/FenceEditor';
import OffSiteFields from './components/OffSiteFields';
import RadiusField from './components/RadiusField';
import StatusControls from './components/StatusControls';
import {useSiteForm} from './useSiteForm';

const TYPES = [
  {value: 'main', label: 'Main Site'},
  {value: 'off', label: 'Off Site'},
] as const;

const TYPE_HINTS = {
  main: 'Where the work is. Creating it is free.',
  off: 'A small fence for a flagger or a gate, near or far.',
};

const CHANGED = {shouldDirty: true};

export default function SiteFormScreen({navigation, route}: ScreenProps<'SiteForm'>): ReactElement {
  const site = useAppSelector(state => selectSite(state, route.params?.siteId));
  const mainSites = useAppSelector(selectOwnSites).filter(({type}) => type === 'main');
  const {form, pool, setType, save} = useSiteForm(
    {site, parentSiteId: route.params?.parentSiteId},
    openMap,
  );
  const {control, setValue, formState} = form;
  const [type, lat, lng, radiusM, approvalRequired, parentSiteId] = useWatch({
    control,
    name: ['type', 'lat', 'lng', 'radiusM', 'approvalRequired', 'parentSiteId'],
  });
  const pin = useMemo(() => (lat === undefined ? null : {lat, lng}), [lat, lng]);
  const guard = useDiscardGuard(formState.isDirty);

  function openMap({id}: Site): void {
    guard.release();
    // Back to the map that the form was opened from, or else a new one in the form's place.
    navigation.popTo(SCREENS.SITE_MAP, {siteId: id});
  }

  function openList(): void {
    guard.release();
    navigation.popTo(SCREENS.TABS, {screen: SCREENS.SITES});
  }

  return (
    <Screen
      scroll
      header={<Header back title={site ? 'Edit site' : 'Create site'} />}
      footer={
        <>
          <FieldError message={save.error ?? formState.errors.lat?.message} />
          <Button title="Save site" busy={save.busy} onPress={save.run} />
        </>
      }>
      <Fields>
        {!site && (
          <ChipChoice
            label="Type"
            hideLabel
            options={TYPES}
            value={type}
            onChange={next => setType(next, mainSites[0]?.id)}
            hint={TYPE_HINTS[type]}
          />
        )}
        <FenceEditor
          pin={pin}
          radiusM={radiusM}
          parent={mainSites.find(({id}) => id === parentSiteId)}
          onMove={point => {
            setValue('lat', point.lat, CHANGED);
            setValue('lng', point.lng, CHANGED);
            form.clearErrors(['lat', 'lng']);
          }}
        />
        <RadiusField
          type={type}
          radiusM={radiusM}
          onChange={next => setValue('radiusM', next, CHANGED)}
        />
        <FormField control={control} name="name" label="Site name" limit={LIMITS.siteNameLength} />
        {type === 'off' && (
          <OffSiteFields control={control} parents={site ? undefined : mainSites} />
        )}
      </Fields>
      <ToggleRow
        title="Approve new workers"
        subtitle="With this off, anyone with the app who walks in hears your crew and uses a token."
        value={approvalRequired ?? true}
        onChange={next => setValue('approvalRequired', next, CHANGED)}
      />
      <Section title="Tokens">
        <Fields>
          <AppText variant="quiet">
            Each fence charges its own token, an Off Site too: one for each worker, each day.
            {pool === 0 && ' Your pool is empty, so top up after you save.'}
          </AppText>
          {pool && site?.status !== 'archived' ? (
            <FormField
              control={control}
              name="tokens"
              label="Tokens to move here"
              optional
              inputMode="numeric"
              placeholder={`${pool.toLocaleString()} in your pool`}
            />
          ) : null}
        </Fields>
      </Section>
      {site && <StatusControls site={site} onArchived={openList} />}
      {guard.question}
    </Screen>
  );
}
