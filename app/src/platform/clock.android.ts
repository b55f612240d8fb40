import type {Clock} from '@jobsite/core/radio';

import RadioService from '../../modules/radio-service';
import {remoteClock} from './remoteClock';

export const clock: Clock = remoteClock({
  set: (id, ms) => RadioService.setTimer(id, ms),
  onDue: listener => RadioService.addListener('onTimer', ({id}) => listener(id)),
});
