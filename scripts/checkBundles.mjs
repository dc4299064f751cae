/** Checks autolinking, and that both release bundles build, compile and hold no development code. */
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync, mkdtempSync, readFileSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, resolve} from 'node:path';

const MAX_BYTECODE_BYTES = 7_000_000;
const API_URL = 'https://muster.example.com';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));

function runReactNative(args) {
  return execFileSync('npx', ['react-native', ...args], {
    encoding: 'utf8',
    env: {...process.env, MUSTER_API_URL: API_URL},
  });
}

function checkAutolinking() {
  const linkedPackages = JSON.parse(runReactNative(['config'])).dependencies;
  const nativePackageNames = Object.keys(readJson('package.json').dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
  for (const name of nativePackageNames) {
    const {android, ios} = linkedPackages[name]?.platforms ?? {};
    assert.ok(android && ios, `${name} is not autolinked on both platforms`);
  }
  console.log(`${nativePackageNames.length} native packages are autolinked`);
}

function checkBundle(platform, outputDirectory) {
  const bundlePath = join(outputDirectory, `${platform}.js`);
  runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);

  const {sources} = readJson(`${bundlePath}.map`);
  assert.ok(sources.includes(resolve('App.jsx')), 'the source map does not hold absolute paths');
  assert.deepEqual(
    sources.filter(path => path.startsWith(resolve('dev')) || path.includes('/react-native-web/')),
    [],
  );
  assert.ok(readFileSync(bundlePath, 'utf8').includes(API_URL), 'MUSTER_API_URL is not inlined');

  execFileSync(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  const {size} = statSync(`${bundlePath}.hbc`);
  assert.ok(size <= MAX_BYTECODE_BYTES, `${size} bytes of bytecode exceed ${MAX_BYTECODE_BYTES}`);
  console.log(`${platform}: ${(size / 1e6).toFixed(1)} MB of Hermes bytecode`);
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'muster-bundles-'));
checkAutolinking();
['android', 'ios'].forEach(platform => checkBundle(platform, outputDirectory));
rmSync(outputDirectory, {recursive: true});
