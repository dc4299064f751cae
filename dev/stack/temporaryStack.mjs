import {randomBytes} from 'node:crypto';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createDatabase, dropDatabase, getDatabaseUrl} from './database.mjs';
import {HOST} from './environment.mjs';
import {Inbox, startSmtpListener} from './inbox.mjs';
import {probePort} from './network.mjs';
import {startServer} from './server.mjs';

/** A server with its own database, upload directory and SMTP listener, for tests and benchmarks. */
export class TemporaryStack {
  inbox = new Inbox();
  databaseUrl = getDatabaseUrl(`muster_test_${randomBytes(6).toString('hex')}`);

  async start({variables, ...serverOptions} = {}) {
    this.smtpPort = await probePort();
    await this.startSmtp();
    await createDatabase(this.databaseUrl);

    const address = `${HOST}:${await probePort()}`;
    this.apiUrl = `http://${address}`;
    this.variables = {
      DATABASE_URL: this.databaseUrl,
      SMTP_URL: `smtp://${HOST}:${this.smtpPort}`,
      BIND_ADDRESS: address,
      PUBLIC_URL: this.apiUrl,
      UPLOAD_DIRECTORY: mkdtempSync(join(tmpdir(), 'muster-uploads-')),
      ...variables,
    };
    this.server = await startServer(this.variables, serverOptions);
    return this;
  }

  async startSmtp() {
    this.stopSmtp = await startSmtpListener(this.smtpPort, this.inbox);
  }

  /** Kills the server and starts another on the same address and data. */
  async restartServer({variables, ...serverOptions} = {}) {
    await this.server.stop();
    this.server = await startServer({...this.variables, ...variables}, serverOptions);
  }

  async stop() {
    await this.server.stop();
    await this.stopSmtp();
    await dropDatabase(this.databaseUrl);
    rmSync(this.variables.UPLOAD_DIRECTORY, {recursive: true, force: true});
  }
}
