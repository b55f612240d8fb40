import {t} from '@lingui/core/macro';
import {type ReactElement, useMemo, useRef} from 'react';
import {useWatch} from 'react-hook-form';

import type {Site} from '@jobsite/core/protocol';
import {Button, FieldError, Fields, Header, Screen, Sheet} from 'src/components';
import type {PlaceSearchHandle} from 'src/components/inputs/PlaceSearch';
import {SCREENS} from 'src/constants';
import {useAction} from 'src/hooks/ui/useAction';
import {useDiscardGuard} from 'src/hooks/ui/useDiscardGuard';
import type {ScreenProps} from 'src/navigation/types';
import {useAppSelector} from 'src/redux';
import {selectOwnsSite, selectSite, selectSiteLabel} from 'src/redux/sitesSlice';

import FenceChangeReview from './components/FenceChangeReview';
import FenceEditor from './components/FenceEditor';
import OwnerFields from './components/OwnerFields';
import RadiusField from './components/RadiusField';
import StatusControls from './components/StatusControls';
import TypeFields from './components/TypeFields';
import {CHANGED, useSiteForm} from './useSiteForm';

export default function SiteFormScreen({navigation, route}: ScreenProps<'SiteForm'>): ReactElement {
  const site = useAppSelector(state => selectSite(state, route.params?.siteId));
  const label = useAppSelector(state => site && selectSiteLabel(state, site));
  const isOwner = useAppSelector(state => !site || selectOwnsSite(state, site.id));
  const siteForm = useSiteForm({site, parentSiteId: route.params?.parentSiteId}, openMap);
  const {form, submit, fenceChange} = siteForm;
  const {control, setValue} = form;
  const {errors, isDirty} = form.formState;
  const [type, lat, lng, radiusM, parentSiteId] = useWatch({
    control,
    name: ['type', 'lat', 'lng', 'radiusM', 'parentSiteId'],
  });
  const parent = useAppSelector(state => selectSite(state, parentSiteId));
  const pin = useMemo(() => (lat === undefined ? null : {lat, lng}), [lat, lng]);
  const guard = useDiscardGuard(isDirty);
  const search = useRef<PlaceSearchHandle>(null);
  const save = useAction(async () => {
    // What was pasted into the search counts, picked or not.
    if ((await search.current?.settle()) !== false) await submit();
  });

  function openMap({id}: Site): void {
    guard.release();
    // Back to the map that the form was opened from, or else a new one in the form's place.
    navigation.popTo(SCREENS.SITE_MAP, {siteId: id});
  }

  function openList(): void {
    guard.release();
    navigation.popTo(SCREENS.TABS, {screen: SCREENS.SITES});
  }

  // A text field with an error takes the focus. These have none to take, so they speak here.
  const fieldError = errors.parentSiteId ?? errors.lat ?? errors.radiusM;
  return (
    <Screen
      scroll
      header={
        <Header
          back
          title={!site ? t`Create site` : isOwner ? t`Edit site` : t`Move or resize`}
          subtitle={label}
        />
      }
      footer={
        <>
          <FieldError message={save.error ?? fieldError?.message} />
          <Button title={t`Save site`} busy={save.busy} onPress={save.run} />
        </>
      }>
      <Fields>
        {!site && <TypeFields {...siteForm} />}
        <FenceEditor
          pin={pin}
          radiusM={radiusM}
          parent={parent}
          search={search}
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
      </Fields>
      {isOwner && <OwnerFields {...siteForm} archived={site?.status === 'archived'} />}
      {isOwner && site && <StatusControls site={site} onArchived={openList} />}
      {site && fenceChange && (
        <Sheet flush title={t`Change the fence?`} onClose={fenceChange.onCancel}>
          <FenceChangeReview site={site} {...fenceChange} />
        </Sheet>
      )}
      {guard.question}
    </Screen>
  );
}
