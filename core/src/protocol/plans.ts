import * as z from 'zod';

import {id, latitude, longitude} from './fields';
import type {Route} from './route';

export const planPlacement = z.object({
  lat: latitude,
  lng: longitude,
  widthM: z.number(),
  bearing: z.number().describe('Degrees clockwise from north, about its centre'),
});

/** What a job's foremen have laid under the pins. */
export const siteLayout = z.object({
  plan: z
    .object({id, aspect: z.number().describe('Height over width'), placement: planPlacement})
    .nullable(),
  spots: z.array(z.object({id, name: z.string(), lat: latitude, lng: longitude})),
});
export type SiteLayout = z.infer<typeof siteLayout>;

export const EMPTY_LAYOUT: SiteLayout = {plan: null, spots: []};

export const planRoutes = {} as const satisfies Record<string, Route>;
