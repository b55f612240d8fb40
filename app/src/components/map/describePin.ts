import {i18n} from '@lingui/core';
import {plural, t} from '@lingui/core/macro';

import type {ClusterLook, EdgePin, Hindrance, PinLook} from '@jobsite/core/map';
import {tradeName} from 'src/constants';

type Crowd = Omit<ClusterLook, 'kind'>;

const list = (...parts: (string | false | null)[]): string => parts.filter(Boolean).join(', ');

export function describeHindrance(hindrance: Hindrance): string {
  return {
    pending: t`Waiting for approval`,
    muted: t`Muted`,
    off_channel: t`Not on the channel`,
    unreachable: t`Phone unreachable`,
  }[hindrance];
}

/** "Roofing", "Roofing +2" where it is half of them or more, and otherwise "5 trades". */
export function summariseTrades({trades, count}: Crowd): string | null {
  const named = trades.filter(({trade}) => trade);
  const [main] = named;
  if (!main) return null;
  const label = tradeName(main.trade!);
  if (trades.length === 1) return label;
  const tradeCount = named.length;
  return main.count * 2 >= count
    ? `${label} +${trades.length - 1}`
    : plural(tradeCount, {one: '# trade', other: '# trades'});
}

function describeCrowd(crowd: Crowd): string {
  const {count, targetedCount} = crowd;
  const {pending, muted, unreachable} = crowd.hindered;
  return list(
    count > 0 && plural(count, {one: '# person', other: '# people'}),
    summariseTrades(crowd),
    pending > 0 && plural(pending, {one: '# waiting', other: '# waiting'}),
    muted > 0 && plural(muted, {one: '# muted', other: '# muted'}),
    unreachable > 0 && plural(unreachable, {one: '# unreachable', other: '# unreachable'}),
    targetedCount > 0 && plural(targetedCount, {one: '# chosen', other: '# chosen'}),
  );
}

/** Everything that a pin shows, in words. */
export function describePin(look: PinLook): string {
  switch (look.kind) {
    case 'person':
      return list(
        look.displayName,
        look.trade && tradeName(look.trade),
        look.foreman && t`Foreman`,
        look.hindrance && describeHindrance(look.hindrance),
        look.stale && t`Old position`,
        look.talking && t`Talking`,
      );
    case 'cluster':
      return describeCrowd(look);
    case 'site': {
      const siteName = look.name;
      return list(t`Go to ${siteName}`, describeCrowd(look));
    }
    case 'fence':
    case 'spot':
      return look.name;
    case 'own':
      return t`You`;
    case 'dropped':
      return t`Dropped pin`;
  }
}

/** No finer than GPS knows it. */
export function describeDistance(distanceM: number): string {
  const metres = Math.max(10, Math.round(distanceM / 10) * 10);
  if (metres < 1000) return t`${metres} m`;
  const kilometres = i18n.number(metres / 1000, {maximumFractionDigits: metres < 10_000 ? 1 : 0});
  return t`${kilometres} km`;
}

export function describeEdgePin({look, bearing, distanceM}: EdgePin): string {
  const distance = describeDistance(distanceM);
  const ways = [
    t`${distance} north`,
    t`${distance} northeast`,
    t`${distance} east`,
    t`${distance} southeast`,
    t`${distance} south`,
    t`${distance} southwest`,
    t`${distance} west`,
    t`${distance} northwest`,
  ];
  return list(describePin(look), ways[Math.round(bearing / 45) % ways.length]!);
}
