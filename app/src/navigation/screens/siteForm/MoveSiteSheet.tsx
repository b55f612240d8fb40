import {t} from '@lingui/core/macro';
import {type ReactElement, useEffect, useEffectEvent, useMemo, useState} from 'react';

import {BELIEVABLE_ACCURACY_M, type Estimate} from '@jobsite/core/rules';
import {api} from 'src/apis';
import {AppText, Button, FieldError, Fields, Sheet, showToast} from 'src/components';
import {useAction} from 'src/hooks/ui/useAction';
import {currentFix} from 'src/location';
import {useAppDispatch, useAppSelector} from 'src/redux';
import {selectSite, siteReceived} from 'src/redux/sitesSlice';

import FenceChangeReview from './components/FenceChangeReview';
import {formatDistance} from './helpers/wording';

interface Props {
  siteId: string;
  onClose: () => void;
}

/** For work that outruns its fence, as a paving crew's does. */
export default function MoveSiteSheet({siteId, onClose}: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const site = useAppSelector(state => selectSite(state, siteId));
  const [here, setHere] = useState<Estimate | null>(null);
  const locate = useAction(async () => {
    const fix = await currentFix();
    if (fix.accuracyM > BELIEVABLE_ACCURACY_M) {
      throw new Error(
        t`Your location is too poor to move a site by. Step into the open, and try again.`,
      );
    }
    setHere(fix);
  });
  const onOpened = useEffectEvent(locate.run);
  useEffect(() => void onOpened(), []);

  const radiusM = site?.radiusM;
  const fence = useMemo(
    () => (here && radiusM ? {lat: here.lat, lng: here.lng, radiusM} : null),
    [here, radiusM],
  );
  if (!site) return null;
  const {name} = site;
  const accuracy = here && formatDistance(here.accuracyM);

  async function move(withOffSites: boolean): Promise<void> {
    const body = {lat: here?.lat, lng: here?.lng, withOffSites};
    dispatch(siteReceived(await api('updateSite', {id: siteId, body})));
    showToast(t`${name} is now where you stand`);
    onClose();
  }

  return (
    <Sheet
      flush
      title={t`Move ${name} to where you stand?`}
      subtitle={accuracy ? t`Your location is good to ${accuracy}.` : undefined}
      onClose={onClose}>
      {fence ? (
        <FenceChangeReview site={site} fence={fence} onConfirm={move} onCancel={onClose} />
      ) : (
        <Fields>
          <FieldError message={locate.error} />
          {locate.error ? (
            <Button title={t`Try again`} onPress={locate.run} />
          ) : (
            <AppText role="status">{t`Finding your location`}</AppText>
          )}
        </Fields>
      )}
    </Sheet>
  );
}
