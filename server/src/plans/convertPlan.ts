import {type ExecFileException, execFile} from 'node:child_process';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import {promisify} from 'node:util';

import {type PlanPreview, SECOND_MS} from '@jobsite/core/protocol';

import {ApiError} from '../http/apiError';
import type {Conversion, PlanFault} from './converter';

export interface Allowance {
  timeMs: number;
  memoryBytes: number;
}

const ALLOWANCE: Allowance = {timeMs: 30 * SECOND_MS, memoryBytes: 768 * 1024 * 1024};
const MOST_OUTPUT_BYTES = 8 * 1024 * 1024;

const FAULTS: Record<PlanFault, string> = {
  not_a_plan: 'Choose a PDF, PNG, JPEG or WebP file.',
  plan_damaged: 'That file is damaged or cut short. Export it again.',
  plan_locked: 'That PDF has a password. Save a copy without one.',
  no_such_page: 'The PDF has no such page.',
  plan_too_heavy: 'That drawing is too detailed to show. Export the one sheet as a PNG or JPEG.',
};

async function runConverter(
  base64: string,
  page: number,
  allowance: Allowance,
): Promise<Conversion> {
  const program = createRequire(import.meta.url).resolve('#plan-converter');
  const run = promisify(execFile)(
    process.execPath,
    [
      `--config=${join(program, '../../../bunfig.toml')}`,
      program,
      `${page}`,
      `${allowance.memoryBytes}`,
    ],
    // It gets none of the server's secrets.
    {env: {}, timeout: allowance.timeMs, killSignal: 'SIGKILL', maxBuffer: MOST_OUTPUT_BYTES},
  );
  // If it dies before it has read the file, its exit says why.
  run.child.stdin!.on('error', () => {}).end(base64);
  try {
    return JSON.parse((await run).stdout) as Conversion;
  } catch (error) {
    if ((error as ExecFileException).signal === 'SIGKILL') return {fault: 'plan_too_heavy'};
    throw error;
  }
}

let lastTurn: Promise<unknown> = Promise.resolve();

/** The picture that a file, or one page of it, makes. Files take turns, one at a time on a node. */
export async function convertPlan(
  {base64, page}: {base64: string; page: number},
  allowance = ALLOWANCE,
): Promise<PlanPreview> {
  const turn = lastTurn.then(() => runConverter(base64, page, allowance));
  lastTurn = turn.catch(() => undefined);
  const conversion = await turn;
  if ('fault' in conversion) throw new ApiError(400, conversion.fault, FAULTS[conversion.fault]);
  return conversion;
}
