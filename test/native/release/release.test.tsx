import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const hermesMagic = 'c61fbc03c103191f';
const output = mkdtempSync(path.join(tmpdir(), 'tenon-export-'));
afterAll(() => rmSync(output, { recursive: true }));

// Metro's cache keeps the server's address, so this export must not share it with a real release.
const TMPDIR = path.join(tmpdir(), 'tenon-export-cache');
mkdirSync(TMPDIR, { recursive: true });

function npx(command, apiUrl = 'https://booklet.example.org') {
  const { PATH, HOME } = process.env;
  const env = {
    PATH,
    HOME,
    TMPDIR,
    NODE_ENV: 'production',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_PUBLIC_API_URL: apiUrl,
  };
  return promisify(execFile)('npx', command, { cwd: 'apps/mobile', env });
}

test('the production entry compiles to Hermes bytecode for both platforms, without development code', async () => {
  // Metro leaves a core free by default, which on two is half the machine.
  await npx(['expo', 'export', '--max-workers', '2', '--source-maps', '--output-dir', output]);

  for (const platform of ['ios', 'android']) {
    const folder = path.join(output, '_expo/static/js', platform);
    const bundle = path.join(
      folder,
      readdirSync(folder).find((name) => name.endsWith('.hbc')),
    );
    expect(readFileSync(bundle).toString('hex', 0, 8)).toBe(hermesMagic);

    const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
    const ours = sources.filter((source) => !source.includes('node_modules/'));
    expect(ours).toContain('/apps/mobile/src/infrastructure/native/nativeDevice.ts');
    expect(ours.filter((source) => /^\/(dev|test|bench)\/|\.test\./.test(source))).toEqual([]);
    expect(sources.filter((source) => /react-native-web\/|idb-keyval/.test(source))).toEqual([]);
  }
}, 600_000);

test('a release refuses a server address that is not HTTPS', async () => {
  await expect(npx(['expo', 'config'], 'http://booklet.example.org')).rejects.toThrow('https:// address');
});

test('the native projects ask only for what the app uses, allow no backup, and have room for every booklet', async () => {
  const { stdout } = await npx(['expo', 'config', '--type', 'introspect', '--json']);
  const { ios, android } = JSON.parse(stdout)._internal.modResults;
  const { manifest } = android.manifest;

  expect(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith('UsageDescription'))
      .sort(),
  ).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('tenon');
  expect(ios.infoPlist.UIBackgroundModes).toContain('processing');

  // The libraries' own manifests add the camera and the network's state. Storage is for the camera before Android 10.
  const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
  expect(asked.map(({ $ }) => $['android:name'].split('.').at(-1)).sort()).toEqual([
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  const linked = await npx(['expo-modules-autolinking', 'resolve', '--platform', 'apple', '--json']);
  expect(linked.stdout).toContain('NoBackupSubscriber');
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '256',
  });
});
