import {CompiledQuery} from 'kysely';
import {expect, test} from 'vitest';

import {testServer} from '../testing/testServer';
import {readAccounts} from './readAccounts';

test("each of a person's jobs finds its memberships without reading all their others", async () => {
  const {reader} = (await testServer({databaseUrl: null})).services.storage;
  let query!: CompiledQuery;
  const spy = reader.withPlugin({
    transformQuery({node, queryId}) {
      query = reader.getExecutor().compileQuery(node, queryId);
      return node;
    },
    transformResult: async ({result}) => result,
  });
  await readAccounts(spy, ['anyone']);
  const plan = CompiledQuery.raw(`explain query plan ${query.sql}`, [...query.parameters]);
  const steps = (await reader.executeQuery(plan)).rows.map(({detail}) => detail);
  expect(steps.find(step => step.includes('memberships'))).toMatch(/userId=\? AND <expr>=\?/);
});
