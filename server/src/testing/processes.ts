import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {type AddressInfo, createServer} from 'node:net';
import {fileURLToPath} from 'node:url';

import {until} from './phone';

/** The built `jobsite-ptt` command. */
export const COMMAND = ['node', fileURLToPath(new URL('../../dist/cli.js', import.meta.url))];

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const {port} = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Starts a program with no settings but `env`, so that a developer's own never reach a test. */
export function launch([program, ...args]: string[], env: NodeJS.ProcessEnv = {}) {
  const child = spawn(program!, args, {env: {PATH: process.env.PATH, ...env}});
  const exited = once(child, 'close').then(([code]) => code as number | null);
  const running = {
    pid: child.pid!,
    output: '',
    hasExited: false,
    exited,
    stop: (signal: NodeJS.Signals = 'SIGKILL') => (child.kill(signal), exited),
  };
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', text => (running.output += text));
  void exited.then(() => (running.hasExited = true));
  return running;
}

/** Runs the command to its end. */
export async function runCommand(args: string[], env?: NodeJS.ProcessEnv, command = COMMAND) {
  const running = launch([...command, ...args], env);
  return {code: await running.exited, output: running.output};
}

/** Starts `local` or `serve` on a free port, and waits until it listens. */
export async function launchServer(args: string[], env?: NodeJS.ProcessEnv, command = COMMAND) {
  const running = launch([...command, ...args, '--port', '0'], env);
  const [url] = await until(
    () => {
      if (running.hasExited) throw new Error(`The server did not start: ${running.output}`);
      return running.output.match(/https?:\/\/127\.0\.0\.1:\d+/);
    },
    'the server to listen',
    60_000,
  );
  return Object.assign(running, {url});
}
