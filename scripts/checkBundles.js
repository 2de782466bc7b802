// Checks the exported phone bundles: their size, and that they hold no development code.

import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_DIRECTORY = 'dist';
const MAX_BUNDLE_BYTES = 9_000_000;

function readJson(relativePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

function checkBundle(platform) {
  const { bundle } = readJson('metadata.json').fileMetadata[platform];
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundle));
  const { sources } = readJson(`${bundle}.map`);
  const devSources = sources.filter((source) => /^\/(dev|e2e|web)\//.test(source));

  if (!sources.includes('/App.js'))
    throw new Error(`The ${platform} source map does not list /App.js`);
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle holds ${devSources.join(', ')}`);
  if (size >= MAX_BUNDLE_BYTES)
    throw new Error(`The ${platform} bundle is ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`);
  console.log(`${platform}: ${size} bytes, ${sources.length} modules, none from dev/`);
}

checkBundle('android');
checkBundle('ios');
