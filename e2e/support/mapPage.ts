import {type Locator, type Page, expect} from '@playwright/test';

import type {Site} from '@jobsite/core/protocol';
import {offsetM} from '@jobsite/core/rules';

import type {Jobsite, Person} from '../../server/src/testing/jobsite';
import {CALL_OVER, holdButton, talkButton} from './talking';

export const targetOf = (page: Page) => page.getByTestId('talk-target');
export const leftOutOf = (page: Page) => page.getByTestId('talk-left-out');
export const noticeOf = (page: Page) => page.getByTestId('talk-notice');
export const chipOf = (page: Page, name: string) => page.getByRole('radio', {name, exact: true});

export const longPress = (locator: Locator) => locator.click({delay: 900});

export async function middleOf(locator: Locator) {
  await locator.hover({trial: true});
  const {x, y, width, height} = (await locator.boundingBox())!;
  return {x: x + width / 2, y: y + height / 2};
}

export type Finger = {x: number; y: number};

/** Puts fingers down at the first step's places, moves them through the rest, and lifts them. */
export async function swipe(page: Page, ...steps: Finger[][]) {
  const screen = await page.context().newCDPSession(page);
  for (const [index, fingers] of [...steps, []].entries()) {
    const type = index === 0 ? 'touchStart' : fingers.length > 0 ? 'touchMove' : 'touchEnd';
    const touchPoints = fingers.map((finger, id) => ({...finger, id}));
    await screen.send('Input.dispatchTouchEvent', {type, touchPoints});
  }
}

/** Workers who stand well apart, two to a row from the north-west. */
export async function spreadCrew<const Names extends string[]>(
  jobsite: Jobsite,
  site: Site,
  ...names: Names
) {
  const crew: Person[] = [];
  for (const [index, name] of names.entries()) {
    const spot = offsetM(site, 100 - 100 * Math.floor(index / 2), index % 2 ? 70 : -70);
    crew.push(await jobsite.worker(spot, name));
  }
  return crew as {[Index in keyof Names]: Person};
}

export const makeGroup = (foreman: Person, site: Site, name: string, members: Person[]) =>
  foreman.api('createGroup', {
    id: site.id,
    body: {name, colour: '#1560C4', memberIds: members.map(({id}) => id)},
  });

/** Makes one call from the page, and returns the names of those among `people` who got its audio. */
export async function whoHears(page: Page, people: Person[], hold = () => holdButton(page)) {
  const counts = () => Promise.all(people.map(async person => (await person.heard()).length));
  const before = await counts();
  const hearers = async () => {
    const now = await counts();
    return people.filter((_, index) => now[index]! > before[index]!).map(({name}) => name);
  };
  await expect(talkButton(page)).toBeEnabled();
  await hold();
  await expect(noticeOf(page)).toHaveText(/Talking to/);
  await expect.poll(hearers).not.toEqual([]);
  await page.mouse.up();
  await expect(noticeOf(page)).toHaveText(CALL_OVER);
  return hearers();
}
