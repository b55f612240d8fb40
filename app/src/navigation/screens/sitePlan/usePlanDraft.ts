import {useEffect, useRef, useState} from 'react';

import {placementOver} from '@jobsite/core/map';
import {MINUTE_MS, type PlanPlacement, type PlanPreview} from '@jobsite/core/protocol';
import {api, apiWith} from 'src/apis';
import type {PlanOverlay} from 'src/components/map';
import {whenLinkIsSpare} from 'src/socket/spareLink';

import type {Scene} from '../siteMap/types';
import {type PlanSource, pickPlanFile} from './helpers/pickPlanFile';

/** The ground has to show through, to line the plan up with it. */
const OPACITY = 0.7;
const UPLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

interface Upload {
  file: string;
  page: number;
  preview: PlanPreview;
}

/** A plan that is being placed, which the crew does not see until it is saved. */
export type PlanDraft = PlanOverlay & ({upload: Upload} | {planId: string; upload?: never});

export interface PlanDrafting {
  draft: PlanDraft | null;
  /** How much of a file has been sent, from 0 to 1, while one is being sent. */
  progress: number | null;
  pick(source: PlanSource): Promise<void>;
  turnToPage(page: number): Promise<void>;
  adjust(planId: string, plan: PlanOverlay): void;
  place(placement: PlanPlacement): void;
  save(): Promise<void>;
  discard(): void;
}

export function usePlanDraft({site, map}: Scene): PlanDrafting {
  const [draft, setDraft] = useState<PlanDraft | null>(null);
  const [progress, setProgress] = useState<number | null>(null);
  const sending = useRef<AbortController>(null);
  useEffect(() => () => sending.current?.abort(), []);

  async function send(route: 'previewPlan' | 'setPlan', body: object): Promise<unknown> {
    const {signal} = (sending.current = new AbortController());
    setProgress(0);
    await whenLinkIsSpare();
    return apiWith(
      route,
      {id: site.id, body},
      {
        signal,
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: sent => setProgress(sent.progress ?? 0),
      },
    ).finally(() => setProgress(null));
  }

  async function open(file: string, page: number): Promise<void> {
    const preview = (await send('previewPlan', {base64: file, page})) as PlanPreview;
    const {aspect} = preview;
    // A sheet of the same shape is most likely a new revision of the same drawing.
    const last = draft ?? map.layout.plan;
    const placement =
      last && Math.abs(last.aspect - aspect) < 0.01 ? last.placement : placementOver(site, aspect);
    const uri = `data:image/webp;base64,${preview.base64}`;
    setDraft({uri, aspect, placement, opacity: OPACITY, upload: {file, page, preview}});
  }

  return {
    draft,
    progress,
    async pick(source) {
      const file = await pickPlanFile(source);
      if (file !== null) await open(file, 1);
    },
    turnToPage: page => open(draft!.upload!.file, page),
    adjust: (planId, plan) => setDraft({...plan, planId, opacity: OPACITY}),
    place: placement => setDraft(last => last && {...last, placement}),
    async save() {
      if (!draft) return;
      const {placement} = draft;
      if (draft.upload) await send('setPlan', {base64: draft.upload.preview.base64, placement});
      else await api('movePlan', {id: site.id, body: {planId: draft.planId, placement}});
      setDraft(null);
    },
    discard() {
      sending.current?.abort();
      setDraft(null);
    },
  };
}
