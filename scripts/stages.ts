import {spawn} from 'node:child_process';
import {once} from 'node:events';

import {inParallel} from '../bench/src/rig/inParallel';
import {ROOT} from './root.js';

export interface Stage {
  name: string;
  command: string;
  /** From 0 to 19. A stage gives way to those with a lower number. */
  niceness: number;
}

interface Outcome {
  name: string;
  hasPassed: boolean;
  seconds: number;
}

/** Babel makes much short-lived garbage, so Jest and Metro run a tenth faster with room for it. */
const ROOMY_HEAP = '--max-semi-space-size=64';

export const describeOutcome = ({name, hasPassed, seconds}: Outcome): string =>
  `${name}: ${hasPassed ? 'ok' : 'FAILED'} in ${seconds} s`;

/** Its output is held until it ends, so that stages that run together never mix their lines. */
async function runStage({name, command, niceness}: Stage): Promise<Outcome> {
  console.log(`Started: ${name}`);
  const startedAt = performance.now();
  const child = spawn('nice', ['-n', `${niceness}`, ...command.split(' ')], {
    cwd: ROOT,
    env: {...process.env, NODE_OPTIONS: `${ROOMY_HEAP} ${process.env.NODE_OPTIONS ?? ''}`},
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', text => output.push(text));
  const [code] = await once(child, 'close');
  const seconds = Math.round((performance.now() - startedAt) / 1000);
  const outcome = {name, hasPassed: code === 0, seconds};
  console.log(`\n=== ${describeOutcome(outcome)}\n$ ${command}\n${Buffer.concat(output)}`);
  return outcome;
}

/** Starts the stages in order, `width` at a time. One that fails stops no other. */
export function runStages(stages: Stage[], width: number): Promise<Outcome[]> {
  return inParallel(stages.length, index => runStage(stages[index]!), width);
}
