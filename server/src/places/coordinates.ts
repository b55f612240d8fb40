import type {Point} from '@jobsite/core/rules';

const NUMBER = String.raw`\d{1,3}(?:\.\d+)?`;
/** Degrees, then minutes and seconds if there are any. */
const SIZE = String.raw`(${NUMBER})(?:(?:°| )(${NUMBER})(?:(?:'| )(${NUMBER}))?)?[°'"]?`;
const SPELLINGS = [
  // Without hemispheres, a space can only part the two numbers.
  String.raw`([-+]?)(${NUMBER})(?:°(?:(${NUMBER})'(?:(${NUMBER})")?)?)?()`,
  `([NSEW]) ?${SIZE}()`,
  `()${SIZE} ?([NSEW])`,
].map(angle => new RegExp(String.raw`^${angle}(?: ?[,;/] ?| |(?<=\D)|(?=\D))${angle}$`));

const LONGEST = 200;

function tidy(typed: string): string {
  const text = typed
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"')
    .replace(/[\s\p{Cf}()[\]]+/gu, ' ')
    .replace(/ ?([°'"]) ?/g, '$1')
    .trim()
    .replace(/^LAT(?:ITUDE)?[:= ]*(.+?)(?:LO?NG|LON|LONGITUDE)[:= ]+/, '$1 ');
  const hasDecimalCommas = !text.includes('.') && text.match(/\d+,\d+/g)?.length === 2;
  return (hasDecimalCommas ? text.replace(/(\d+),(\d+)/g, '$1.$2') : text).replace(/ +/g, ' ');
}

function angleOf([before, degrees, minutes, seconds, after]: string[]): [number, string] {
  const side = `${before}${after}`;
  const parts = [Number(minutes ?? 0), Number(seconds ?? 0)] as const;
  const size = Math.max(...parts) < 60 ? Number(degrees) + parts[0] / 60 + parts[1] / 3600 : NaN;
  return [/[-SW]/.test(side) ? -size : size, side];
}

/** Reads decimal degrees, and degrees with minutes and seconds. */
export function parseCoordinates(typed: string): Point | null {
  if (typed.trim().length > LONGEST) return null;
  const text = tidy(typed);
  // Whole degrees are no use for a site, and "50 N 100 W" is an address in Utah.
  if (!/[.°]|\d \d+ \d+ ?[NS]/.test(text)) return null;
  const match = SPELLINGS.map(spelling => spelling.exec(text)).find(Boolean);
  if (!match) return null;

  const angles = [angleOf(match.slice(1, 6)), angleOf(match.slice(6))] as const;
  const [[lat, latSide], [lng, lngSide]] = /[EW]/.test(angles[0][1])
    ? [angles[1], angles[0]]
    : angles;
  if (/[EW]/.test(latSide) || /[NS]/.test(lngSide)) return null;
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? {lat, lng} : null;
}
