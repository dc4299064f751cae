import mysql from 'mysql2/promise';
import {SetupError, environment} from './environment.mjs';

/** Returns `DATABASE_URL` with the database `name`. */
export function getDatabaseUrl(name) {
  const url = new URL(environment.DATABASE_URL);
  url.pathname = `/${name}`;
  return url.href;
}

/** Runs one statement on a connection of its own and resolves with its rows. */
export async function runQuery(databaseUrl, statement, values) {
  const connection = await mysql.createConnection(databaseUrl).catch(error => {
    throw new SetupError(
      `Cannot connect to MySQL at ${new URL(databaseUrl).host} (${error.code}): start it, or set DATABASE_URL in .env.`,
    );
  });
  try {
    const [rows] = await connection.query(statement, values);
    return rows;
  } finally {
    await connection.end();
  }
}

function runDatabaseStatement(databaseUrl, statement) {
  const serverUrl = new URL(databaseUrl);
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
