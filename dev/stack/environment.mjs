import {existsSync, readFileSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {parseEnv} from 'node:util';

export const HOST = '127.0.0.1';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const readEnvironmentFile = path => (existsSync(path) ? parseEnv(readFileSync(path, 'utf8')) : {});

/** The defaults in `.env.example`, overridden by `.env` and then by the process environment. */
export const environment = {
  ...readEnvironmentFile('.env.example'),
  ...readEnvironmentFile('.env'),
  ...process.env,
};

/** A fault in the local set-up. Its one-line message says what to do. */
export class SetupError extends Error {}

/** Runs the `main` function of a script and prints a `SetupError` without a stack trace. */
export async function runScript(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}

export function findChromium() {
  const candidates = environment.PATH.split(delimiter).flatMap(directory =>
    CHROMIUM_NAMES.map(name => join(directory, name)),
  );
  const path = environment.CHROMIUM_PATH || candidates.find(existsSync);
  if (!path) {
    throw new SetupError('Chromium is not on PATH: install it, or set CHROMIUM_PATH in .env.');
  }
  return path;
}
