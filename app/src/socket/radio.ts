import AsyncStorage from '@react-native-async-storage/async-storage';

import {RadioClient} from '@jobsite/core/radio';
import {ApiError, api} from 'src/apis';
import {audio} from 'src/audio';
import {SERVER_URL} from 'src/env';
import {clock} from 'src/platform/clock';

import {openSocket} from './openSocket';

export const radio = new RadioClient({
  server: {
    openSocket: (path, token) => openSocket(SERVER_URL.replace(/^http/, 'ws') + path, token),
    api,
    statusOf: error => (error instanceof ApiError ? error.status : null),
  },
  clock,
  audio,
  storage: AsyncStorage,
});
