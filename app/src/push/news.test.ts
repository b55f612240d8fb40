import type {ServerEvent, Standing} from '@jobsite/core/protocol';
import {offsetM} from '@jobsite/core/rules';
import {
  COLLEAGUE_ID,
  OFF_SHIFT,
  ON_CHANNEL,
  OUTSIDE,
  type Phone,
  SITE,
  SITE_ID,
  USER_ID,
  install,
} from 'src/platform/testing/launch';
import {aNearbySite, aSite} from 'src/testing/records';

const OTHER_ID = '00000000-0000-4000-8000-000000000077';
const NEIGHBOUR = aNearbySite({siteId: OTHER_ID, mapId: OTHER_ID, name: 'Quay', state: 'offered'});
const MAIN = aSite({id: SITE_ID, ownerId: USER_ID});
const GATE = aSite({...MAIN, id: OTHER_ID, type: 'off', parentSiteId: SITE_ID, name: 'North gate'});

const inTray = ({tray}: Phone) =>
  tray.shown.map(({content}) => `${content.title}. ${content.body}`);

/** What these events newly put in the tray. */
async function told(phone: Phone, ...events: ServerEvent[]) {
  const all: string[] = [];
  for (const event of events) {
    const before = [...phone.tray.shown];
    phone.sockets.latest.replay(event);
    await phone.pass();
    all.push(...inTray(phone).filter((_, place) => !before.includes(phone.tray.shown[place]!)));
  }
  return all;
}

const standing = (fields: Partial<Standing>): ServerEvent => ({
  type: 'standing',
  standing: {...ON_CHANNEL, ...fields},
});

async function inPocket() {
  const phone = install('ios');
  await phone.goOnShift();
  await phone.show('background');
  phone.tray.shown = [];
  return phone;
}

describe('a worker', () => {
  test('is told of each arrival once, also where a gate overlaps, and of no neighbour', async () => {
    const phone = await inPocket();
    const back = {...SITE, state: 'pending', joinedAt: '2027-01-05T07:00:00Z'} as const;
    const sites = [back, {...back, siteId: COLLEAGUE_ID, name: 'Gate'}, NEIGHBOUR];
    const arrival = standing({status: 'pending', sites});
    expect(await told(phone, arrival, arrival)).toEqual([
      'You joined Mill Road. Its foreman is Dana. You are waiting for approval.',
    ]);
  });

  test('who arrives off shift in two fences is told of both at once', async () => {
    const sites = [SITE, {...NEIGHBOUR, foremanName: 'Omar', state: 'approved' as const}];
    const between = standing({status: 'must_pick', onShift: false, activeSiteId: null, sites});
    expect(await told(await inPocket(), between)).toEqual([
      expect.stringMatching(/^Which site.* Mill Road \(Dana\) · Quay \(Omar\)$/),
    ]);
  });

  test('is warned on the first outside fix and on leaving, until they are back', async () => {
    const phone = await inPocket();
    await phone.walkTo(offsetM(SITE, 215));
    const leaving = standing({exitPending: true});
    const gone = standing({...OUTSIDE, onShift: true, sites: [NEIGHBOUR]});
    expect(await told(phone, leaving, leaving, gone, gone)).toEqual([
      'You are leaving Mill Road. Step back inside the fence to keep the radio.',
      'You left Mill Road. Your radio is off until you walk back in.',
    ]);
    await phone.stand(ON_CHANNEL);
    expect(inTray(phone)).toEqual([]);
  });

  test('is not warned for leaving another fence, or for going home off shift', async () => {
    const phone = await inPocket();
    expect(
      await told(phone, standing({exitPending: true}), standing(OFF_SHIFT), standing(OUTSIDE)),
    ).toEqual([]);
  });

  test('is not said to have walked out of a site that closed around them', async () => {
    expect(await told(await inPocket(), standing({...OUTSIDE, onShift: true}))).toEqual([
      'You are no longer on Mill Road. Your radio is off.',
    ]);
  });

  test('on shift is asked which site, and a tap leads to the question', async () => {
    const phone = await inPocket();
    const sites = [{...SITE, state: 'offered' as const}, NEIGHBOUR];
    const between = {status: 'must_pick', activeSiteId: null, sites} as const;
    expect(await told(phone, standing(between))).toEqual([expect.stringMatching(/^Which site/)]);
    phone.tray.tap(phone.tray.shown[0]!);
    expect(phone.store.getState().phone.destination).toEqual({screen: 'Sites'});
    await told(phone, standing({...between, onShift: false}));
    expect(inTray(phone)).toEqual([]);
  });

  test('on shift is told of a pause', async () => {
    const paused = standing({
      status: 'paused',
      activeSiteId: null,
      sites: [{...SITE, paused: true}],
    });
    expect(await told(await inPocket(), paused)).toEqual([
      'Mill Road is paused. The radio is off until Dana resumes it.',
    ]);
  });
});

describe('a foreman', () => {
  async function foremanInPocket() {
    const phone = await inPocket();
    await told(phone, {type: 'site_update', site: MAIN}, {type: 'site_update', site: GATE});
    return phone;
  }

  test('hears of waiting workers as they grow, until none is left', async () => {
    const phone = await foremanInPocket();
    const counts = {
      type: 'site_counts',
      siteId: SITE_ID,
      tokenBalance: 0,
      usedToday: 0,
      onShiftCount: 0,
    } as const;
    const events = [1, 1, 3, 2, 0, 1, 0].map(pendingCount => ({...counts, pendingCount}));
    expect((await told(phone, ...events)).map(text => text.split('.')[0])).toEqual([
      '1 worker waiting at Mill Road',
      '3 workers waiting at Mill Road',
      '1 worker waiting at Mill Road',
    ]);
    expect(inTray(phone)).toEqual([]);
  });

  test('hears of each shortage once, and the notice clears when it ends', async () => {
    const phone = await foremanInPocket();
    const shortage = (since: string): ServerEvent => ({
      type: 'out_of_tokens',
      siteId: SITE_ID,
      siteName: 'Mill Road',
      since,
    });
    const first = shortage('2027-01-04T07:00:00Z');
    const notice = 'Out of tokens. Workers at Mill Road are off the channel until it is topped up.';
    expect(await told(phone, first, first, {type: 'site_update', site: MAIN})).toEqual([notice]);
    expect(inTray(phone)).toEqual([]);
    expect(await told(phone, shortage('2027-01-04T09:00:00Z'))).toEqual([notice]);
  });

  test('hears of an empty gate, and of who a trade brought into a group', async () => {
    const group = {mapId: SITE_ID, groupId: OTHER_ID, groupName: 'Sparks'};
    expect(
      await told(
        await foremanInPocket(),
        {type: 'channel_emptied', siteId: GATE.id, siteName: GATE.name},
        {type: 'group_joined', ...group, userId: COLLEAGUE_ID, displayName: 'Ana'},
      ),
    ).toEqual([
      'Nobody is on the radio at North gate (Mill Road). The last person there has left its channel.',
      'Ana joined Sparks. Their trade put them in. You can exclude them in Groups.',
    ]);
  });
});
