// Draws the app's icons: a map pin that speaks. Run it with `node app/assets/icons/draw.mjs`.
import {fileURLToPath} from 'node:url';
import sharp from 'sharp';

const INK = '#17181B';
const ACCENT = '#D53A94';
const WHITE = '#FFFFFF';

const BAR_HEIGHTS = [90, 190, 270, 190, 90];
const bars = colour =>
  BAR_HEIGHTS.map(
    (height, place) =>
      `<rect x="${342 + place * 74}" y="${440 - height / 2}" width="44" height="${height}" rx="22" fill="${colour}"/>`,
  ).join('');
const PIN = 'M512 868 321 631A270 270 0 1 1 703 631Z';
const pin = colour =>
  `<path d="${PIN}" fill="${colour}" stroke="${colour}" stroke-width="24" stroke-linejoin="round"/>`;

const mark = pin(ACCENT) + bars(WHITE);
const tile = radius => `<rect width="1024" height="1024" rx="${radius}" fill="${INK}"/>${mark}`;
const stencil = `<mask id="m">${pin(WHITE)}${bars('#000')}</mask><rect width="1024" height="1024" fill="${WHITE}" mask="url(#m)"/>`;
const scaled = (scale, art) =>
  `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${art}</g>`;

const ICONS = {
  icon: [1024, tile(0)],
  splash: [512, tile(230)],
  favicon: [64, tile(230)],
  // Android crops a launcher icon to its middle two thirds.
  adaptive: [1024, scaled(0.66, mark)],
  monochrome: [1024, scaled(0.66, stencil)],
  notification: [96, scaled(1.3, stencil)],
};

for (const [name, [size, art]] of Object.entries(ICONS)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${art}</svg>`;
  await sharp(Buffer.from(svg))
    .resize(size)
    .png({palette: true})
    .toFile(fileURLToPath(new URL(`${name}.png`, import.meta.url)));
}
