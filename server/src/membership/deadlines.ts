import {SECOND_MS} from '@jobsite/core/protocol';
import {settle} from '@jobsite/core/rules';

import type {Context} from '../rooms/context';
import {readAccounts} from '../rooms/readAccounts';
import type {ChangePerson} from './applyRules';

const PEOPLE_PER_ROUND = 2000;

/** Applies the exits and shift ends that are due. A second node doing the same changes nothing. */
export function enforceDeadlines(
  {every, storage, clock}: Context,
  changePerson: ChangePerson,
): void {
  every(SECOND_MS, 'deadlines', async () => {
    const due = await storage.reader
      .selectFrom('presences')
      .select('id')
      .where('deadline', '<=', clock.now())
      .limit(PEOPLE_PER_ROUND)
      .execute();
    const accounts = await readAccounts(
      storage.reader,
      due.map(({id}) => id),
    );
    await Promise.all([...accounts.values()].map(({person}) => changePerson(person, settle)));
  });
}
