import {t} from '@lingui/core/macro';

import type {NearbySite, Standing, StandingStatus} from '@jobsite/core/protocol';
import {distanceM} from '@jobsite/core/rules';
import {selectCircumstances} from 'src/components/standing/circumstances';
import {describeStanding} from 'src/components/standing/describeStanding';
import type {RootState} from 'src/redux';
import {selectOwnFix} from 'src/redux/locationSlice';
import {selectWorking} from 'src/redux/phoneSlice';
import {selectOwnsSite, selectSite} from 'src/redux/sitesSlice';
import {selectActiveSite} from 'src/redux/standingSlice';

import type {News, Notice} from './notice';

const WARNING_ID = 'standing';
const WITHOUT_RADIO: StandingStatus[] = [
  'must_pick',
  'blocked',
  'rejected',
  'paused',
  'out_of_tokens',
];

/** A named foreman comes and goes as a worker does. An owner never joins or leaves. */
const isCrewAt = (state: RootState, {siteId, role}: NearbySite): boolean =>
  role === 'worker' || (selectSite(state, siteId) !== undefined && !selectOwnsSite(state, siteId));

export function joinNews(standing: Standing, state: RootState): News {
  const joined = standing.sites.filter(
    site => (site.state === 'pending' || site.state === 'approved') && isCrewAt(state, site),
  );
  const untold = joined.filter(site => state.push.told.joinedAt[site.siteId] !== site.joinedAt);
  if (untold.length === 0) return {};
  // A gate that overlaps its Main Site is one arrival.
  const arrivals = untold.filter(site => site === untold.find(({mapId}) => mapId === site.mapId));
  return {
    notices:
      standing.status === 'must_pick'
        ? [overlapNotice(joined)]
        : arrivals.map(site => joinNotice(site, standing)),
    told: {joinedAt: Object.fromEntries(joined.map(site => [site.siteId, site.joinedAt]))},
  };
}

/** "You joined" would read as if the choice had been made for them. */
const overlapNotice = (sites: NearbySite[]): Notice => ({
  id: WARNING_ID,
  title: t`Which site are you working at?`,
  body: sites.map(({name, foremanName}) => `${name} (${foremanName})`).join(' · '),
  onScreenAlready: true,
  opens: {screen: 'Sites'},
});

function joinNotice(site: NearbySite, {onShift}: Standing): Notice {
  const {name, foremanName} = site;
  return {
    id: `joined:${site.mapId}`,
    title: t`You joined ${name}`,
    body:
      site.state === 'pending'
        ? t`Its foreman is ${foremanName}. You are waiting for approval.`
        : t`Its foreman is ${foremanName}.`,
    startsShiftAt: onShift ? undefined : site.siteId,
  };
}

/** Nobody on shift is left thinking that they have a radio when they have none. */
export function radioNews(standing: Standing, state: RootState): News {
  const before = state.push.told;
  const working = selectWorking(state);
  const lastSite = working ? (selectActiveSite(state) ?? before.lastSite) : null;
  const warning = working ? warningOf(standing, lastSite, state) : null;
  const told = {lastSite, warning: warning?.key ?? null};
  if (told.warning === before.warning) return {told};
  return warning ? {told, notices: [warning.notice]} : {told, withdrawnId: WARNING_ID};
}

function warningOf(
  standing: Standing,
  lastSite: NearbySite | null,
  state: RootState,
): {key: string; notice: Notice} | null {
  const {status} = standing;
  const known = selectCircumstances(state);
  const site = status === 'outside' ? lastSite : known.site;
  if (!site || !isCrewAt(state, site)) return null;
  const key = `${status}:${site.siteId}`;
  if (status === 'outside') return {key, notice: leftNotice(site, state)};

  const leaving = status === 'on_channel' && known.leaving;
  if (!leaving && !WITHOUT_RADIO.includes(status)) return null;
  const {state: title, next: body} = describeStanding(standing, known);
  const opens = leaving ? undefined : ({screen: 'Sites'} as const);
  return {key, notice: {id: WARNING_ID, title, body, opens}};
}

function leftNotice(site: NearbySite, state: RootState): Notice {
  const {name} = site;
  const fix = selectOwnFix(state);
  // A site can also be archived from under its crew.
  const walkedOut = fix !== null && distanceM(fix, site) > site.radiusM;
  return {
    id: WARNING_ID,
    title: walkedOut ? t`You left ${name}` : t`You are no longer on ${name}`,
    body: walkedOut ? t`Your radio is off until you walk back in.` : t`Your radio is off.`,
  };
}
