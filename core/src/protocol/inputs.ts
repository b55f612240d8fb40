import * as z from 'zod';

import {colour, id, ids, latitude, line, longitude} from './fields';
import {LIMITS, RADIUS_RANGE_M} from './limits';
import {fix, offTargets, platform, siteStatus, siteType, store} from './records';

export const contactInput = z.object({
  contact: z.string().trim().min(1, 'Enter a phone number or e-mail').max(LIMITS.contactLength),
});

export const verifyInput = contactInput.extend({code: z.string().max(32)});

export const profileInput = z.object({
  displayName: line(LIMITS.displayNameLength).min(1, 'Enter your name'),
  trade: line(LIMITS.tradeLength).nullable(),
});
export type ProfileInput = z.infer<typeof profileInput>;

export const shiftInput = z.object({onShift: z.boolean(), siteId: id.nullish()});

/** Both stores' tokens are ASCII, and PostgreSQL cannot index 1,024 wider characters. */
const deviceToken = line(LIMITS.deviceTokenLength)
  .regex(/^[ -~]*$/, 'Use ASCII')
  .nullish();
export const deviceInput = z.object({id, platform, pttToken: deviceToken, pushToken: deviceToken});

export const ping = fix.extend({
  offShift: z.boolean().optional().describe('Taken off shift, so never stored or shown'),
});
export type Ping = z.infer<typeof ping>;

export const pingsInput = z.object({
  pings: z.array(ping).max(LIMITS.pingsPerBatch),
  background: z.boolean().optional(),
});

const siteFields = z.object({
  type: siteType,
  name: line(LIMITS.siteNameLength).min(1, 'Name the site'),
  lat: latitude,
  lng: longitude,
  radiusM: z.int(),
  approvalRequired: z.boolean(),
  rememberApprovals: z.boolean(),
  parentSiteId: id.nullish(),
  offTargets: offTargets.nullish(),
});

export const siteInput = siteFields
  .extend({
    approvalRequired: z.boolean().default(true),
    rememberApprovals: z.boolean().optional(),
  })
  .superRefine(({type, radiusM, parentSiteId}, context) => {
    const refuse = (field: string, message: string): void =>
      context.addIssue({code: 'custom', path: [field], message});
    const {min, max} = RADIUS_RANGE_M[type];
    if (radiusM < min || radiusM > max) {
      refuse('radiusM', `${type === 'main' ? 'A Main' : 'An Off'} Site allows ${min} to ${max} m`);
    }
    if (type === 'off' && !parentSiteId) refuse('parentSiteId', 'Choose its Main Site');
    if (type === 'main' && parentSiteId) refuse('parentSiteId', 'A Main Site has no parent');
  });
export type SiteInput = z.infer<typeof siteInput>;

/** A site's type and parent are fixed: they may be sent again, but not changed. */
export const sitePatch = siteFields
  .extend({
    status: siteStatus,
    withOffSites: z.boolean().describe("Moves a Main Site's Off Sites as far as it moves"),
  })
  .partial();
export type SitePatch = z.infer<typeof sitePatch>;

const creation = {
  newId: id
    .optional()
    .describe('The id to give it, so that repeating the call makes no second one'),
};
export const newSiteInput = siteInput.safeExtend(creation);

export const userIdsInput = z.object({userIds: ids});

export const groupInput = z.object({
  name: line(LIMITS.groupNameLength).min(1, 'Name the group'),
  colour,
  memberIds: ids,
  trade: line(LIMITS.tradeLength).nullish(),
  excludedIds: ids.optional(),
});
export type GroupInput = z.infer<typeof groupInput>;

export const newGroupInput = groupInput.extend(creation);

/** Only what changed, so that edits from two devices both stand. */
export const groupPatch = groupInput
  .pick({name: true, colour: true, trade: true})
  .extend({addedIds: ids, removedIds: ids.describe('Their trade no longer takes them in either')})
  .partial();
export type GroupPatch = z.infer<typeof groupPatch>;

export const receiptInput = z.object({store, receipt: z.string().min(1).max(LIMITS.receiptLength)});
export type ReceiptInput = z.infer<typeof receiptInput>;

export const moveInput = z.object({
  id,
  siteId: id,
  amount: z.int('Enter a whole number').min(1, 'Move 1 token or more').max(LIMITS.tokensPerMove),
  to: z.enum(['site', 'pool']),
});
export type MoveInput = z.infer<typeof moveInput>;

export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, 'Not a cursor from this list')
    .optional(),
});

export const historyQuery = pageQuery.extend({siteId: id.optional()});

export const ledgerQuery = historyQuery.extend({
  day: z.iso.date().optional().describe('Only the day passes of this day'),
});

export const placesQuery = z.object({
  q: z.string().max(LIMITS.placeQueryLength),
  lat: z.coerce.number<number>().pipe(latitude).optional(),
  lng: z.coerce.number<number>().pipe(longitude).optional(),
});

export const wakeRingsInput = z.object({lat: latitude, lng: longitude});
