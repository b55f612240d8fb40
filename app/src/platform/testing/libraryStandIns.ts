import type {LocationObject, LocationRegion} from 'expo-location';

import type {Point} from '@jobsite/core/rules';

export function audioApiStandIn() {
  const device = {
    permission: 'Granted',
    managesSession: true,
    running: false,
    recording: false,
    /** The level of each 20 ms of speech that reached the speaker. */
    speech: [] as number[],
    tones: 0,
    hear(level: number, length = 960) {
      const samples = new Float32Array(length).fill((level + 0.5) / 128);
      if (device.recording) onAudio?.({buffer: {getChannelData: () => samples}});
    },
  };
  let onAudio: ((event: object) => void) | undefined;
  const nothing = () => {};

  class AudioContext {
    currentTime = 0;
    resume = async () => void (device.running = true);
    suspend = async () => void (device.running = false);
    createBuffer = () => ({
      duration: 0,
      samples: new Float32Array(),
      copyToChannel(samples: Float32Array<ArrayBuffer>) {
        this.samples = samples;
      },
    });
    createBufferQueueSource = () => ({
      ...{
        connect: nothing,
        disconnect: nothing,
        start: nothing,
        stop: nothing,
        clearBuffers: nothing,
      },
      enqueueBuffer({samples}: {samples: Float32Array}) {
        if (samples.length > 960) device.tones += 1;
        else device.speech.push(Math.round(samples[0]! * 128));
      },
    });
  }

  class AudioRecorder {
    onError = nothing;
    clearOnError = nothing;
    onAudioReady = (_format: object, listener: typeof onAudio) => (onAudio = listener);
    clearOnAudioReady = () => (onAudio = undefined);
    async start() {
      device.recording = true;
      return {status: 'success'};
    }
    stop = async () => void (device.recording = false);
  }

  const AudioManager = {
    disableSessionManagement: () => (device.managesSession = false),
    checkRecordingPermissions: async () => device.permission,
    requestRecordingPermissions: async () => device.permission,
  };
  return {device, AudioContext, AudioRecorder, AudioManager};
}

type Task = (body: {data?: unknown; error: null}) => Promise<void>;

/** expo-location and expo-task-manager, which share what is registered. */
export function locationStandIn(now: () => number) {
  const tasks = new Map<string, Task>();
  const gps = {
    permission: 'always' as 'undetermined' | 'denied' | 'while_open' | 'always',
    at: {lat: 40, lng: -105} as Point,
    watchers: new Set<(location: LocationObject) => void>(),
    registered: new Map<string, LocationRegion[] | object>(),
    read: () =>
      ({
        coords: {latitude: gps.at.lat, longitude: gps.at.lng, accuracy: 5},
        timestamp: now(),
      }) as LocationObject,
    runTask(name: string, data?: unknown) {
      if (gps.registered.has(name)) void tasks.get(name)!({data, error: null});
    },
  };
  const answer = (granted: boolean) => ({
    granted,
    status: granted ? 'granted' : gps.permission,
    canAskAgain: true,
  });
  const foreground = async () => answer(['while_open', 'always'].includes(gps.permission));
  const background = async () => answer(gps.permission === 'always');
  const register = async (name: string, options: object) => void gps.registered.set(name, options);

  return {
    gps,
    Accuracy: {High: 4},
    PermissionStatus: {DENIED: 'denied'},
    getForegroundPermissionsAsync: foreground,
    requestForegroundPermissionsAsync: foreground,
    getBackgroundPermissionsAsync: background,
    requestBackgroundPermissionsAsync: background,
    getCurrentPositionAsync: async () => gps.read(),
    async watchPositionAsync(_options: object, listener: (location: LocationObject) => void) {
      gps.watchers.add(listener);
      return {remove: () => gps.watchers.delete(listener)};
    },
    startLocationUpdatesAsync: register,
    startGeofencingAsync: register,

    defineTask: (name: string, task: Task) => tasks.set(name, task),
    isTaskRegisteredAsync: async (name: string) => gps.registered.has(name),
    unregisterTaskAsync: async (name: string) => void gps.registered.delete(name),
  };
}

interface Notice {
  identifier: string;
  content: {title: string; body: string};
}

export function notificationsStandIn() {
  let onTap: (response: object) => void;
  const tray = {
    shown: [] as Notice[],
    tap: (request: Notice) => onTap({notification: {request}}),
  };
  const dismiss = (id: string) => {
    tray.shown = tray.shown.filter(({identifier}) => identifier !== id);
  };
  return {
    tray,
    setNotificationHandler() {},
    getPermissionsAsync: async () => ({granted: true}),
    getDevicePushTokenAsync: async () => ({data: 'apns-token'}),
    async scheduleNotificationAsync(notice: Notice) {
      dismiss(notice.identifier);
      tray.shown.push(notice);
    },
    dismissNotificationAsync: async (id: string) => dismiss(id),
    dismissAllNotificationsAsync: async () => void (tray.shown = []),
    addNotificationResponseReceivedListener: (listener: typeof onTap) => (onTap = listener),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse() {},
  };
}
