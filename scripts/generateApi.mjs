/** Regenerates the OpenAPI document, and from it the app's API types and form limits. */
import {execFileSync} from 'node:child_process';
import {writeFileSync} from 'node:fs';
import {runScript} from '../dev/stack/environment.mjs';
import {getServerBinaryPath, runCargo} from '../dev/stack/server.mjs';

const DOCUMENT_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/services/apiTypes.d.ts';
const LIMITS_PATH = 'src/utils/apiLimits.json';

function extractLimits(document) {
  const entries = Object.entries(document.components.schemas)
    .filter(([, schema]) => schema.maxLength || schema.maximum)
    .map(([name, {maxLength, minimum, maximum}]) => [name, {maxLength, minimum, maximum}]);
  return Object.fromEntries(entries);
}

await runScript(() => {
  runCargo(['build', '--locked']);
  const json = execFileSync(getServerBinaryPath(), ['print-openapi'], {encoding: 'utf8'});
  writeFileSync(DOCUMENT_PATH, json);
  writeFileSync(LIMITS_PATH, JSON.stringify(extractLimits(JSON.parse(json))));

  execFileSync('npx', [
    'openapi-typescript',
    DOCUMENT_PATH,
    '--output',
    TYPES_PATH,
    '--root-types',
    '--root-types-no-schema-prefix',
  ]);
  execFileSync('npx', ['prettier', '--write', TYPES_PATH, LIMITS_PATH]);
});
