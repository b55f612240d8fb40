import {networkInterfaces} from 'node:os';

import {OperatorError} from '../operatorError';
import {startServer} from '../server';
import {type Settings, isLoopback} from '../settings';

function lanUrls(url: string): string[] {
  return Object.values(networkInterfaces())
    .flatMap(addresses => addresses ?? [])
    .filter(({family, internal}) => family === 'IPv4' && !internal)
    .map(({address}) => url.replace('127.0.0.1', address));
}

function welcome(url: string, {host, demoContact, dataDir, databaseUrl}: Settings): string {
  const lines = [`Jobsite Push Talk is running in local mode at ${url}`];
  if (!isLoopback(host)) {
    lines.push(`Anyone on this network can sign in as anyone, at ${lanUrls(url).join(' or ')}`);
  }
  lines.push('Sign in with any e-mail or phone number, and the code 000000.');
  if (demoContact) lines.push(`For a site with a simulated crew, sign in as ${demoContact}.`);
  if (!databaseUrl) lines.push(`Data is kept in ${dataDir}.`);
  return `\n${lines.join('\n')}\nPress Ctrl+C to stop.\n`;
}

/** Serves until SIGINT or SIGTERM, then drains. */
export async function runServer(settings: Settings): Promise<void> {
  // The listeners stay: npm passes on a signal that its process group has had already.
  const stopped = new Promise(resolve => process.on('SIGINT', resolve).on('SIGTERM', resolve));
  const server = await startServer(settings).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new OperatorError(
      `${error.message} Choose another with --port, or with METRICS_PORT for metrics.`,
    );
  });
  try {
    const crew = settings.demoContact && (await (await import('../demo')).startCrew(server.url));
    if (settings.mode === 'local') console.log(welcome(server.url, settings));
    await stopped;
    if (crew) await crew.stop();
  } finally {
    await server.close();
  }
  // All is stored, and a recent call's catch-up timer would hold the process for 15 s more.
  process.exit();
}
