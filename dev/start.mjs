/** `npm run dev`: starts the server, Metro, the email inbox and the browser preview. */
import {spawn} from 'node:child_process';
import {resolve} from 'node:path';
import {seedDemoData} from './demo/seed.mjs';
import {startInboxPage} from './inboxPage.mjs';
import {startPreview} from './preview/startPreview.mjs';
import {createDatabase} from './stack/database.mjs';
import {HOST, SetupError, environment, runScript} from './stack/environment.mjs';
import {Inbox, startSmtpListener} from './stack/inbox.mjs';
import {probePort} from './stack/network.mjs';
import {runCargo, startServer} from './stack/server.mjs';

const PORT_VARIABLES = ['API_PORT', 'METRO_PORT', 'PREVIEW_PORT', 'SMTP_PORT', 'INBOX_PORT'];

const getPort = variable => Number(environment[variable]);
const getAddress = variable => `${HOST}:${getPort(variable)}`;

async function checkPorts() {
  for (const variable of PORT_VARIABLES) {
    await probePort(getPort(variable)).catch(() => {
      throw new SetupError(
        `Port ${getPort(variable)} is in use: stop the program that uses it, or set ${variable} in .env.`,
      );
    });
  }
}

async function startInbox() {
  const inbox = new Inbox();
  await startSmtpListener(getPort('SMTP_PORT'), inbox);
  startInboxPage(getPort('INBOX_PORT'), inbox);
  return inbox;
}

function startMetro() {
  const args = [
    'node_modules/react-native/cli.js',
    'start',
    '--no-interactive',
    '--port',
    environment.METRO_PORT,
  ];
  const metro = spawn(process.execPath, args, {
    env: environment,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  process.on('exit', () => metro.kill());
}

await runScript(async () => {
  // The `exit` listeners stop the child processes.
  ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal => process.on(signal, () => process.exit()));
  await checkPorts();
  await createDatabase(environment.DATABASE_URL);
  runCargo(['build', '--locked']);

  const apiUrl = `http://${getAddress('API_PORT')}`;
  const inbox = await startInbox();
  const server = await startServer({
    DATABASE_URL: environment.DATABASE_URL,
    SMTP_URL: `smtp://${getAddress('SMTP_PORT')}`,
    BIND_ADDRESS: getAddress('API_PORT'),
    PUBLIC_URL: apiUrl,
    UPLOAD_DIRECTORY: resolve('.data/uploads'),
  });
  server.child.stderr.pipe(process.stderr);
  server.child.on('exit', code => process.exit(code ?? 1));

  await seedDemoData({apiUrl, inbox});
  await startPreview({port: getPort('PREVIEW_PORT'), apiUrl, inbox});
  startMetro();

  console.log(`
Muster is running. Press Ctrl-C to stop.
  Browser preview  http://${getAddress('PREVIEW_PORT')}
  Email inbox      http://${getAddress('INBOX_PORT')}
  Server           ${apiUrl}
  Metro            http://${getAddress('METRO_PORT')}
`);
});
