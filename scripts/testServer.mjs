/** Runs the server's tests. SQLx creates one database per test and lists them in `muster_test`. */
import {createDatabase, getDatabaseUrl} from '../dev/stack/database.mjs';
import {runScript} from '../dev/stack/environment.mjs';
import {runCargo} from '../dev/stack/server.mjs';

await runScript(async () => {
  const databaseUrl = getDatabaseUrl('muster_test');
  await createDatabase(databaseUrl);
  runCargo(['test', '--locked', ...process.argv.slice(2)], {DATABASE_URL: databaseUrl});
});
