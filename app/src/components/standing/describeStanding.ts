import type {Standing} from '@jobsite/core/protocol';

export interface StandingSummary {
  tone: 'good' | 'waiting' | 'stopped' | 'idle';
  /** Where the user stands. */
  state: string;
  /** What to do about it. */
  next: string;
  /** The button that does it. With a `siteId` it also makes that site the active one. */
  start?: {title: string; siteId?: string};
}

export interface Circumstances {
  /** The link is down, so the standing is only the last one known. */
  reconnecting?: boolean;
  /** The latest fix is too blurry to place anyone in a fence. */
  poorLocation: boolean;
  runsSites: boolean;
  /** The site whose map is on screen, which the header has named already. */
  shownSiteId?: string;
  /** A live site of the user's own whose map is on screen, while their radio is elsewhere. */
  ownSiteShown?: {id: string; name: string};
}

const RECONNECTING = {
  tone: 'waiting',
  state: 'Reconnecting',
  next: 'No radio for now. This may be out of date.',
} as const;

const POOR_LOCATION = {
  tone: 'waiting',
  state: 'Location too poor to join',
  next: 'Step into the open, and check that precise location is on.',
} as const;

export function describeStanding(
  {status, onShift, muted, sites, activeSiteId}: Standing,
  {reconnecting, poorLocation, runsSites, shownSiteId, ownSiteShown}: Circumstances,
): StandingSummary {
  if (reconnecting) return RECONNECTING;
  const site = sites.find(({siteId}) => siteId === activeSiteId) ?? sites[0];

  if (ownSiteShown) {
    const elsewhere = status === 'on_channel' && site;
    return {
      tone: 'idle',
      state: elsewhere ? `Your radio is on ${site.name}` : 'You are off the channel',
      next: elsewhere ? 'Switch to talk here.' : 'Start your shift to talk.',
      start: {title: elsewhere ? 'Switch here' : 'Start shift', siteId: ownSiteShown.id},
    };
  }

  if (status === 'outside' || !site) {
    if (runsSites)
      return {
        tone: 'idle',
        state: 'You are off the channel',
        next: 'Open a site to start talking.',
      };
    if (poorLocation) return POOR_LOCATION;
    const state = onShift ? 'On shift, outside every site' : 'Outside every site';
    return {tone: 'idle', state, next: 'Walk into one and you join it.'};
  }

  const {name, foremanName} = site;
  const [at, subject] = site.siteId === shownSiteId ? ['', 'This site'] : [` at ${name}`, name];
  const own = site.role === 'foreman';
  const start = onShift ? undefined : {title: 'Start shift'};
  switch (status) {
    case 'pending':
      return {
        tone: 'waiting',
        state: `Waiting for approval${at}`,
        next: `${foremanName} has been asked to let you in.`,
        start,
      };
    case 'rejected':
      return {
        tone: 'stopped',
        state: `Not approved${at}`,
        next: `Talk to ${foremanName}, or come back tomorrow.`,
      };
    case 'paused':
      return {
        tone: 'waiting',
        state: `${subject} is paused`,
        next: own
          ? 'Edit the site to resume it.'
          : `The radio is off until ${foremanName} resumes it.`,
      };
    case 'off_shift':
      return {
        tone: 'idle',
        state: `Off shift${at}`,
        next: own ? 'Start your shift to talk.' : `Start your shift to hear ${foremanName}’s crew.`,
        start,
      };
    case 'needs_fix':
      return poorLocation
        ? POOR_LOCATION
        : {
            tone: 'waiting',
            state: `Finding you${at}`,
            next: 'Keep the app open inside the fence.',
          };
    case 'out_of_tokens':
      return {
        tone: 'stopped',
        state: `${subject} is out of tokens`,
        next: `You are off the channel until ${foremanName} tops up.`,
      };
    case 'on_channel': {
      if (muted) {
        return {
          tone: 'waiting',
          state: `Muted${at}`,
          next: `You can talk, but hear nothing until ${foremanName} unmutes you.`,
        };
      }
      const hadChoice = !own && sites.some(other => other !== site && other.state !== 'rejected');
      const foreman = own ? 'You are the foreman.' : `Foreman: ${foremanName}.`;
      return {
        tone: 'good',
        state: `On the channel${at}`,
        next: hadChoice ? `${foreman} You are inside another site too: tap to switch.` : foreman,
      };
    }
  }
}
