import mysql from 'mysql2/promise';
import {HOST, SetupError, environment} from './environment.mjs';

const LOOPBACK_HOSTS = [HOST, 'localhost', '[::1]'];

function parseDatabaseUrl(databaseUrl) {
  if (!URL.canParse(databaseUrl)) {
    throw new SetupError('DATABASE_URL is invalid: use mysql://user:password@host:port/database.');
  }
  return new URL(databaseUrl);
}

/** Returns `DATABASE_URL` with the database `name`. */
export function getDatabaseUrl(name) {
  const url = parseDatabaseUrl(environment.DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

/** Like the server, it uses plaintext on loopback and verified TLS elsewhere. */
export async function connectToDatabase(databaseUrl) {
  const url = Object.assign(parseDatabaseUrl(databaseUrl), {search: ''});
  const securityOptions = LOOPBACK_HOSTS.includes(url.hostname)
    ? {allowPublicKeyRetrieval: true}
    : {ssl: {verifyIdentity: true}};
  try {
    return await mysql.createConnection({uri: url.href, timezone: 'Z', ...securityOptions});
  } catch (error) {
    throw new SetupError(
      `Cannot connect to MySQL at ${url.host} (${error.code}): start it, or set DATABASE_URL in .env.`,
    );
  }
}

/** Runs one statement on a connection of its own and resolves with its rows. */
export async function runQuery(databaseUrl, statement, values) {
  const connection = await connectToDatabase(databaseUrl);
  try {
    const [rows] = await connection.query(statement, values);
    return rows;
  } finally {
    await connection.end();
  }
}

function runDatabaseStatement(databaseUrl, statement) {
  const serverUrl = parseDatabaseUrl(databaseUrl);
  const name = serverUrl.pathname.slice(1);
  serverUrl.pathname = '/';
  return runQuery(serverUrl.href, statement, [name]);
}

export function createDatabase(databaseUrl) {
  return runDatabaseStatement(databaseUrl, 'CREATE DATABASE IF NOT EXISTS ??');
}

export function dropDatabase(databaseUrl) {
  return runDatabaseStatement(databaseUrl, 'DROP DATABASE IF EXISTS ??');
}
