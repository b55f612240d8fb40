import {i18n} from '@lingui/core';
import {t} from '@lingui/core/macro';

import type {Action} from 'src/components';
import {openPermissions} from 'src/helpers/openPermissions';
import {requestLocationPermission} from 'src/location';
import {deviceSettings} from 'src/platform/deviceSettings';
import {askForMicrophone} from 'src/platform/microphoneAccess';
import type {Access} from 'src/platform/types';
import {selectStatusLine} from 'src/pocket/status';
import {askForNotifications} from 'src/push/notifications';
import type {RootState} from 'src/redux';
import {type LocationAccess, isGranted} from 'src/redux/locationSlice';
import {selectWorking} from 'src/redux/phoneSlice';
import {selectIsOnline} from 'src/redux/radioSlice';
import {selectStanding} from 'src/redux/standingSlice';

export interface Check {
  /** `stops` stops calls, and `risk` may. */
  verdict: 'good' | 'risk' | 'stops' | 'unknown';
  detail: string;
  fix?: Action;
}

const LOW_VOLUME = 0.3;

const allow = (onPress: Action['onPress']): Action => ({title: t`Allow`, onPress});

async function allowMicrophone(): Promise<void> {
  if ((await askForMicrophone()) === 'denied') await openPermissions();
}

export function checkMicrophone(access: Access): Check {
  if (access === 'granted') return {verdict: 'good', detail: t`Allowed`};
  return {
    verdict: 'stops',
    detail: t`Not allowed, so you cannot talk.`,
    fix: allow(allowMicrophone),
  };
}

export function checkVolume(volume: number | null): Check {
  if (volume === null) {
    return {verdict: 'unknown', detail: t`Test your voice to find out.`};
  }
  if (volume === 0) return {verdict: 'stops', detail: t`Off. Turn it up to hear calls.`};
  const percent = new Intl.NumberFormat(i18n.locale, {style: 'percent'}).format(volume);
  return volume < LOW_VOLUME
    ? {verdict: 'risk', detail: t`${percent}. Turn it up to hear over machines.`}
    : {verdict: 'good', detail: percent};
}

export function checkNotifications(access: Access): Check {
  if (access === 'granted') return {verdict: 'good', detail: t`Missed calls are announced`};
  return {
    verdict: 'risk',
    detail: t`Off, so missed calls show only in the app.`,
    fix: allow(access === 'denied' ? openPermissions : askForNotifications),
  };
}

export function checkBattery(limited: boolean): Check {
  if (!limited) return {verdict: 'good', detail: t`Android lets the radio run in your pocket`};
  return {
    verdict: 'risk',
    detail: t`Android may stop the radio in your pocket to save power.`,
    fix: {title: t`Fix`, onPress: deviceSettings.askToLiftBatteryLimit},
  };
}

export function selectSignalCheck(state: RootState): Check {
  if (!selectIsOnline(state)) {
    return {verdict: 'stops', detail: t`Reconnecting. Check your mobile data or Wi-Fi.`};
  }
  return state.radio.signal === 'good'
    ? {verdict: 'good', detail: t`Connected`}
    : {verdict: 'risk', detail: t`Weak, so calls may be late.`};
}

export function selectChannelCheck(state: RootState): Check {
  if (!selectWorking(state))
    return {verdict: 'stops', detail: t`Start your shift to talk and hear.`};
  if (!selectIsOnline(state)) return {verdict: 'unknown', detail: t`Not known without a signal.`};
  const standing = selectStanding(state);
  const hears = standing?.status === 'on_channel' && !standing.muted;
  return {verdict: hears ? 'good' : 'stops', detail: selectStatusLine(state)};
}

export function checkLocation(
  {permission, precision}: Pick<LocationAccess, 'permission' | 'precision'>,
  switchedOn: boolean,
): Check {
  if (!switchedOn) {
    return {verdict: 'risk', detail: t`Switched off. Turn it on in your phone's settings.`};
  }
  const fix = allow(permission === 'undetermined' ? requestLocationPermission : openPermissions);
  if (!isGranted(permission)) {
    return {verdict: 'risk', detail: t`Off, so you can join only your own sites.`, fix};
  }
  if (precision === 'approximate') {
    return {verdict: 'risk', detail: t`Approximate. Joining a site needs precise location.`, fix};
  }
  return permission === 'always'
    ? {verdict: 'good', detail: t`Walking onto a site joins it`}
    : {verdict: 'risk', detail: t`Only while the app is open. Choose “Always”.`, fix};
}
