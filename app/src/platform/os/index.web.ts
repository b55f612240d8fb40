import {warn} from 'src/helpers/warn';
import {askForLocationOnce} from 'src/location/permission';
import {askForNotifications} from 'src/push/notifications';

import type {Os} from './types';

export const os: Os = {
  start() {},
  // A browser's prompts can be left unanswered, so the shift does not wait for them.
  async askForShiftPermissions() {
    askForLocationOnce().then(askForNotifications).catch(warn);
  },
};
