import {buildServer} from '../buildServer';
import {buildTowns} from '../buildTowns';

/** Tests run the SQLite worker and the command from their builds, as users do. */
export async function setup() {
  await buildServer();
  await buildTowns();
}
