import type {Api, BodyOf, ServerEventOf, Standing} from '../../protocol';
import {RadioClient} from '../radioClient';
import {FakeAudio, numberedPacket, numbers} from './fakeAudio';
import {ManualClock} from './manualClock';
import {ScriptedSockets} from './scriptedSocket';

export const idOf = (number: number) =>
  `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
export const ME = idOf(1001);
export const SITE = idOf(2001);

/** Call `number` uses stream `number`, and its packets are numbered from `number * 1000`. */
export function callScript(number: number) {
  const talker = {
    type: 'talker',
    siteId: SITE,
    speaker: {id: idOf(3000 + number), name: `Speaker ${number}`},
    transmissionId: idOf(number),
    targetKind: 'all',
    stream: number,
  } satisfies ServerEventOf<'talker'>;
  return {
    start: talker,
    missed: {...talker, missed: true as const},
    end: {...talker, speaker: null, endReason: 'released' as const},
    audio: (index: number, count = 1) => ({
      stream: number,
      index,
      packets: numbers(number * 1000 + index, count).map(numberedPacket),
    }),
  };
}

export function standingEvent(
  status: Standing['status'],
  activeSiteId: string | null = SITE,
  fields: Partial<Standing> = {},
) {
  const standing = {status, activeSiteId, onShift: true, shiftEndsAt: null, muted: false};
  return {
    type: 'standing' as const,
    standing: {...standing, exitPending: false, sites: [], ...fields},
  };
}

/** A client with every port faked. Pass the same `disk` to another rig to restart the app. */
export function createRig(disk = new Map<string, string>()) {
  const clock = new ManualClock();
  const serverStartedAt = clock.startedAt;
  const sockets = new ScriptedSockets(() => serverStartedAt + clock.elapsedMs);
  const audio = new FakeAudio({now: () => clock.elapsedMs});
  /** `status` is what HTTP answers, or null while it is unreachable. */
  const http = {
    status: null as number | null,
    batches: [] as BodyOf<'sendPings'>[],
    replies: {} as Record<string, unknown>,
  };
  const writes: string[] = [];

  const api = async (name: string, request: {body: BodyOf<'sendPings'>}) => {
    if (http.status !== 200) throw http.status;
    if (name === 'sendPings') http.batches.push(request.body);
    const reply = http.replies[name];
    return typeof reply === 'function' ? reply(request) : reply;
  };
  const radio = new RadioClient({
    server: {
      openSocket: sockets.openSocket,
      api: api as Api,
      statusOf: error => error as number | null,
    },
    clock,
    audio,
    random: () => 1,
    storage: {
      getItem: async key => disk.get(key) ?? null,
      async setItem(key, value) {
        writes.push(value);
        disk.set(key, value);
      },
      removeItem: async key => void disk.delete(key),
    },
  });

  return {
    radio,
    clock,
    sockets,
    audio,
    http,
    disk,
    writes,
    start: (userId = ME) => radio.start({token: `token of ${userId}`, userId}),
    /** Waits out the backoff, and accepts the new socket. */
    async reconnect(heard?: string) {
      while (sockets.latest.closed) await clock.advance(50);
      sockets.latest.greet(ME, heard);
    },
  };
}

export function onlineRig(disk?: Map<string, string>) {
  const rig = createRig(disk);
  rig.start();
  rig.sockets.latest.greet(ME);
  return rig;
}
