import {buildServer} from './buildServer';
import {buildTowns} from './buildTowns';
import {buildWeb} from './buildWeb';

await buildServer();
await Promise.all([process.argv.includes('--server-only') || buildWeb(), buildTowns()]);
