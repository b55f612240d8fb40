import {useEffect, useMemo, useState} from 'react';

import type {SiteMap} from '@jobsite/core/protocol';
import type {PlanOverlay} from 'src/components/map';
import {warn} from 'src/helpers/warn';
import {follow} from 'src/redux/follow';

import {downloadPlan} from './downloadPlan';
import {deleteCopiesBut, findCopy, saveCopy} from './planCopies';

/** A hint of the ground shows through, and the pins stand out. */
const OPACITY = 0.9;

/** The phone keeps the plan of the map that it keeps, so leaving the job or signing out deletes it. */
export function startPlanCleanup(): void {
  follow(
    ({map}) => (map.current ?? map.lastKnown)?.layout.plan?.id,
    planId => void deleteCopiesBut(planId).catch(warn),
  );
}

/** The job's plan, once there is a copy on this device. */
export function usePlanOverlay({mapId, layout: {plan}}: SiteMap): PlanOverlay | null {
  const [copy, setCopy] = useState<{id: string; uri: string | null}>();
  const {id, bytes} = plan ?? {};
  useEffect(() => {
    if (!id || !bytes) return;
    const stop = new AbortController();
    const load = async (): Promise<void> => {
      if (!(await findCopy(id)))
        await saveCopy(id, await downloadPlan(mapId, {id, bytes}, stop.signal));
      const uri = await findCopy(id);
      if (!stop.signal.aborted) setCopy({id, uri});
    };
    load().catch((error: unknown) => stop.signal.aborted || warn(error));
    return () => stop.abort();
  }, [mapId, id, bytes]);

  return useMemo(
    () =>
      plan && copy?.id === plan.id && copy.uri ? {...plan, uri: copy.uri, opacity: OPACITY} : null,
    [plan, copy],
  );
}
