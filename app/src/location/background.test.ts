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

test('a shift begun with location switched off sees the worker leave, once it is on', async () => {
  const phone = install('android');
  phone.gps.switchOff();
  await phone.goOnShift();
  phone.gps.switchedOn = true;
  await phone.show('background');
  const street = offsetM(SITE, 600);
  await phone.walkTo(street);
  expect(phone.store.getState().location).toMatchObject({fix: street});
});

test('the rings that Android forgot when location was switched off come back with the app', async () => {
  const phone = install('android', OUTSIDE);
  phone.gps.at = offsetM(SITE, 2000);
  await phone.launch();
  await phone.connect();
  await phone.show('background');
  phone.gps.switchOff();
  phone.gps.switchedOn = true;
  await phone.show('active');
  await phone.show('background');
  phone.gps.at = offsetM(SITE, 390);
  await phone.pass(1000);
  phone.gps.runTask('jobsite.rings');
  await phone.pass();
  expect(phone.android.running).toBe('location');
});
