import {statSync} from 'node:fs';
import {join} from 'node:path';

import {ROOT} from './root.js';
import {run} from './run.js';

const INDEX = 'server/dist/towns.db';
const BUILDER = 'server/src/places/buildTownIndex.ts';
const INPUTS = [BUILDER, 'server/src/places/regions.ts', 'server/src/places/words.ts'];

const changedAt = (path: string): number =>
  statSync(join(ROOT, path), {throwIfNoEntry: false})?.mtimeMs ?? 0;

/** Builds the bundled index of towns and postcodes, unless it is newer than what makes it. */
export async function buildTowns(): Promise<void> {
  if (INPUTS.every(input => changedAt(input) < changedAt(INDEX))) return;
  console.log('Indexing towns and postcodes.');
  await run('npx', ['bun', BUILDER, INDEX]);
}
