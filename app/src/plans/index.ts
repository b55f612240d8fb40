import {useEffect, useMemo, useState} from 'react';

import type {SiteMap, SitePlan} from '@jobsite/core/protocol';
import type {PlanOverlay} from 'src/components/map';
import {warn} from 'src/helpers/warn';
import {follow} from 'src/redux/follow';

import {downloadPlan} from './downloadPlan';
import {deleteCopiesBut, findCopy, saveCopy} from './planCopies';

/** A hint of the ground shows through, and the pins stand out. */
const OPACITY = 0.9;

type Picture = Pick<SitePlan, 'id' | 'bytes'>;

/** By plan id. Screens share a download, and it goes on while the user looks at another. */
const underWay = new Map<string, {uri: Promise<string | null>; stop: AbortController}>();

async function findOrFetch(
  mapId: string,
  plan: Picture,
  signal: AbortSignal,
): Promise<string | null> {
  try {
    if (!(await findCopy(plan.id)))
      await saveCopy(plan.id, await downloadPlan(mapId, plan, signal));
    return await findCopy(plan.id);
  } catch (error) {
    if (!signal.aborted) warn(error);
    return null;
  } finally {
    if (!signal.aborted) underWay.delete(plan.id);
  }
}

function obtain(mapId: string, plan: Picture): Promise<string | null> {
  if (!underWay.has(plan.id)) {
    const stop = new AbortController();
    underWay.set(plan.id, {stop, uri: findOrFetch(mapId, plan, stop.signal)});
  }
  return underWay.get(plan.id)!.uri;
}

/** The phone keeps the plan of the map that it keeps, so leaving the job or signing out deletes it. */
export function startPlanCleanup(): void {
  follow(
    ({map}) => (map.current ?? map.lastKnown)?.layout.plan?.id,
    planId => {
      for (const [id, {stop}] of underWay) {
        if (id === planId) continue;
        stop.abort();
        underWay.delete(id);
      }
      deleteCopiesBut(planId).catch(warn);
    },
  );
}

/** The job's plan, once there is a copy on this device. */
export function usePlanOverlay({mapId, layout: {plan}}: SiteMap): PlanOverlay | null {
  const [copy, setCopy] = useState<{id: string; uri: string | null}>();
  const {id, bytes} = plan ?? {};
  useEffect(() => {
    if (!id || !bytes) return;
    let isWanted = true;
    void obtain(mapId, {id, bytes}).then(uri => isWanted && setCopy({id, uri}));
    return () => {
      isWanted = false;
    };
  }, [mapId, id, bytes]);

  return useMemo(
    () =>
      plan && copy?.id === plan.id && copy.uri ? {...plan, uri: copy.uri, opacity: OPACITY} : null,
    [plan, copy],
  );
}
