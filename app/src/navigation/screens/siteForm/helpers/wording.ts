import {i18n} from '@lingui/core';
import {plural, t} from '@lingui/core/macro';

import type {Site} from '@jobsite/core/protocol';

const NAMES_SHOWN = 12;

export function listNames(all: string[]): string {
  // A name may have a comma of its own.
  const names = all.slice(0, NAMES_SHOWN).join(' · ');
  const more = all.length - NAMES_SHOWN;
  return more > 0
    ? plural(more, {one: `${names} and # other`, other: `${names} and # others`})
    : names;
}

export const siteNames = (sites: Site[]): string => listNames(sites.map(site => site.name));

export const formatDistance = (metres: number): string =>
  metres < 3000
    ? `${i18n.number(Math.round(metres))} m`
    : `${i18n.number(metres / 1000, {maximumFractionDigits: 1})} km`;

interface Question {
  title: string;
  message: string;
  confirmTitle: string;
}

const paragraphs = (...texts: (string | false)[]): string => texts.filter(Boolean).join('\n\n');

export function pauseQuestion({name}: Site, offSites: Site[]): Question {
  const live = offSites.filter(site => site.status === 'live');
  const count = live.length;
  const names = siteNames(live);
  return {
    title: t`Pause ${name}?`,
    message: paragraphs(
      t`Everyone here comes off the channel, and nobody joins or is charged here until you resume it.`,
      count > 0 &&
        plural(count, {
          one: `Its Off Site stays live, and still uses tokens: ${names}.`,
          other: `Its # Off Sites stay live, and still use tokens: ${names}.`,
        }),
    ),
    confirmTitle: t`Pause`,
  };
}

export function archiveQuestion(site: Site, offSites: Site[]): Question {
  const {name} = site;
  const count = offSites.length;
  const names = siteNames(offSites);
  const refund = [site, ...offSites].reduce((sum, {tokenBalance}) => sum + tokenBalance, 0);
  return {
    title: t`Archive ${name}?`,
    message: paragraphs(
      t`Everyone here comes off the channel.`,
      count > 0 &&
        plural(count, {
          one: `Its Off Site is archived with it: ${names}.`,
          other: `Its # Off Sites are archived with it: ${names}.`,
        }),
      plural(refund, {one: 'Your pool gets back # token.', other: 'Your pool gets back # tokens.'}),
    ),
    confirmTitle: t`Archive`,
  };
}
