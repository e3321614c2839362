import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { devDependencies } from '../../package.json';
import { REPO, runExpo } from './expo';

/** Exports a phone's bundle, and returns the size of its bytecode and the modules in its source map. */
export function exportBundle(platform: 'android' | 'ios', outputDirectory: string) {
  runExpo(REPO, ['export', '-p', platform, '--source-maps', '--output-dir', outputDirectory]);
  const bundleDirectory = join(outputDirectory, '_expo/static/js', platform);
  const [bytecode] = readdirSync(bundleDirectory).filter((name) => name.endsWith('.hbc'));
  assert(bytecode, `No ${platform} bytecode was written`);
  const { sources } = JSON.parse(
    readFileSync(join(bundleDirectory, `${bytecode}.map`), 'utf8'),
  ) as {
    sources: string[];
  };
  return { sizeMb: statSync(join(bundleDirectory, bytecode)).size / 1e6, sources };
}

export function checkBundles(outputDirectory: string): void {
  const adapters = readdirSync(join(REPO, 'src/native'), {
    recursive: true,
    encoding: 'utf8',
  }).filter((name) => /\.tsx?$/.test(name));
  // expo-router itself depends on the runtime.
  const tools = Object.keys(devDependencies).filter((name) => name !== '@expo/metro-runtime');
  const forbiddenPrefixes = [
    '/dev/',
    '/test/',
    '/server/',
    '/scripts/',
    ...tools.map((name) => `/node_modules/${name}/`),
  ];

  for (const platform of ['android', 'ios'] as const) {
    const { sizeMb, sources } = exportBundle(platform, outputDirectory);
    const forbiddenSources = sources.filter((source) =>
      forbiddenPrefixes.some((prefix) => source.startsWith(prefix)),
    );
    const missingAdapters = adapters.filter((name) => !sources.includes(`/src/native/${name}`));
    assert.deepEqual(
      forbiddenSources,
      [],
      `Development code is in the ${platform} bundle: ${forbiddenSources}`,
    );
    assert.deepEqual(
      missingAdapters,
      [],
      `Adapters are missing from the ${platform} bundle: ${missingAdapters}`,
    );
    console.log(`${platform}: ${sources.length} modules, ${sizeMb.toFixed(2)} MB of bytecode`);
  }
}
