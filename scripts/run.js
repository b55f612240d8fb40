import {spawn} from 'node:child_process';
import {once} from 'node:events';

import {ROOT} from './root.js';

/**
 * Runs a command with its output shown, and rejects if it fails.
 *
 * @param {string} command
 * @param {string[]} args
 * @param {{cwd?: string, env?: NodeJS.ProcessEnv}} [options]
 * @returns {Promise<void>}
 */
export async function run(command, args, {cwd = ROOT, env} = {}) {
  const child = spawn(command, args, {cwd, env: {...process.env, ...env}, stdio: 'inherit'});
  const [code] = await once(child, 'exit');
  if (code !== 0) throw new Error(`Failed: ${command} ${args.join(' ')}`);
}
