import {askForShiftPermissions, followReadiness} from './readiness';
import type {Pocket} from './types';

export const pocket: Pocket = {
  start: followReadiness,
  // A browser's prompts can be left unanswered, so the shift does not wait for them.
  askForShiftPermissions: async () => void askForShiftPermissions(),
};
