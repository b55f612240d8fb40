import {Command} from 'commander';

import {restore} from '../db/backup';
import {ApiError} from '../http/apiError';
import {OperatorError} from '../operatorError';
import {type Flags, type Settings, VERSION, readSettings} from '../settings';
import {backUpStore, copyStore, grant, importPlaces, revoke} from './administer';
import {runServer} from './runServer';

const program = new Command('jobsite-ptt')
  .description('A push-to-talk radio for building crews, where the site map is the contact list.')
  .version(VERSION)
  .showHelpAfterError();

const PORT = ['--port <number>', 'the port to listen on (default: 8080)'] as const;
const data = (mode: string): [string, string] => [
  '--data <folder>',
  `the embedded store's folder (default: .data/${mode})`,
];

program
  .command('local')
  .description('try it on this machine: code 000000, free tokens and a simulated crew')
  .option(...PORT)
  .option(...data('local'))
  .option('--no-crew', 'leave out the demo site and its simulated workers')
  .option('--lan', 'let phones on this network in; anyone there can sign in as anyone')
  .action((flags: Flags) => runServer(readSettings('local', flags)));

program
  .command('serve')
  .description('run the real service, with its settings from the environment')
  .option(...PORT)
  .option(...data('serve'))
  .option('--host <address>', 'the address to listen on (default: 127.0.0.1)')
  .action((flags: Flags) => runServer(readSettings('serve', flags)));

function storeCommand(
  parent: Command,
  usage: string,
  description: string,
  action: (settings: Settings, first: string, second: string) => void | Promise<void>,
): void {
  const command = parent
    .command(usage)
    .description(description)
    .option(...data('serve'));
  command.action(() =>
    action(readSettings('administer', command.opts()), ...(command.args as [string, string])),
  );
}

const tokens = program.command('tokens').description('credit a pool');
storeCommand(tokens, 'grant <contact> <amount>', "add tokens to an account's pool", grant);
const sessions = program.command('sessions').description('sign an account out');
storeCommand(sessions, 'revoke <contact>', 'sign an account out on every device', revoke);
const places = program.command('places').description('add to the address search');
storeCommand(places, 'import <file>', 'add street addresses from OpenAddresses CSV', importPlaces);
storeCommand(program, 'backup <file>', 'copy the embedded store, even while it runs', backUpStore);
storeCommand(program, 'restore <file>', 'make a new store from a backup', ({dataDir}, file) => {
  restore(file, dataDir);
  console.log(`Restored into ${dataDir}.`);
});
storeCommand(program, 'copy-to-postgres', 'copy a stopped store into DATABASE_URL', copyStore);

try {
  await program.parseAsync();
} catch (error) {
  // Faults of the system, such as a missing file or a refused connection, need no stack either.
  const fault = (
    error instanceof ApiError ? (error.cause ?? error) : error
  ) as NodeJS.ErrnoException;
  console.error(fault instanceof OperatorError || fault.code ? fault.message || fault.code : fault);
  process.exitCode = 1;
}
