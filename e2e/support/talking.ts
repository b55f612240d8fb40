import {type Page, expect} from '@playwright/test';

import {AUDIO_FRAME, PACKET_MS} from '@jobsite/core/protocol';
import {type Cue, toneSamples} from '@jobsite/core/radio';

import type {AppOptions} from './app';
import {type Tapped, type TappedWindow, tapAudio, toneMark} from './audioTap';

export interface RadioPage {
  page: Page;
  tapped(): Promise<Tapped>;
  /** How many audio messages the server has sent to this page. */
  audioMessages(): number;
}

/** The notice after a transmission that went out whole, whoever heard it. */
export const CALL_OVER = /Waiting to be heard|Heard by|heard? that/;

export const talkButton = (page: Page) => page.getByTestId('talk');
export const pinOf = (page: Page, name: string) =>
  page.getByTestId('pin').and(page.getByLabel(name));

/** Opens a page with `open`, and listens in on its microphone, its loudspeaker and its socket. */
export async function openRadio<Options extends AppOptions>(
  open: (options: Options) => Promise<Page>,
  options: Options,
): Promise<RadioPage> {
  let tapped!: RadioPage['tapped'];
  let audioMessages = 0;
  const page = await open({
    ...options,
    async prepare(page: Page) {
      tapped = await tapAudio(page);
      await options.prepare?.(page);
      page.on('websocket', socket =>
        socket.on('framereceived', ({payload}) => {
          if (typeof payload !== 'string' && payload[0] === AUDIO_FRAME) audioMessages++;
        }),
      );
    },
  });
  return {page, tapped, audioMessages: () => audioMessages};
}

/** Waits for the channel, and touches the page, without which a browser plays no sound. */
export async function readyToTalk({page}: RadioPage) {
  await expect(talkButton(page)).toBeEnabled({timeout: 60_000});
  await page.keyboard.press('ArrowUp');
}

export async function holdButton(page: Page) {
  await talkButton(page).hover();
  await page.mouse.down();
}

/** Waits until the microphone has given this much more. */
export async function speakFor({page}: RadioPage, ms: number) {
  const before = await page.evaluate<number>('tapped().encoded.length');
  await page.waitForFunction(
    count => (window as TappedWindow).tapped().encoded.length >= count,
    before + ms / PACKET_MS,
    {polling: 100, timeout: ms + 60_000},
  );
}

export async function expectTone({tapped}: RadioPage, cue: Cue) {
  await expect.poll(async () => (await tapped()).tones, cue).toContain(toneMark(toneSamples(cue)));
}

/** Lets go, and waits until the listener has played every packet that the speaker made. */
export async function releaseAndHear(speaker: RadioPage, listener: RadioPage) {
  await speaker.page.mouse.up();
  await expect(speaker.page.getByText(CALL_OVER)).toBeVisible({timeout: 30_000});
  const {encoded} = await speaker.tapped();
  await expect
    .poll(async () => (await listener.tapped()).decoded.slice(-encoded.length), {timeout: 30_000})
    .toEqual(encoded);
  await expect(listener.page.getByText(/is talking/)).toHaveCount(0, {timeout: 30_000});
}
