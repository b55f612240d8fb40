import {startPostgres} from './postgres';
import {run} from './run.js';

// Ctrl+C reaches Vitest too, and PostgreSQL must still be stopped afterwards.
process.on('SIGINT', () => undefined);

const postgres = await startPostgres();
const args = ['run', 'test:server', '--', '--project', 'cluster', ...process.argv.slice(2)];
await run('npm', args, {env: {TEST_DATABASE_URL: postgres.url}})
  .catch(() => (process.exitCode = 1))
  .finally(postgres.stop);
