import * as z from 'zod';

import {id, latitude, line, longitude} from './fields';
import type {Route} from './route';

export const PLAN_LIMITS = {
  /** A scanned sheet or a phone's photo is under 15 MB, and a sheet from CAD under 5. */
  fileBytes: 25 * 1024 * 1024,
  /** A 36 × 48 inch sheet scanned at 300 dpi has 156 million. */
  pixels: 220_000_000,
  minWidthM: 5,
  maxWidthM: 10_000,
  spots: 100,
  spotNameLength: 30,
} as const;

export const planPlacement = z.object({
  lat: latitude,
  lng: longitude,
  widthM: z.number().min(PLAN_LIMITS.minWidthM).max(PLAN_LIMITS.maxWidthM),
  bearing: z.number().min(0).max(360).describe('Degrees clockwise from north, about its centre'),
});
export type PlanPlacement = z.infer<typeof planPlacement>;

export const sitePlan = z.object({
  id: id.describe('New with each picture, and the same wherever that is moved'),
  aspect: z.number().describe('Height over width'),
  bytes: z.int(),
  placement: planPlacement,
});
export type SitePlan = z.infer<typeof sitePlan>;

export const spot = z.object({
  id,
  name: line(PLAN_LIMITS.spotNameLength).min(1),
  lat: latitude,
  lng: longitude,
});
export type Spot = z.infer<typeof spot>;

/** What a job's foremen have laid under the pins. */
export const siteLayout = z.object({plan: sitePlan.nullable(), spots: z.array(spot)});
export type SiteLayout = z.infer<typeof siteLayout>;

export const EMPTY_LAYOUT: SiteLayout = {plan: null, spots: []};

const planFile = z.object({
  base64: z.string().describe('A PDF, PNG, JPEG or WebP file'),
  page: z.int().min(1).default(1).describe('Which page of a PDF'),
});

export const planPreview = z.object({
  base64: z.string().describe('A WebP picture'),
  aspect: sitePlan.shape.aspect,
  pageCount: z.int(),
});
export type PlanPreview = z.infer<typeof planPreview>;

/** Each takes any of a job's sites, and all but `getPlan` are for its foremen. */
export const planRoutes = {
  previewPlan: {
    call: 'POST /sites/:id/plan/preview',
    summary: 'Turn a file into the picture that a plan would be, and store nothing',
    body: planFile,
    uploadBytes: PLAN_LIMITS.fileBytes,
    reply: planPreview,
  },
  setPlan: {
    call: 'PUT /sites/:id/plan',
    summary: "Lay a plan on the job's map, in place of any other",
    body: planFile.extend({placement: planPlacement}),
    uploadBytes: PLAN_LIMITS.fileBytes,
    reply: siteLayout,
  },
  movePlan: {
    call: 'PATCH /sites/:id/plan',
    summary: 'Move, scale or turn the plan',
    body: z.object({planId: id, placement: planPlacement}),
    reply: siteLayout,
  },
  getPlan: {
    call: 'GET /sites/:id/plan',
    summary: "The plan's picture, whole or one `Range` of it, for the job's approved members",
    query: z.object({planId: id}),
    file: 'image/webp',
  },
  removePlan: {call: 'DELETE /sites/:id/plan', summary: 'Remove the plan', reply: siteLayout},
  setSpot: {
    call: 'PUT /sites/:id/spots',
    summary: 'Add a named spot, or rename or move the one with this id',
    body: spot,
    reply: siteLayout,
  },
  removeSpot: {
    call: 'DELETE /sites/:id/spots',
    summary: 'Remove a named spot',
    query: z.object({spotId: id}),
    reply: siteLayout,
  },
} as const satisfies Record<string, Route>;
