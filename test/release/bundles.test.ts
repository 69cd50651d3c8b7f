import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE } from '@frostlane/core';
import { colors } from '@frostlane/core/theme';
import { beforeAll, describe, expect, test } from 'vitest';
import { expo, SETTINGS } from './expo';

const bundles = {};

beforeAll(async () => {
  const folder = await mkdtemp(join(tmpdir(), 'frostlane-'));
  const read = (path) => readFile(join(folder, path), 'utf8');
  // Minifying and bytecode take long, and change nothing of what goes into a bundle.
  await expo(['export', '--no-minify', '--no-bytecode', '--source-maps', '--output-dir', folder]);
  const { fileMetadata } = JSON.parse(await read('metadata.json'));
  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    const { sources } = JSON.parse(await read(`${bundle}.map`));
    // The rest are Metro's own prelude and polyfills, which have no file.
    bundles[platform] = { code: await read(bundle), files: sources.filter((source) => source.includes('/')) };
  }
  await rm(folder, { recursive: true });
}, 15 * MINUTE);

describe.each(['android', 'ios'])('the release bundle for %s', (platform) => {
  const found = (pattern) => bundles[platform].code.match(pattern)?.[0];

  test('holds the app, core and libraries, and nothing from dev/', () => {
    const { files } = bundles[platform];
    const own = files.filter(
      (file) => !/^(\/app)?\/node_modules\/(?!@frostlane)|^metro-runtime\//.test(file),
    );
    const roots = new Set(own.map((file) => file.split('/').slice(1, 3).join('/')));
    expect([...roots].sort()).toEqual(['app/index.ts', 'app/src', 'core/src']);
    expect(files.filter((file) => /maplibre|react-native-web\/|expo-notifications/.test(file))).toEqual([]);
    expect(own).toContain('/app/src/device/locator.ts');
  });

  test('has its build settings', () => {
    expect(found(/https:\/\/api\.[\w.]+\.test/)).toBe(SETTINGS.EXPO_PUBLIC_API_URL);
    expect(found(/pk\.from[\w-]+/)).toBe(SETTINGS.EXPO_PUBLIC_MAPBOX_TOKEN);
  });

  test('has its animations compiled for the UI thread', () => {
    expect(found(/SuccessMark\w+\.__workletHash/)).toBeDefined();
  });

  // With a fault in NativeWind's set-up the app still builds, and draws unstyled.
  test('has the Tailwind styles, at the same scale as in the browser', () => {
    expect(found(/"bg-brand":\{[^}]+/)).toContain(`backgroundColor:"${colors.brand.toLowerCase()}"`);
    expect(found(/"p-4":\{[^}]+/)).toContain('padding:16');
    expect(bundles[platform].files).toContainEqual(expect.stringMatching(/css-interop.+jsx-runtime/));
  });
});
