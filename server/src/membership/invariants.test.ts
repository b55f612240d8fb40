import fc from 'fast-check';
import {expect, test} from 'vitest';

import {HOUR_MS, MINUTE_MS} from '@jobsite/core/protocol';
import {siteDay} from '@jobsite/core/rules';

import {HttpError} from '../nodeClient';
import {testServer} from '../testing/testServer';

const worker = fc.nat(2);
const site = fc.nat(2);
const step = fc.oneof(
  {
    weight: 8,
    arbitrary: fc.record({
      do: fc.constant('ping'),
      worker,
      metres: fc.constantFrom(0, 0, 140, 140, 250, 330, 900),
      accuracyM: fc.constantFrom(5, 5, 65, 400),
      ageMs: fc.constantFrom(0, 0, 0, 6 * MINUTE_MS, -HOUR_MS),
      background: fc.boolean(),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      do: fc.constant('shift'),
      worker,
      on: fc.constantFrom(true, true, true, false),
      site: fc.option(site, {freq: 2}),
    }),
  },
  {
    weight: 4,
    arbitrary: fc.record({
      do: fc.constantFrom('approve', 'approve', 'approve', 'reject'),
      worker,
      site,
    }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      do: fc.constant('move'),
      site,
      amount: fc.integer({min: 1, max: 3}),
      to: fc.constantFrom('site', 'site', 'pool'),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      do: fc.constant('wait'),
      ms: fc.constantFrom(MINUTE_MS, 6 * MINUTE_MS, 9 * HOUR_MS),
    }),
  },
  {
    weight: 1,
    arbitrary: fc.record({
      do: fc.constant('status'),
      site,
      status: fc.constantFrom('live', 'live', 'live', 'live', 'paused', 'archived'),
    }),
  },
);
/** The steps of one round race each other. */
const round = fc.oneof(
  {weight: 25, arbitrary: fc.array(step, {minLength: 1, maxLength: 3})},
  {weight: 1, arbitrary: fc.constant('restart')},
);

const TABLES = ['ledger', 'dayPasses', 'sites', 'users', 'memberships', 'crewPlaces', 'presences'];

/** The tables as of one moment. */
function snapshot({reader, engine}) {
  const reading = reader.transaction();
  return (engine === 'postgres' ? reading.setIsolationLevel('repeatable read') : reading).execute(
    async tx => {
      const tables = {};
      for (const name of TABLES) tables[name] = await tx.selectFrom(name).selectAll().execute();
      return tables;
    },
  );
}

test.each([1, 2, 3, 4])(
  'random days never mischarge or misadmit (seed %d)',
  async seed => {
    const server = await testServer({}, Date.parse('2026-10-30T12:00:00Z'));
    const {jobsite, clock} = server;
    const [foreman, rival] = [await jobsite.person(), await jobsite.person()];
    const main = await jobsite.site(foreman, {tokens: 2, approvalRequired: true});
    const sites = [
      main,
      await jobsite.offSite(foreman, main, {tokens: 1, metresNorth: 140}),
      await jobsite.site(rival, {tokens: 1, radiusM: 100, metresNorth: 250}),
    ];
    const owners = [foreman, foreman, rival];
    const workers = [await jobsite.person(), await jobsite.person(), await jobsite.person()];

    const perform = step => {
      const [person, place, owner] = [workers[step.worker], sites[step.site], owners[step.site]];
      if (step.do === 'ping') return person.ping(jobsite.place, step.metres, step);
      if (step.do === 'shift') return person.shift(step.on, place);
      if (step.do === 'move') return owner.move(place, step.amount, step.to);
      if (step.do === 'status')
        return owner.api('updateSite', {id: place.id, body: {status: step.status}});
      return step.do === 'wait' ? clock.skip(step.ms) : owner.decide(place, step.do, person);
    };
    const allowRefusal = error => {
      if (!(error instanceof HttpError) || error.status >= 500) throw error;
    };

    let passCount = 0;
    for (const steps of fc.sample(round, {seed, numRuns: 250})) {
      if (steps === 'restart') await server.restart();
      else
        await Promise.all(
          steps.map(async step => perform(step)).map(done => done.catch(allowRefusal)),
        );

      const {ledger, dayPasses: passes, ...stored} = await snapshot(server.services.storage);
      const sum = test => ledger.filter(test).reduce((total, row) => total + row.delta, 0);
      for (const {id, tokenBalance} of stored.sites) {
        expect(tokenBalance).toBeGreaterThanOrEqual(0);
        expect(tokenBalance).toBe(sum(row => row.siteId === id));
      }
      for (const {id, pool} of stored.users) {
        expect(pool).toBe(sum(row => row.ownerId === id && row.siteId === null));
      }
      expect(new Set(passes.map(pass => pass.userId + pass.siteId + pass.day)).size).toBe(
        passes.length,
      );
      expect(ledger.filter(row => row.kind === 'dayPass')).toHaveLength(passes.length);
      passCount = passes.length;

      const onChannel = stored.memberships.filter(row => row.onChannel);
      expect(new Set(onChannel.map(row => row.userId)).size).toBe(onChannel.length);
      for (const {userId, siteId, jobId, state, lastWorkedAt} of onChannel) {
        const place = stored.sites.find(({id}) => id === siteId);
        const {hidden} = stored.crewPlaces.find(
          row => row.userId === userId && row.jobId === jobId,
        );
        expect([state, hidden, place.status]).toEqual(['approved', false, 'live']);
        expect(stored.presences.find(({id}) => id === userId)).toMatchObject({
          activeSiteId: siteId,
          shiftStartedAt: expect.any(Number),
        });
        expect(passes).toContainEqual(
          expect.objectContaining({userId, siteId, day: siteDay(place, lastWorkedAt)}),
        );
      }
      // Each room holds what is stored: reading it again would change nothing.
      for (const room of server.services.rooms.all()) {
        await expect.poll(async () => (await room.read()).events()).toEqual([]);
      }
    }
    expect(passCount).toBeGreaterThan(2);
  },
  180_000,
);
