import {i18n} from '@lingui/core';
import {msg, t} from '@lingui/core/macro';
import {type ReactElement, useState} from 'react';

import {Banner, Button, FieldError, Sheet} from 'src/components';
import {openPermissions} from 'src/helpers/openPermissions';
import {useAction} from 'src/hooks/ui/useAction';
import {requestLocationPermission} from 'src/location';
import {type RootState, useAppSelector} from 'src/redux';
import {selectLocationPermission, selectLocationPrecision} from 'src/redux/locationSlice';
import {selectOwnsSite} from 'src/redux/sitesSlice';
import {selectStanding} from 'src/redux/standingSlice';

import LocationReasons from './LocationReasons';

const WARNINGS = {
  refused: msg`Location is off, so you cannot auto-join sites.`,
  approximate: msg`Your location is approximate. Joining a site needs precise location.`,
  backgroundRefused: msg`Location is not “Always”, so sites and your pin work only while the app is open.`,
};

function selectProblem(state: RootState): keyof typeof WARNINGS | null {
  // An owner is on their own site's channel wherever they are.
  const standing = selectStanding(state);
  if (standing?.status === 'on_channel' && selectOwnsSite(state, standing.activeSiteId))
    return null;

  const permission = selectLocationPermission(state);
  if (permission === 'denied' || permission === 'undetermined') return 'refused';
  if (selectLocationPrecision(state) === 'approximate') return 'approximate';
  return permission === 'while_open' ? 'backgroundRefused' : null;
}

/** Says what the location permission is costing the user, if anything. */
export default function LocationBanner(): ReactElement | null {
  const problem = useAppSelector(selectProblem);
  const canAsk = useAppSelector(
    state => state.location.canAskAgain && state.location.permission !== 'denied',
  );
  const [explaining, setExplaining] = useState(false);
  // A phone may answer for the user without showing its question, so Settings is always offered.
  const allow = useAction(async (step: () => Promise<unknown>) => {
    await step();
    setExplaining(false);
  });
  if (!problem) return null;

  const asks = canAsk && problem !== 'approximate';
  return (
    <>
      <Banner
        message={i18n._(WARNINGS[problem])}
        action={{title: t`Allow`, onPress: () => setExplaining(true)}}
      />
      {explaining && (
        <Sheet title={t`Why your location`} onClose={() => setExplaining(false)}>
          <LocationReasons />
          <FieldError message={allow.error} />
          {asks && (
            <Button
              title={t`Allow location`}
              busy={allow.busy}
              onPress={() => allow.run(requestLocationPermission)}
            />
          )}
          <Button
            kind={asks ? 'plain' : 'primary'}
            title={t`Open Settings`}
            onPress={() => allow.run(openPermissions)}
          />
        </Sheet>
      )}
    </>
  );
}
