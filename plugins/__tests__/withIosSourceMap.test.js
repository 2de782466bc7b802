// The plugin's effect on the Xcode project that `expo prebuild` starts from.

import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { compileModsAsync, IOSConfig } from 'expo/config-plugins';
import withIosSourceMap from '../withIosSourceMap';

let project;

beforeAll(async () => {
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'toran-ios-'));
  const templatePath = require.resolve('expo/template.tgz');
  execFileSync('tar', ['-xzf', templatePath, '-C', projectRoot, '--strip-components=1']);
  await compileModsAsync(withIosSourceMap({ name: 'Toran' }), { projectRoot, platforms: ['ios'] });
  project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
  rmSync(projectRoot, { recursive: true });
});

test('a release build writes a source map', () => {
  expect(project.getBuildProperty('SOURCEMAP_FILE', 'Release')).toBe(
    '"$(DERIVED_FILE_DIR)/main.jsbundle.map"',
  );
});

test('a debug build writes no source map', () => {
  expect(project.getBuildProperty('SOURCEMAP_FILE', 'Debug')).toBeUndefined();
});
