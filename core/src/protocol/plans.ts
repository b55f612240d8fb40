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

export const planRoutes = {} as const satisfies Record<string, Route>;
