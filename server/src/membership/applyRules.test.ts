import {expect, test} from 'vitest';

import {chooseShift, withPresence} from '@jobsite/core/rules';

import {testServer} from '../testing/testServer';
import {personChanger} from './applyRules';

test('a row that the database refuses fails only its own person in a shared commit', async () => {
  const {jobsite, services} = await testServer();
  const [sound, faulty] = [await jobsite.person(), await jobsite.person()];
  const [first, second] = await Promise.all(
    [sound, faulty].map(({id}) => services.readAccount(id)),
  );
  const changePerson = personChanger(services);

  const outcomes = await Promise.allSettled([
    changePerson(first.person, (person, world) => chooseShift(person, {onShift: true}, world)),
    changePerson(second.person, person => withPresence(person, {inBackground: null})),
  ]);
  expect(outcomes.map(({status}) => status)).toEqual(['fulfilled', 'rejected']);
  expect((await sound.standing()).onShift).toBe(true);
});
