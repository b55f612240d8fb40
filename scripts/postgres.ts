import {execFileSync} from 'node:child_process';
import {chownSync, existsSync, mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {freePort} from '../server/src/testing/processes';
import {findProgram} from './programs';

/** Debian keeps the server's programs off PATH. */
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function postgresProgram(name: string): string {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const program = findProgram(
    [name],
    versions.map(version => join(DEBIAN_VERSIONS, version, 'bin')),
  );
  if (!program) throw new Error(`PostgreSQL's ${name} was not found. Install PostgreSQL.`);
  return program;
}

/** PostgreSQL refuses to run as root. */
function unprivileged(): {uid: number; gid: number} | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return {uid: idOf('-u'), gid: idOf('-g')};
}

/** A throwaway PostgreSQL on loopback. */
export async function startPostgres(): Promise<{url: string; stop(): void}> {
  const folder = mkdtempSync(join(tmpdir(), 'ptt-postgres-'));
  const user = unprivileged();
  if (user) chownSync(folder, user.uid, user.gid);
  const call = (name: string, ...args: string[]): unknown =>
    execFileSync(postgresProgram(name), ['--pgdata', 'data', ...args], {cwd: folder, ...user});

  const port = await freePort();
  call('initdb', '--username=ptt', '--auth=trust', '--encoding=UTF8', '--no-sync');
  const options = `-h 127.0.0.1 -p ${port} -k ${folder} -c max_connections=300`;
  call('pg_ctl', 'start', '--wait', '--log', 'log', '--options', options);
  return {
    url: `postgres://ptt@127.0.0.1:${port}/postgres`,
    stop() {
      call('pg_ctl', 'stop', '--mode', 'immediate');
      rmSync(folder, {recursive: true});
    },
  };
}
