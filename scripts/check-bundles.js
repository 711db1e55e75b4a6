// Exports the iOS and Android release bundles, then checks their contents and size.
import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, statSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {EXPO_CLI_PATH, EXPO_ENVIRONMENT} from './expoCli.js';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_MEGABYTES = 6.5;
const TOOLING_SOURCE_PATTERN = /^\/?(dev|scripts|test)\//;
const APP_SOURCE_PATTERN = /^\/?App\.js$/;

const readJson = path => JSON.parse(readFileSync(path, 'utf8'));

function exportBundles(outputDirectory) {
  execFileSync(
    process.execPath,
    [
      EXPO_CLI_PATH,
      'export',
      ...PLATFORMS.flatMap(platform => ['--platform', platform]),
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ],
    {
      // These bundles are only inspected, so the key is never used.
      env: {...EXPO_ENVIRONMENT, EXPO_PUBLIC_EKILEX_API_KEY: 'unused'},
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}

function checkBundle(platform, bundlePath) {
  const {sources} = readJson(`${bundlePath}.map`);
  const toolingSources = sources.filter(path =>
    TOOLING_SOURCE_PATTERN.test(path),
  );
  const megabytes = statSync(bundlePath).size / 1e6;
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB of bytecode, ${sources.length} modules`,
  );

  if (!sources.some(path => APP_SOURCE_PATTERN.test(path))) {
    throw new Error(
      `The ${platform} source map does not list App.js relative to the project root`,
    );
  }
  if (toolingSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains ${toolingSources.join(', ')}`,
    );
  }
  if (megabytes > MAX_BYTECODE_MEGABYTES) {
    throw new Error(
      `The ${platform} bytecode exceeds ${MAX_BYTECODE_MEGABYTES} MB`,
    );
  }
}

const outputDirectory = mkdtempSync(join(tmpdir(), 'tuvi-export-'));
try {
  exportBundles(outputDirectory);
  const {fileMetadata} = readJson(join(outputDirectory, 'metadata.json'));
  for (const platform of PLATFORMS) {
    checkBundle(platform, join(outputDirectory, fileMetadata[platform].bundle));
  }
} finally {
  rmSync(outputDirectory, {recursive: true});
}
