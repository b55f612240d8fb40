import {t} from '@lingui/core/macro';

import type {NearbySite, Standing} from '@jobsite/core/protocol';

import type {Circumstances} from './circumstances';

export interface StandingSummary {
  tone: 'good' | 'waiting' | 'stopped' | 'idle';
  /** Where the user stands. */
  state: string;
  /** What to do about it. */
  next: string;
  /** The button that does it: it starts a shift, on `siteId` if given, or lists the sites here. */
  button?: {title: string; does: 'start' | 'list'; siteId?: string};
}

export const canPick = ({state, paused}: NearbySite): boolean =>
  !paused && state !== 'rejected' && state !== 'blocked';

export function describeStanding(standing: Standing, known: Circumstances): StandingSummary {
  const {link, site, name, ownSiteShownId: siteId} = known;
  if (known.endingShift) {
    return {
      tone: 'idle',
      state: t`Ending your shift`,
      next:
        link === 'online'
          ? t`Location sharing has stopped.`
          : t`Location sharing has stopped. The site is told when the signal is back.`,
    };
  }
  if (link === 'reconnecting') {
    return {
      tone: 'waiting',
      state: t`Reconnecting`,
      next: standing.activeSiteId
        ? t`No radio for now. This may be out of date.`
        : t`No signal. You can join a site once it is back.`,
    };
  }
  if (link !== 'online') return {tone: 'waiting', state: t`Connecting`, next: t`No radio yet.`};

  if (siteId) {
    return standing.status === 'on_channel'
      ? {
          tone: 'idle',
          state: t`Your radio is on ${name}`,
          next: t`Switch to talk here.`,
          button: {title: t`Switch here`, does: 'start', siteId},
        }
      : {
          tone: 'idle',
          state: t`You are off the channel`,
          next: t`Start your shift to talk.`,
          button: {title: t`Start shift`, does: 'start', siteId},
        };
  }
  return site ? describeAt(site, standing, known) : describeNowhere(standing, known);
}

function describeNowhere({onShift}: Standing, known: Circumstances): StandingSummary {
  if (known.ownsAnySite) {
    return {
      tone: 'idle',
      state: t`You are off the channel`,
      next: t`Open a site to start talking.`,
    };
  }
  return (
    describeLocationFault(known) ??
    (known.location === 'awaited'
      ? {
          tone: 'idle',
          state: t`Finding your location`,
          next: t`You join a site once it is found inside one.`,
        }
      : {
          tone: 'idle',
          state: onShift ? t`On shift, outside every site` : t`Outside every site`,
          next: t`Walk into one and you join it.`,
        })
  );
}

function describeLocationFault({location}: Circumstances): StandingSummary | null {
  if (location === 'off') {
    return {
      tone: 'waiting',
      state: t`Your location is not known`,
      next: t`Allow location to join a site.`,
    };
  }
  if (location !== 'poor') return null;
  return {
    tone: 'waiting',
    state: t`Location too poor to join`,
    next: t`Step into the open, and check that precise location is on.`,
  };
}

function describeAt(site: NearbySite, standing: Standing, known: Circumstances): StandingSummary {
  const {foremanName} = site;
  const {name, isShown, ownsSite} = known;
  const start = standing.onShift ? undefined : ({title: t`Start shift`, does: 'start'} as const);
  switch (standing.status) {
    case 'outside':
      return {
        tone: 'idle',
        state: t`Outside your site`,
        next: t`You are in ${name}. It cannot see you unless you choose it.`,
      };
    case 'must_pick':
      return {
        tone: 'waiting',
        state: t`Which site are you working at?`,
        next: t`You are inside more than one. There is no radio until you choose.`,
        button: {title: t`Choose site`, does: 'list'},
      };
    case 'blocked':
      return {
        tone: 'stopped',
        state: t`You blocked ${name}`,
        next: t`It cannot see or call you until you unblock it.`,
      };
    case 'pending':
      return {
        tone: 'waiting',
        state: isShown ? t`Waiting for approval` : t`Waiting for approval at ${name}`,
        next: t`${foremanName} has been asked to let you in.`,
        button: start,
      };
    case 'rejected':
      return {
        tone: 'stopped',
        state: isShown ? t`Not approved` : t`Not approved at ${name}`,
        next: t`Talk to ${foremanName}, or come back tomorrow.`,
      };
    case 'paused':
      return {
        tone: 'waiting',
        state: isShown ? t`This site is paused` : t`${name} is paused`,
        next: ownsSite
          ? t`Edit the site to resume it.`
          : t`The radio is off until ${foremanName} resumes it.`,
      };
    case 'off_shift':
      return {
        tone: 'idle',
        state: isShown ? t`Off shift` : t`Off shift at ${name}`,
        next: ownsSite
          ? t`Start your shift to talk.`
          : t`Start your shift to hear ${foremanName}’s crew.`,
        button: start,
      };
    case 'needs_fix':
      return (
        describeLocationFault(known) ?? {
          tone: 'waiting',
          state: isShown ? t`Finding you` : t`Finding you at ${name}`,
          next: t`Keep the app open inside the fence.`,
        }
      );
    case 'out_of_tokens':
      return {
        tone: 'stopped',
        state: isShown ? t`This site is out of tokens` : t`${name} is out of tokens`,
        next: t`You are off the channel until ${foremanName} tops up.`,
      };
    case 'on_channel':
      return describeChannel(site, standing, known);
  }
}

function describeChannel(
  {siteId, foremanName, role}: NearbySite,
  {muted, sites}: Standing,
  {name, isShown, ownsSite, leaving, stalled}: Circumstances,
): StandingSummary {
  if (stalled) return {tone: 'waiting', state: t`No signal`, next: t`Nothing is getting through.`};
  if (leaving) {
    return {
      tone: 'waiting',
      state: t`You are leaving ${name}`,
      next: t`Step back inside the fence to keep the radio.`,
    };
  }
  if (muted) {
    return {
      tone: 'waiting',
      state: isShown ? t`Muted` : t`Muted at ${name}`,
      next: t`You can talk, but hear nothing until a foreman unmutes you.`,
    };
  }
  const state = isShown ? t`On the channel` : t`On the channel at ${name}`;
  if (ownsSite) return {tone: 'good', state, next: t`You are the foreman.`};
  if (role === 'foreman')
    return {tone: 'good', state, next: t`You are a foreman for ${foremanName}.`};
  return {
    tone: 'good',
    state,
    next: sites.some(other => other.siteId !== siteId && canPick(other))
      ? t`Foreman: ${foremanName}. You are inside another site too: tap to switch.`
      : t`Foreman: ${foremanName}.`,
  };
}
