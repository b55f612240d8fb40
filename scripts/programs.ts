import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

/** The first of these programs that is on PATH, or in one of `moreFolders`. */
export function findProgram(names: string[], moreFolders: string[] = []): string | undefined {
  const folders = [...(process.env.PATH ?? '').split(delimiter), ...moreFolders];
  return names.flatMap(name => folders.map(folder => join(folder, name))).find(existsSync);
}

/** Undefined leaves it to Playwright, which then uses the one that it installed. */
export const findChromium = (...preferred: string[]): string | undefined =>
  process.env.CHROMIUM_PATH ||
  findProgram([...preferred, 'chromium', 'chromium-browser', 'google-chrome']);
