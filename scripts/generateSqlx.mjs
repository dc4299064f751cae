/** Regenerates `server/.sqlx/`, or verifies it with `--check`. Requires MySQL and sqlx-cli. */
import {createDatabase, dropDatabase, getDatabaseUrl} from '../dev/stack/database.mjs';
import {runScript} from '../dev/stack/environment.mjs';
import {runCargo} from '../dev/stack/server.mjs';

await runScript(async () => {
  // `server/sqlx.toml` refers to this database name.
  const variables = {DATABASE_URL: getDatabaseUrl('muster_schema'), SQLX_OFFLINE: 'false'};
  await dropDatabase(variables.DATABASE_URL);
  await createDatabase(variables.DATABASE_URL);
  runCargo(['sqlx', 'migrate', 'run'], variables);
  runCargo(['sqlx', 'prepare', ...process.argv.slice(2)], variables);
});
