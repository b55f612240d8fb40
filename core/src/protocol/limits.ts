/** Every stated limit, shared by forms and the server. Each sits above real use. */
export const LIMITS = {
  contactLength: 254,
  displayNameLength: 40,
  tradeLength: 30,
  siteNameLength: 60,
  groupNameLength: 30,
  placeQueryLength: 4000,
  deviceTokenLength: 1024,
  receiptLength: 32_768,
  pingsPerBatch: 500,
  idsPerRequest: 10_000,
  tokensPerMove: 1_000_000,
  sitesPerUser: 500,
  groupsPerSite: 200,
  socketsPerUser: 10,
  devicesPerUser: 20,
  pageSize: 50,
  bodyBytes: 512 * 1024,
  photoBytes: 5 * 1024 * 1024,
  socketMessageBytes: 512 * 1024,
  /** The largest Opus frame (RFC 6716, 3.2.1), plus its table-of-contents byte. */
  opusPacketBytes: 1276,
  /** 60 s at 128 kbit/s; the apps send 16. */
  transmissionBytes: 960_000,
} as const;

export const RADIUS_RANGE_M = {
  main: {min: 50, max: 2000},
  off: {min: 10, max: 200},
} as const;

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const PACKET_MS = 20;
export const TRANSMISSION_CAP_MS = 60 * SECOND_MS;
/** The floor is freed after this long without audio. */
export const TRANSMISSION_IDLE_MS = 5 * SECOND_MS;
/** How long after its end a call can still be caught up on. */
export const CATCH_UP_MS = 15 * SECOND_MS;
/** How long after its end a missed call can be asked for. */
export const REPLAY_MS = 10 * MINUTE_MS;
/** Receipts that came all at once from thousands would hold up the answer, so they are spread. */
export const receiptSpreadMs = (recipientCount: number): number =>
  Math.min(Math.floor(recipientCount / 500) * 200, 4 * SECOND_MS);
/** An older fix greys its pin, and never admits or charges. */
export const FIX_FRESH_MS = 5 * MINUTE_MS;

export const TOKEN_PACKS = {
  tokens_10: 10,
  tokens_50: 50,
  tokens_250: 250,
  tokens_1000: 1000,
} as const;
export type PackId = keyof typeof TOKEN_PACKS;
