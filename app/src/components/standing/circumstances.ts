import type {NearbySite} from '@jobsite/core/protocol';
import type {LinkState} from '@jobsite/core/radio';
import {BELIEVABLE_ACCURACY_M, distanceM, judgeFix, mapIdOf} from '@jobsite/core/rules';
import type {RootState} from 'src/redux';
import {selectHasLocation, selectOwnFix} from 'src/redux/locationSlice';
import {selectIsStalled, selectLink} from 'src/redux/radioSlice';
import {selectOwnSites, selectOwnsSite, selectSite, selectSiteLabel} from 'src/redux/sitesSlice';
import {selectActiveSite, selectStanding} from 'src/redux/standingSlice';

/** What this phone knows, beside the standing that the server gave. */
export interface Circumstances {
  link: LinkState;
  stalled: boolean;
  /** The shift was ended here, and the server has yet to hear of it. */
  endingShift: boolean;
  location: 'off' | 'awaited' | 'poor' | 'good';
  /** The site that the status speaks of, and its name as it is shown. */
  site: NearbySite | undefined;
  name: string;
  ownsSite: boolean;
  ownsAnySite: boolean;
  /** They have stepped out of its fence, and the server is about to take them off. */
  leaving: boolean;
  /** Its map is on screen, so the header has named it already. */
  isShown: boolean;
  /** A live site of their own whose map is on screen, while their radio is elsewhere. */
  ownSiteShownId: string | undefined;
}

function selectSubject(state: RootState): NearbySite | undefined {
  const {status, sites = []} = selectStanding(state) ?? {};
  if (status === 'paused') return sites.find(site => site.paused && site.state !== 'blocked');
  if (status === 'blocked' || status === 'rejected')
    return sites.find(site => site.state === status);
  if (status === 'outside') return sites.find(site => site.state === 'offered');
  return selectActiveSite(state) ?? sites[0];
}

function selectLocation(state: RootState): Circumstances['location'] {
  if (!selectHasLocation(state)) return 'off';
  const fix = selectOwnFix(state);
  if (!fix) return 'awaited';
  return fix.accuracyM > BELIEVABLE_ACCURACY_M ? 'poor' : 'good';
}

/** Walking from one of a job's fences into another is not leaving. */
function selectLeaving(state: RootState): boolean {
  const standing = selectStanding(state);
  const active = selectActiveSite(state);
  const fix = selectOwnFix(state);
  if (!standing?.exitPending || !active || !fix || selectOwnsSite(state, active.siteId))
    return false;
  const onJob = standing.sites.filter(site => site.mapId === active.mapId && !site.paused);
  return (
    distanceM(fix, active) > active.radiusM && onJob.every(site => judgeFix(fix, site) !== 'inside')
  );
}

export function selectCircumstances(state: RootState, shownSiteId?: string): Circumstances {
  const site = selectSubject(state);
  const shown = selectSite(state, shownSiteId);
  const canSwitchToShown =
    shown?.status === 'live' &&
    selectOwnsSite(state, shown.id) &&
    !(selectStanding(state)?.status === 'on_channel' && site?.mapId === mapIdOf(shown));
  return {
    link: selectLink(state),
    stalled: selectIsStalled(state),
    endingShift: state.phone.endingShift,
    location: selectLocation(state),
    site,
    name: site ? selectSiteLabel(state, {id: site.siteId, name: site.name}) : '',
    ownsSite: selectOwnsSite(state, site?.siteId),
    ownsAnySite: selectOwnSites(state).length > 0,
    leaving: selectLeaving(state),
    isShown: site !== undefined && site.siteId === shownSiteId,
    ownSiteShownId: canSwitchToShown ? shown.id : undefined,
  };
}
