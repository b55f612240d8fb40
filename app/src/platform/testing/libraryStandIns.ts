import type {LocationObject, LocationRegion} from 'expo-location';

import type {Point} from '@jobsite/core/rules';

export function audioApiStandIn(now: () => number) {
  const device = {
    permission: 'Granted',
    /** What the user says when asked. */
    answer: 'Granted',
    managesSession: true,
    contexts: [] as AudioContext[],
    /** Whether a new context gets a stream. */
    opensStreams: true,
    recording: false,
    /** The level of each 20 ms of speech that reached the speaker. */
    speech: [] as number[],
    tones: 0,
    get running() {
      return device.contexts.some(({state}) => state === 'running');
    },
    /** As when Android's audio server restarts. The library sends no event for it. */
    killStreams() {
      for (const context of device.contexts) context.loseStream();
    },
    /** A 1 kHz tone that peaks at `level`, of 127. */
    hear(level: number, length = 960) {
      const samples = Float32Array.from(
        {length},
        (_, at) => ((level + 0.5) / 128) * Math.sin((2 * Math.PI * at) / 48),
      );
      if (device.recording) onAudio?.({buffer: {getChannelData: () => samples}});
    },
  };
  let onAudio: ((event: object) => void) | undefined;
  const nothing = () => {};

  /** Its stream is opened once, as it is made, and its time passes only while that runs. */
  class AudioContext {
    state: 'suspended' | 'running' | 'closed' = 'suspended';
    private hasStream = device.opensStreams;
    private ranMs = 0;
    private resumedAt = 0;

    constructor() {
      device.contexts.push(this);
    }

    get currentTime() {
      return (this.ranMs + (this.state === 'running' ? now() - this.resumedAt : 0)) / 1000;
    }

    loseStream() {
      this.hasStream = false;
      if (this.state === 'running') this.become('suspended');
    }

    async resume() {
      if (!this.hasStream || this.state === 'closed') throw new Error('Failed to resume');
      this.become('running');
    }
    suspend = async () => this.become('suspended');
    close = async () => this.become('closed');

    createBuffer = (_channels: number, length: number, sampleRate: number) => ({
      duration: length / sampleRate,
      samples: new Float32Array(),
      copyToChannel(samples: Float32Array<ArrayBuffer>) {
        this.samples = samples;
      },
    });
    createBufferQueueSource = () => ({
      connect: nothing,
      disconnect: nothing,
      start: nothing,
      stop: nothing,
      clearBuffers: nothing,
      enqueueBuffer: ({samples}: {samples: Float32Array}) => {
        if (this.state !== 'running') return;
        if (samples.length > 960) device.tones += 1;
        else device.speech.push(Math.round(samples[0]! * 128));
      },
    });

    private become(state: AudioContext['state']) {
      this.ranMs = this.currentTime * 1000;
      this.resumedAt = now();
      this.state = state;
    }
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
    async requestRecordingPermissions() {
      if (device.permission === 'Undetermined') device.permission = device.answer;
      return device.permission;
    },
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
    switchedOn: true,
    /** Registered tasks that the OS will never run. */
    dead: new Set<string>(),
    /** Android forgets every geofence. */
    switchOff() {
      gps.switchedOn = false;
      for (const [name, options] of gps.registered) if (Array.isArray(options)) gps.dead.add(name);
    },
    watchers: new Set<(location: LocationObject) => void>(),
    registered: new Map<string, LocationRegion[] | object>(),
    read: () =>
      ({
        coords: {latitude: gps.at.lat, longitude: gps.at.lng, accuracy: 5},
        timestamp: now(),
      }) as LocationObject,
    /** With none pending, Expo closes an Android app that has no screen. */
    pendingTasks: 0,
    runTask(name: string, data?: unknown) {
      if (!gps.registered.has(name) || gps.dead.has(name)) return;
      gps.pendingTasks += 1;
      void tasks.get(name)!({data, error: null}).then(() => (gps.pendingTasks -= 1));
    },
  };
  const answer = (granted: boolean) => ({
    granted,
    status: granted ? 'granted' : gps.permission,
    canAskAgain: true,
  });
  const foreground = async () => answer(['while_open', 'always'].includes(gps.permission));
  const background = async () => answer(gps.permission === 'always');
  /** With location switched off, Expo keeps the task on Android, starts nothing and reports no fault. */
  async function register(name: string, options: object) {
    gps.registered.set(name, options);
    if (gps.switchedOn) gps.dead.delete(name);
    else gps.dead.add(name);
  }

  return {
    gps,
    Accuracy: {High: 4},
    PermissionStatus: {DENIED: 'denied'},
    getForegroundPermissionsAsync: foreground,
    requestForegroundPermissionsAsync: foreground,
    getBackgroundPermissionsAsync: background,
    requestBackgroundPermissionsAsync: background,
    hasServicesEnabledAsync: async () => gps.switchedOn,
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
    postings: 0,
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
      tray.postings += 1;
    },
    getPresentedNotificationsAsync: async () => tray.shown.map(request => ({request})),
    dismissNotificationAsync: async (id: string) => dismiss(id),
    dismissAllNotificationsAsync: async () => void (tray.shown = []),
    addNotificationResponseReceivedListener: (listener: typeof onTap) => (onTap = listener),
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse() {},
  };
}
