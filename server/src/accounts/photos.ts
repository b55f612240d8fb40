import type Sharp from 'sharp';

import {ApiError} from '../http/apiError';

const SIDE_PIXELS = 256;
const MOST_MEGAPIXELS = 25;
/** JPEG, PNG and WebP. sharp also parses SVG, TIFF and more, which no upload should reach. */
// eslint-disable-next-line no-control-regex
const SIGNATURE = /^(\xff\xd8\xff|\x89PNG\r\n\x1a\n|RIFF.{4}WEBP)/s;

const notAnImage = (): ApiError =>
  new ApiError(400, 'not_an_image', 'Choose a JPEG, PNG or WebP photo.');

async function reencode(sharp: typeof Sharp, file: Buffer): Promise<Buffer> {
  sharp.cache(false);
  sharp.concurrency(1);
  const image = sharp(file, {limitInputPixels: false, autoOrient: true, failOn: 'error'});
  // This reads the header alone, so a small file that unpacks to gigabytes is never unpacked.
  const {width, height} = await image.metadata();
  if (width * height > MOST_MEGAPIXELS * 1e6) {
    throw new ApiError(
      413,
      'too_large',
      `Choose a photo of ${MOST_MEGAPIXELS} megapixels or less.`,
    );
  }
  return image
    .resize(SIDE_PIXELS, SIDE_PIXELS)
    .flatten({background: 'white'})
    .jpeg({quality: 80})
    .toBuffer();
}

let lastTurn: Promise<unknown> = Promise.resolve();

/** An upright square JPEG without metadata. Photos take turns, which bounds memory and CPU. */
export async function toProfilePhoto(file: Buffer): Promise<Buffer> {
  if (!SIGNATURE.test(file.toString('latin1', 0, 12))) throw notAnImage();
  // Loaded by the first upload, since it takes 12 MB and most days have none.
  const {default: sharp} = await import('sharp');
  const turn = lastTurn.then(() => reencode(sharp, file));
  lastTurn = turn.catch(() => undefined);
  return turn.catch((error: unknown) => {
    throw error instanceof ApiError ? error : notAnImage();
  });
}
