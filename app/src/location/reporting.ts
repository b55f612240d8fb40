import {warn} from 'src/helpers/warn';
import {clock} from 'src/platform/clock';
import {store} from 'src/redux';
import {type Fix, fixTaken, selectPretendLocation} from 'src/redux/locationSlice';
import {selectAppOpen, selectWorking, shiftFixSent} from 'src/redux/phoneSlice';
import {radio} from 'src/socket';

import {Reporter} from './reporter';
import {selectSituation} from './situation';
import {readFix} from './source';

let lastDelivery = Promise.resolve();

/** Resolves once the newest report is sent or stored. A background task waits for it. */
export const whenDelivered = (): Promise<void> => lastDelivery;

export const reporter: Reporter = new Reporter({
  clock,
  situation: () => selectSituation(store.getState()),
  askForFix() {
    const pretend = selectPretendLocation(store.getState());
    readFix().then(
      fix => pretend === selectPretendLocation(store.getState()) && reporter.offer(fix),
      // Indoors a reading often fails, and the reporter asks again.
      () => {},
    );
  },
  report(fix) {
    lastDelivery = deliver(fix).catch(warn);
    store.dispatch(fixTaken(fix));
    const state = store.getState();
    if (selectWorking(state) && !state.phone.reportsShift) store.dispatch(shiftFixSent());
  },
});

function deliver({takenAt, ...estimate}: Fix): Promise<void> {
  const state = store.getState();
  const ageMs = Math.max(0, clock.now() - takenAt);
  const at = new Date(radio.serverNow() - ageMs).toISOString();
  return radio.sendPing(
    {...estimate, at, offShift: !selectWorking(state)},
    {background: !selectAppOpen(state)},
  );
}
