import fc from 'fast-check';
import {setTimeout as sleep} from 'node:timers/promises';
import {expect, onTestFinished, test} from 'vitest';

import {CATCH_UP_MS, PACKET_MS, SECOND_MS} from '@jobsite/core/protocol';
import {numberOf, numberedPacket, numbers} from '@jobsite/core/radio/testing';

import {startNodeRadio, tapeMicrophone, untilState} from '.';
import type {Person} from '../testing/jobsite';
import {EVERYONE} from '../testing/phone';
import {testServer} from '../testing/testServer';
import {LinkProxy} from './testing/linkProxy';

const LISTENERS = 6;
const PACKETS = 20;
const PATIENTLY = {timeout: 30 * SECOND_MS};

/** The real radio client on a link of its own, with a loudspeaker that can be made to fail. */
async function handset(serverUrl: string, person: Person) {
  await person.disconnect();
  const link = await LinkProxy.start(serverUrl, {delayMs: 5, jitterMs: 10});
  const device = {tape: [] as number[], loudspeaker: 'on' as 'on' | 'silent' | 'taken'};
  /** What really came out of the loudspeaker. */
  const sounded: {transmissionId: string; number: number}[] = [];
  const radio = startNodeRadio(
    link.url,
    {userId: person.id, token: person.token},
    {
      microphone: tapeMicrophone(
        () => device.tape.map(numberedPacket),
        () => radio.release(),
      ),
      speaker: {
        async open() {
          if (device.loudspeaker === 'taken') throw new Error('On a phone call');
          let audible = true;
          return {
            play(packet) {
              const {transmissionId} = radio.state.talker!;
              if (device.loudspeaker === 'on')
                sounded.push({transmissionId, number: numberOf(packet)});
              else audible = false;
            },
            wasAudible: () => audible,
            end() {},
            abort() {},
          };
        },
      },
    },
  );
  onTestFinished(() => (radio.stop(), link.close()));
  await untilState(radio, state => state.link === 'online');
  const soundedOf = (id: string) =>
    sounded.filter(({transmissionId}) => transmissionId === id).map(({number}) => number);
  return {person, link, device, radio, sounded, soundedOf};
}

type Handset = Awaited<ReturnType<typeof handset>>;

const MISHAPS = {
  cut: ({link}) => link.cut(),
  stall: ({link}) => link.stall(300),
  silence: ({link}) => link.silence(),
  basement({link}) {
    link.down = true;
    link.cut();
  },
  zeroVolume: ({device}) => (device.loudspeaker = 'silent'),
  phoneCall: ({device}) => (device.loudspeaker = 'taken'),
  recover({link, device, radio}) {
    device.loudspeaker = 'on';
    link.down = false;
    link.cut();
    radio.onNetworkChange();
  },
} satisfies Record<string, (handset: Handset) => unknown>;

/** From the press until a little after the release, when the receipts are on their way. */
const moment = fc.nat(2 * PACKETS * PACKET_MS);
const transmission = fc.record({
  speakerCutAt: fc.option(moment, {freq: 2}),
  mishaps: fc.array(
    fc.record({
      who: fc.nat(LISTENERS - 1),
      at: moment,
      what: fc.constantFrom(...Object.keys(MISHAPS)),
    }),
    {minLength: 2, maxLength: 5},
  ),
  thenCatchUpExpires: fc.boolean(),
});

test('through any cuts, a call is heard only if it was played, and else is missed', async () => {
  const tally = {heard: 0, missed: 0};
  const day = fc.noBias(fc.array(transmission, {minLength: 5, maxLength: 5}));
  const property = fc.asyncProperty(day, async plans => {
    const server = await testServer();
    const {foreman, site, workers} = await server.jobsite.open({crew: LISTENERS + 1});
    const handsets = await Promise.all(
      [foreman, ...workers].map(each => handset(server.url, each)),
    );
    // Nothing befalls the witness, so what it plays is what went on the air.
    const [speaker, witness, ...listeners] = handsets as [Handset, Handset, ...Handset[]];

    for (const [place, {speakerCutAt, mishaps, thenCatchUpExpires}] of plans.entries()) {
      await untilState(speaker.radio, ({link}) => link === 'online');
      const said = (speaker.device.tape = numbers(place * PACKETS, PACKETS));
      speaker.radio.dismissDeliveries();
      speaker.radio.press(site.id, EVERYONE);
      const [{deliveries}] = await Promise.all([
        untilState(speaker.radio, ({deliveries}) => deliveries.length > 0),
        speakerCutAt !== null && sleep(speakerCutAt).then(() => speaker.link.cut()),
        ...mishaps.map(({who, at, what}) =>
          sleep(at).then(() => MISHAPS[what as keyof typeof MISHAPS](listeners[who]!)),
        ),
      ]);
      expect(deliveries).toMatchObject([{cutOff: null}]);
      await expect
        .poll(() => witness.soundedOf(deliveries[0]!.transmissionId!), PATIENTLY)
        .toEqual(said);
      if (thenCatchUpExpires) server.clock.skip(CATCH_UP_MS + SECOND_MS);
    }

    listeners.forEach(MISHAPS.recover);
    const spokenIds = [...new Set(witness.sounded.map(({transmissionId}) => transmissionId))];
    const idsHeardBy = async ({id: userId}: Person) => {
      const details = await Promise.all(spokenIds.map(id => foreman.api('getTransmission', {id})));
      return details.filter(({heardIds}) => heardIds.includes(userId)).map(({id}) => id);
    };
    for (const {person, radio, sounded, soundedOf} of listeners) {
      const missedIds = () => radio.state.missed.map(({transmissionId}) => transmissionId);
      await expect
        .poll(async () => [...(await idsHeardBy(person)), ...missedIds()].sort(), PATIENTLY)
        .toEqual(spokenIds.toSorted());

      const heardIds = await idsHeardBy(person);
      for (const id of heardIds) expect(soundedOf(id)).toEqual(witness.soundedOf(id));
      const order = sounded.map(each => spokenIds.indexOf(each.transmissionId) * 1e4 + each.number);
      expect(order).toEqual([...new Set(order)].sort((a, b) => a - b));
      tally.heard += heardIds.length;
      tally.missed += missedIds().length;
    }
    for (const {radio} of handsets) radio.stop();
  });
  await fc.assert(property, {seed: 15, numRuns: 3, endOnFailure: true});
  expect(Math.min(tally.heard, tally.missed)).toBeGreaterThan(10);
}, 180_000);
