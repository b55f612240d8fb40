import {randomBytes} from 'node:crypto';
import sharp from 'sharp';
import {describe, expect, test} from 'vitest';

import {type Allowance, convertPlan} from './convertPlan';
import {BLUE_SHEET, RED_SHEET, pdfOf} from './testing/pdf';

const MB = 1024 * 1024;

async function convert(file: Buffer, page = 1, allowance?: Allowance) {
  const {base64, ...facts} = await convertPlan({base64: file.toString('base64'), page}, allowance);
  const picture = sharp(Buffer.from(base64, 'base64'));
  const {format, width, height, exif, size} = await picture.metadata();
  const colour = [...(await picture.resize(1, 1).raw().toBuffer())].map(level =>
    Math.round(level / 255),
  );
  return {...facts, format, width, height, exif, size: size!, colour};
}

const blank = (width: number, height: number, background = '#0000') =>
  sharp({create: {width, height, channels: 4, background}});
const noise = (side: number) =>
  sharp(randomBytes(side * side * 3), {raw: {width: side, height: side, channels: 3}});

describe('a plan is made from', () => {
  test('the chosen page of a PDF, turned as the PDF says', async () => {
    expect(await convert(pdfOf([BLUE_SHEET, RED_SHEET], {rotate: 90}), 2)).toMatchObject({
      format: 'webp',
      pageCount: 2,
      aspect: 1.5,
      height: 3072,
      colour: [1, 0, 0],
    });
  });

  test('a clear PNG, on white', async () => {
    expect(await convert(await blank(400, 100).png().toBuffer())).toMatchObject({
      pageCount: 1,
      aspect: 0.25,
      width: 400,
      colour: [1, 1, 1],
    });
  });

  test('a photo, upright and without its metadata', async () => {
    const photo = await blank(400, 100, 'blue').withMetadata({orientation: 6}).jpeg().toBuffer();
    expect(await convert(photo)).toMatchObject({aspect: 4, exif: undefined, colour: [0, 0, 1]});
  });

  test('a grainy photo, small enough for a weak signal', async () => {
    const {size} = await convert(await noise(1400).jpeg().toBuffer());
    expect(size).toBeLessThan(MB);
  });
});

describe('a file is refused, with the reason, if it is', () => {
  const key = `<${'ab'.repeat(32)}>`;
  const trailer = `/Encrypt<</Filter/Standard/V 1/R 2/P -4/O${key}/U${key}>>/ID[<00><00>]`;
  const halfOf = (file: Buffer) => file.subarray(0, file.length / 2);
  async function claimingHugeSize() {
    const jpeg = await blank(8, 8).jpeg().toBuffer();
    const frameHeader = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
    return jpeg.fill(0x7f, frameHeader + 5, frameHeader + 9);
  }

  test.each<[string, string, () => Buffer | Promise<Buffer>, number?]>([
    ['empty', 'not_a_plan', () => Buffer.alloc(0)],
    ['an SVG', 'not_a_plan', () => Buffer.from('<svg width="9" height="9"></svg>')],
    ['half a PNG', 'plan_damaged', async () => halfOf(await noise(99).png().toBuffer())],
    ['half a JPEG', 'plan_damaged', async () => halfOf(await noise(99).jpeg().toBuffer())],
    ['half a PDF', 'plan_damaged', () => halfOf(pdfOf([RED_SHEET]))],
    ['a PDF with a password', 'plan_locked', () => pdfOf([RED_SHEET], {trailer})],
    ['short of the page', 'no_such_page', () => pdfOf([RED_SHEET]), 2],
    ['a billion pixels', 'plan_too_heavy', claimingHugeSize],
  ])('%s', async (_what, code, make, page = 1) => {
    await expect(convert(await make(), page)).rejects.toMatchObject({status: 400, code});
  });

  test.each([
    ['time', `${RED_SHEET}\n`.repeat(200_000), {timeMs: 1000, memoryBytes: 4096 * MB}],
    ['memory', 'q '.repeat(20_000_000), {timeMs: 600_000, memoryBytes: 400 * MB}],
  ])('a small PDF that needs too much %s', async (_what, operators, allowance) => {
    await expect(convert(pdfOf([operators]), 1, allowance)).rejects.toMatchObject({
      code: 'plan_too_heavy',
    });
  });
});
