import {offsetM} from '@jobsite/core/rules';
import {OFF_SHIFT, OUTSIDE, SITE, install} from 'src/platform/testing/launch';

test('one task keeps a woken Android app alive between fixes, until the worker is inside', async () => {
  const phone = install('android', OUTSIDE);
  phone.gps.at = offsetM(SITE, 2000);
  await phone.launch();
  await phone.connect();
  await phone.show('background');
  await phone.walkTo(offsetM(SITE, 390));
  phone.gps.runTask('jobsite.rings');
  for (const metres of [350, 300]) {
    await phone.walkTo(offsetM(SITE, metres), 2500);
    expect(phone.gps.pendingTasks).toBe(1);
  }

  await phone.walkTo(offsetM(SITE, 150), 2500);
  await phone.stand(OFF_SHIFT);
  await phone.pass(7000);
  expect(phone.gps.pendingTasks).toBe(0);
});
