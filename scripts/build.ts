import {buildServer, removeServerBundles} from './buildServer';
import {buildTowns} from './buildTowns';
import {buildWeb} from './buildWeb';

if (process.argv.includes('--clean')) await removeServerBundles();
await buildServer();
await Promise.all([process.argv.includes('--server-only') || buildWeb(), buildTowns()]);
