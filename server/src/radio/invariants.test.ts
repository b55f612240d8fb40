import fc from 'fast-check';
import {expect, test} from 'vitest';

import {speech} from '../testing/phone';
import {testServer} from '../testing/testServer';

const PEOPLE = 8;
const person = fc.nat(PEOPLE - 1);
const anyStep = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.record({
      do: fc.constant('press'),
      person,
      kind: fc.constantFrom('all', 'user', 'selection', 'group'),
      named: fc.uniqueArray(person, {minLength: 1, maxLength: 3}),
    }),
  },
  {weight: 5, arbitrary: fc.record({do: fc.constant('speak'), person})},
  {weight: 3, arbitrary: fc.record({do: fc.constant('release'), person})},
  {
    weight: 3,
    arbitrary: fc.record({
      do: fc.constantFrom(
        'mute',
        'unmute',
        'unmute',
        'reject',
        'approve',
        'approve',
        'off',
        'on',
        'on',
      ),
      person,
    }),
  },
);

// The model restates the spec on its own, and shares no code with the server.
test.each([1, 2, 3])(
  'audio reaches the recipient set alone, and a floor has one speaker (seed %d)',
  async seed => {
    const {jobsite} = await testServer({}, Date.parse('2026-06-01T15:00:00Z'));
    const {foreman, site: main} = await jobsite.open();
    const offTargets = ['main', 'offs', 'both'][seed - 1];
    const gate = await jobsite.offSite(foreman, main, {offTargets});
    const road = await jobsite.offSite(foreman, main, {offTargets: 'both', metresNorth: 6000});
    const crew = [];
    for (const site of [main, main, main, gate, gate, gate, road, road]) {
      crew.push({
        user: await jobsite.worker(site),
        site,
        approved: true,
        onShift: true,
        muted: false,
        expected: [],
      });
    }
    const grouped = [crew[0], crew[1], crew[3], crew[6]];
    const body = {name: 'Group', colour: '#000000', memberIds: grouped.map(({user}) => user.id)};
    const group = await foreman.api('createGroup', {id: main.id, body});
    await foreman.shift(false);

    const onChannel = member => member.approved && member.onShift;
    const inBroadcast = (from, to) =>
      from === main ||
      to === from ||
      from.offTargets === 'both' ||
      (to === main) === (from.offTargets === 'main');
    const calls = new Map();
    let granted = 0;

    async function press(speaker, kind, named) {
      const targets = {
        all: crew.filter(member => inBroadcast(speaker.site, member.site)),
        group: grouped.includes(speaker) ? grouped : [],
        user: named.slice(0, 1),
        selection: named,
      }[kind];
      const recipients = targets.filter(
        member => member !== speaker && onChannel(member) && !member.muted,
      );
      const floors = [speaker, ...recipients].map(member => member.site);
      const busy = [...calls.values()].some(call =>
        call.floors.some(floor => floors.includes(floor)),
      );

      const {phone} = speaker.user;
      const recipientIds =
        kind === 'all' || kind === 'group' ? undefined : targets.map(({user}) => user.id);
      speaker.pressId = phone.press(speaker.site, {
        targetKind: kind,
        groupId: group.id,
        recipientIds,
      });
      const {type} = await phone.answer(speaker.pressId);
      const allowed = onChannel(speaker) && recipients.length > 0;
      expect(type).toBe(!allowed ? 'floor_denied' : busy ? 'floor_busy' : 'floor_granted');
      if (type !== 'floor_granted') return;
      calls.set(speaker, {floors, recipients, sent: 0});
      granted += 1;
    }

    for (const step of fc.sample(anyStep, {seed, numRuns: 400})) {
      const member = crew[step.person];
      const {user, site} = member;
      if (step.do === 'press') {
        if (!calls.has(member))
          await press(
            member,
            step.kind,
            step.named.map(index => crew[index]),
          );
      } else if (step.do === 'speak') {
        // Everyone on the air speaks, and so does this person, with the floor or without.
        for (const speaker of new Set([...calls.keys(), member])) {
          const call = calls.get(speaker) ?? {recipients: [], sent: 0};
          const packets = speech(1);
          speaker.user.phone.audio(speaker.pressId ?? 0, packets, call.sent++);
          await speaker.user.phone.drain();
          for (const recipient of call.recipients) recipient.expected.push(...packets);
        }
      } else if (step.do === 'release') {
        const [speaker] = calls.keys();
        if (calls.delete(speaker)) await speaker.user.phone.release(speaker.pressId);
      } else {
        if (step.do === 'on' || step.do === 'off')
          await user.shift((member.onShift = step.do === 'on'));
        else await foreman.decide(site, step.do, user);
        if (step.do.endsWith('mute')) member.muted = step.do === 'mute';
        if (step.do === 'approve' || step.do === 'reject') member.approved = step.do === 'approve';
        if (!onChannel(member) && calls.delete(member)) await user.phone.ended(member.pressId);
        for (const call of calls.values()) {
          call.recipients = call.recipients.filter(each => onChannel(each) && !each.muted);
        }
      }
    }

    for (const {user, expected} of crew) expect(await user.heard()).toEqual(expected);
    expect(await foreman.heard()).toEqual([]);
    expect(granted).toBeGreaterThan(15);
  },
);
