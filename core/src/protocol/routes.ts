import * as z from 'zod';

import {callRoutes} from './calls';
import {id, listOf} from './fields';
import * as input from './inputs';
import {LIMITS} from './limits';
import {planRoutes} from './plans';
import * as record from './records';
import type {Route} from './route';

const decision = {body: input.userIdsInput, reply: input.userIdsInput};

/** The HTTP contract. The server, the clients, the OpenAPI file and the access test all read it. */
export const routes = {
  health: {call: 'GET /health', summary: 'The process is up', open: true, reply: record.serverInfo},
  ready: {call: 'GET /ready', summary: 'The database and broker answer', open: true},

  requestCode: {
    call: 'POST /auth/code',
    summary: 'Send a one-time code',
    open: true,
    body: input.contactInput,
  },
  verifyCode: {
    call: 'POST /auth/verify',
    summary: 'Trade a code for a session token',
    open: true,
    body: input.verifyInput,
    reply: z.object({token: z.string(), user: record.user}),
  },
  signOut: {call: 'POST /auth/sign-out', summary: 'Revoke this token and close its sockets'},

  getMe: {call: 'GET /me', summary: 'Read the profile', reply: record.user},
  updateMe: {
    call: 'PATCH /me',
    summary: 'Change the profile',
    body: input.profileInput.partial(),
    reply: record.user,
  },
  deleteMe: {call: 'DELETE /me', summary: 'Delete the account'},
  setPhoto: {
    call: 'PUT /me/photo',
    summary: 'Set the profile photo',
    body: z.object({base64: z.string().describe('A JPEG, PNG or WebP file')}),
    uploadBytes: LIMITS.photoBytes,
    reply: record.user,
  },
  removePhoto: {call: 'DELETE /me/photo', summary: 'Remove the profile photo', reply: record.user},
  getPhoto: {
    call: 'GET /photos/:id',
    summary: 'A JPEG, by its unguessable id',
    open: true,
    file: 'image/jpeg',
  },
  registerDevice: {
    call: 'PUT /devices/me',
    summary: "Store this device's push tokens",
    body: input.deviceInput,
    reply: record.device,
  },

  getStanding: {call: 'GET /me/standing', summary: 'Where I stand', reply: record.standing},
  setShift: {
    call: 'PUT /me/shift',
    summary: 'Start or end the shift, and pick the active site',
    body: input.shiftInput,
    reply: record.standing,
  },
  sendPings: {call: 'POST /pings', summary: 'Report location fixes', body: input.pingsInput},
  getWakeRings: {
    call: 'POST /wake-rings',
    summary: 'The nearest circles for the OS to watch, without names or owners',
    body: input.wakeRingsInput,
    reply: z.object({
      rings: z.array(record.circle),
      refreshRadiusM: z.number().describe('Ask again after moving this far'),
    }),
  },
  listBlocks: {
    call: 'GET /me/blocks',
    summary: 'The sites that I have blocked',
    reply: listOf(z.object({siteId: id, name: z.string()})),
  },
  blockSite: {call: 'PUT /sites/:id/block', summary: 'Leave a site and never join it again'},
  unblockSite: {call: 'DELETE /sites/:id/block', summary: 'Let a blocked site be joined again'},

  createSite: {
    call: 'POST /sites',
    summary: 'Create a site',
    body: input.newSiteInput,
    reply: record.site,
  },
  listSites: {call: 'GET /sites', summary: 'My sites', reply: listOf(record.site)},
  getSite: {call: 'GET /sites/:id', summary: 'Read a site', reply: record.site},
  updateSite: {
    call: 'PATCH /sites/:id',
    summary: 'Edit, pause or archive a site',
    body: input.sitePatch,
    reply: record.site,
  },
  getMap: {
    call: 'GET /sites/:id/map',
    summary: "Everything on this site's map",
    reply: record.siteMap,
  },
  listMembers: {
    call: 'GET /sites/:id/members',
    summary: "One site's members; the foreman's list has every state",
    reply: listOf(record.member),
  },
  approveMembers: {call: 'POST /sites/:id/members/approve', summary: 'Approve', ...decision},
  rejectMembers: {call: 'POST /sites/:id/members/reject', summary: 'Reject for today', ...decision},
  muteMembers: {call: 'POST /sites/:id/members/mute', summary: 'Mute', ...decision},
  unmuteMembers: {call: 'POST /sites/:id/members/unmute', summary: 'Unmute', ...decision},
  promoteMembers: {call: 'POST /sites/:id/members/promote', summary: 'Make foreman', ...decision},
  demoteMembers: {call: 'POST /sites/:id/members/demote', summary: 'Make worker', ...decision},

  listGroups: {
    call: 'GET /sites/:id/groups',
    summary: "The groups on this site's map; a worker gets their own",
    reply: listOf(record.group),
  },
  createGroup: {
    call: 'POST /sites/:id/groups',
    summary: 'Create a group',
    body: input.newGroupInput,
    reply: record.group,
  },
  updateGroup: {
    call: 'PUT /groups/:id',
    summary: 'Replace a group',
    body: input.groupInput,
    reply: record.group,
  },
  patchGroup: {
    call: 'PATCH /groups/:id',
    summary: 'Change part of a group',
    body: input.groupPatch,
    reply: record.group,
  },
  copyGroups: {
    call: 'POST /sites/:id/groups/copy',
    summary: 'Copy my groups from another job, but for those whose names I have here',
    body: z.object({fromSiteId: id}),
    reply: listOf(record.group),
  },
  deleteGroup: {call: 'DELETE /groups/:id', summary: 'Delete a group'},

  ...callRoutes,
  ...planRoutes,

  getWallet: {call: 'GET /tokens', summary: 'Pool and site balances', reply: record.wallet},
  listLedger: {
    call: 'GET /tokens/ledger',
    summary: 'The ledger, newest first',
    query: input.ledgerQuery,
    reply: listOf(record.ledgerRow),
  },
  listHistory: {
    call: 'GET /tokens/history',
    summary: "The ledger with each move, and each day's passes, as one line",
    query: input.historyQuery,
    reply: listOf(record.historyEntry),
  },
  verifyReceipt: {
    call: 'POST /tokens/verify',
    summary: 'Credit a store purchase, once',
    body: input.receiptInput,
    reply: record.wallet,
  },
  moveTokens: {
    call: 'POST /tokens/move',
    summary: 'Move tokens between the pool and a site, once per id',
    body: input.moveInput,
    reply: record.wallet,
  },
  appStoreNotification: {
    call: 'POST /tokens/app-store-notifications',
    summary: 'App Store Server Notifications, version 2',
    open: true,
    body: z.object({signedPayload: z.string()}),
  },

  searchPlaces: {
    call: 'GET /places',
    summary: 'Search towns, postcodes and imported addresses',
    query: input.placesQuery,
    reply: listOf(record.place),
  },
} as const satisfies Record<string, Route>;

export type Routes = typeof routes;
export type RouteName = keyof Routes;

type Part<Name extends RouteName, Key extends string> =
  Routes[Name] extends Record<Key, infer Schema> ? Schema : z.ZodVoid;

export type ReplyOf<Name extends RouteName> = z.output<Part<Name, 'reply'>>;
export type BodyOf<Name extends RouteName> = z.output<Part<Name, 'body'>>;
export type QueryOf<Name extends RouteName> = z.output<Part<Name, 'query'>>;

/** What a client passes to make a call: the path's `id`, the `query` and the `body`, as needed. */
export type RequestOf<Name extends RouteName> =
  (Routes[Name]['call'] extends `${string}:id${string}` ? {id: string} : {id?: never}) &
    (Routes[Name] extends {query: infer Query} ? {query?: z.input<Query>} : {query?: never}) &
    (Routes[Name] extends {body: infer Body} ? {body: z.input<Body>} : {body?: never});

/** A typed HTTP client. The request may be left out where the route needs nothing. */
export type Api = <Name extends RouteName>(
  name: Name,
  ...request: object extends RequestOf<Name> ? [RequestOf<Name>?] : [RequestOf<Name>]
) => Promise<ReplyOf<Name>>;

export function addressOf(name: RouteName, pathId = ':id'): {method: string; path: string} {
  const [method, path] = routes[name].call.split(' ') as [string, string];
  return {method, path: path.replace(':id', () => pathId)};
}
