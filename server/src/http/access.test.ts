import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';

import {addressOf, clientEvent, routes} from '@jobsite/core/protocol';

import {EVERYONE, only, speech} from '../testing/phone';
import {testServer} from '../testing/testServer';

const STANDINGS = [
  'stranger',
  'pending',
  'rejected',
  'departed',
  'worker',
  'rival',
  'deputy',
  'owner',
];
const OK = 'ok';

// Each row gives the outcome for each standing, in the order above.
const ANYONE = [OK, OK, OK, OK, OK, OK, OK, OK];
const HAS_A_PART = [404, OK, OK, OK, OK, 404, OK, OK];
const WORKERS = [404, OK, OK, OK, OK, 404, OK, 409];
const INSIDERS = [404, 404, 404, 404, OK, 404, OK, OK];
const FOREMEN = [404, 403, 403, 403, 403, 404, OK, OK];
const OWNER = [404, 403, 403, 403, 403, 404, 403, OK];
const GROUP_OWNER = [404, 404, 404, 404, 403, 404, 403, OK];
const CALL_FOREMEN = [404, 404, 404, 404, 403, 404, OK, OK];
const isInsider = standing => INSIDERS[STANDINGS.indexOf(standing)] === OK;
const refused = status => STANDINGS.map(() => status);

/** A 1 x 1 PNG. */
const PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
const groupBody = {name: 'Group', colour: '#000000', memberIds: []};
const placement = {lat: 38, lng: -99, widthM: 100, bearing: 0};
const onSite =
  body =>
  ({site}) => ({id: site.id, body});
const onColleague = ({site, colleague}) => ({id: site.id, body: {userIds: [colleague.id]}});

const TABLE = {
  health: [ANYONE],
  ready: [ANYONE],
  requestCode: [ANYONE, () => ({body: {contact: 'new@example.com'}})],
  verifyCode: [
    refused(401),
    ({colleague}) => ({body: {contact: colleague.contact, code: '111111'}}),
  ],
  signOut: [ANYONE],
  getMe: [ANYONE],
  updateMe: [ANYONE, () => ({body: {displayName: 'Renamed'}})],
  deleteMe: [ANYONE],
  setPhoto: [ANYONE, () => ({body: {base64: PIXEL}})],
  removePhoto: [ANYONE],
  getPhoto: [refused(404), ({colleague}) => ({id: colleague.id})],
  registerDevice: [ANYONE, () => ({body: {id: randomUUID(), platform: 'ios'}})],
  getStanding: [ANYONE],
  setShift: [HAS_A_PART, ({site}) => ({body: {onShift: true, siteId: site.id}})],
  sendPings: [ANYONE, () => ({body: {pings: []}})],
  getWakeRings: [ANYONE, ({site}) => ({body: site})],
  listBlocks: [ANYONE],
  blockSite: [WORKERS, onSite()],
  unblockSite: [WORKERS, onSite()],
  createSite: [
    OWNER,
    ({site}) => ({body: {...site, type: 'off', radiusM: 20, parentSiteId: site.id}}),
  ],
  listSites: [ANYONE],
  getSite: [HAS_A_PART, onSite()],
  updateSite: [OWNER, onSite({approvalRequired: false})],
  getMap: [HAS_A_PART, onSite()],
  listMembers: [HAS_A_PART, onSite()],
  approveMembers: [FOREMEN, onColleague],
  rejectMembers: [FOREMEN, onColleague],
  muteMembers: [FOREMEN, onColleague],
  unmuteMembers: [FOREMEN, onColleague],
  promoteMembers: [OWNER, onColleague],
  demoteMembers: [OWNER, onColleague],
  listGroups: [HAS_A_PART, onSite()],
  createGroup: [FOREMEN, onSite(groupBody)],
  copyGroups: [FOREMEN, ({site}) => ({id: site.id, body: {fromSiteId: site.id}})],
  patchGroup: [GROUP_OWNER, ({group}) => ({id: group.id, body: {name: 'Renamed'}})],
  updateGroup: [GROUP_OWNER, ({group}) => ({id: group.id, body: groupBody})],
  deleteGroup: [GROUP_OWNER, ({group}) => ({id: group.id})],
  listTransmissions: [HAS_A_PART, onSite()],
  getTransmission: [CALL_FOREMEN, ({transmissionId: id}) => ({id})],
  endTransmission: [CALL_FOREMEN, ({transmissionId: id}) => ({id})],
  listMissedCalls: [ANYONE],
  previewPlan: [FOREMEN, onSite({base64: PIXEL})],
  setPlan: [FOREMEN, onSite({base64: PIXEL, placement})],
  movePlan: [FOREMEN, ({site, planId}) => ({id: site.id, body: {planId, placement}})],
  getPlan: [INSIDERS, ({site, planId}) => ({id: site.id, query: `?planId=${planId}`})],
  removePlan: [FOREMEN, onSite()],
  setSpot: [FOREMEN, onSite({id: randomUUID(), name: 'Gate 2', lat: 38, lng: -99})],
  removeSpot: [FOREMEN, ({site}) => ({id: site.id, query: `?spotId=${randomUUID()}`})],
  listHistory: [ANYONE],
  getWallet: [ANYONE],
  listLedger: [ANYONE],
  verifyReceipt: [ANYONE, () => ({body: {store: 'local', receipt: `tokens_10:${randomUUID()}`}})],
  moveTokens: [
    OWNER,
    ({site}) => ({body: {id: randomUUID(), siteId: site.id, amount: 1, to: 'pool'}}),
  ],
  appStoreNotification: [refused(400), () => ({body: {signedPayload: 'forged'}})],
  searchPlaces: [ANYONE, () => ({query: '?q=40.1,-100.2'})],
};

const SOCKET_TABLE = {
  heartbeat: [STANDINGS.map(() => 'heartbeat'), () => ({})],
  ping: [
    STANDINGS.map(() => undefined),
    () => ({lat: 1, lng: 1, accuracyM: 9000, at: '2020-01-01T00:00:00Z'}),
  ],
  key_down: [STANDINGS.map(() => undefined), () => ({pressId: 1})],
  heard: [STANDINGS.map(() => undefined), ({transmissionId}) => ({transmissionId})],
  replay: [refused('replay_refused'), ({privateId}) => ({transmissionId: privateId})],
  watch: [HAS_A_PART.map(may => (may === OK ? 'map' : 'error')), ({site}) => ({siteId: site.id})],
  key_up: [
    INSIDERS.map(may => (may === OK ? 'floor_busy' : 'floor_denied')),
    ({site}) => ({siteId: site.id, pressId: 1, ...EVERYONE}),
  ],
};

/** A site with one person of each standing, and a colleague whom outsiders must never learn of. */
async function arrange(jobsite) {
  const {foreman: owner, site, workers} = await jobsite.open({crew: 7, approvalRequired: true});
  const [pending, rejected, departed, worker, deputy, speaker, colleague] = workers;
  await owner.decide(site, 'approve', ...workers.slice(1));
  await owner.decide(site, 'promote', deputy);
  await colleague.api('registerDevice', {
    body: {id: randomUUID(), platform: 'ios', pttToken: 'secret-ptt'},
  });
  const body = {...groupBody, memberIds: workers.map(({id}) => id)};
  const group = await owner.api('createGroup', {id: site.id, body});
  await speaker.phone.say(site, only(colleague));
  const privateId = speaker.phone.lastCallId;
  await speaker.phone.say(site);
  await owner.decide(site, 'reject', rejected);
  await departed.leave(site);
  const {foreman: rival} = await jobsite.open({metresNorth: 5000});
  const people = {
    stranger: await jobsite.person(),
    pending,
    rejected,
    departed,
    worker,
    rival,
    deputy,
    owner,
  };
  return {site, group, colleague, people, privateId, transmissionId: speaker.phone.lastCallId};
}

function expectNoLeak(text, standing, {colleague}) {
  expect(text).not.toContain(colleague.contact);
  expect(text).not.toContain('secret-ptt');
  if (!isInsider(standing)) expect(text).not.toContain(colleague.id);
}

test('the tables name every route and every socket event', () => {
  expect(Object.keys(TABLE).sort()).toEqual(Object.keys(routes).sort());
  const events = clientEvent.options.map(option => option.shape.type.value);
  expect(Object.keys(SOCKET_TABLE).sort()).toEqual(events.sort());
});

async function checkRoute(name, url, scene) {
  const [expected, makeRequest = () => ({})] = TABLE[name];
  if (name === 'movePlan' || name === 'getPlan') {
    scene.planId = (await scene.people.owner.api('setPlan', TABLE.setPlan[1](scene))).plan.id;
  }
  const call = token => {
    const {id, body, query = ''} = makeRequest(scene);
    const {method, path} = addressOf(name, id);
    const headers = {
      authorization: `Bearer ${token}`,
      ...(body && {'content-type': 'application/json'}),
    };
    return fetch(url + path + query, {method, headers, body: JSON.stringify(body)});
  };
  if (!routes[name].open) expect((await call('not-a-token')).status).toBe(401);

  const outcomes = [];
  for (const standing of STANDINGS) {
    const reply = await call(scene.people[standing].token);
    const text = await reply.text();
    outcomes.push(reply.ok ? OK : reply.status);
    expectNoLeak(text, standing, scene);
    if (reply.ok && routes[name].reply)
      expect(routes[name].reply.parse(JSON.parse(text))).toEqual(JSON.parse(text));
  }
  expect.soft(outcomes, name).toEqual(expected);
}

const {reads, writes} = Object.groupBy(Object.keys(TABLE), name =>
  addressOf(name).method === 'GET' ? 'reads' : 'writes',
);

test('every GET answers each standing as the table says', async () => {
  const {url, jobsite} = await testServer();
  const scene = await arrange(jobsite);
  for (const name of reads) await checkRoute(name, url, scene);
});

test.each(writes)('%s answers each standing as the table says', async name => {
  const {url, jobsite} = await testServer();
  await checkRoute(name, url, await arrange(jobsite));
});

test.each(Object.keys(SOCKET_TABLE))(
  'a %s event answers each standing as the table says',
  async type => {
    const {jobsite} = await testServer();
    const scene = await arrange(jobsite);
    const {site, colleague, people} = scene;
    const [expected, makeEvent] = SOCKET_TABLE[type];
    for (const person of Object.values(people)) await person.connect();
    const heardBefore = [...(await colleague.heard())];
    const pressId = await colleague.phone.takeFloor(site);
    const packets = [];

    for (const [index, standing] of STANDINGS.entries()) {
      const {phone} = people[standing];
      phone.send({type, ...makeEvent(scene)});
      phone.audio(1, speech(2));
      if (expected[index]) await phone.event(expected[index]);
      await phone.drain();
      expect(phone.all('error')).toHaveLength(expected[index] === 'error' ? 1 : 0);
      packets.push(...speech(1));
      colleague.phone.audio(pressId, packets.slice(-1), index);
    }
    await colleague.ping(site, 10);
    expect((await colleague.phone.release(pressId)).reason).toBe('released');

    expect(await colleague.heard()).toEqual(heardBefore);
    for (const standing of STANDINGS) {
      const {phone} = people[standing];
      await phone.drain();
      expect(phone.heard).toEqual(isInsider(standing) ? packets : []);
      expectNoLeak(JSON.stringify([phone.events, phone.roster]), standing, scene);
    }
  },
);
