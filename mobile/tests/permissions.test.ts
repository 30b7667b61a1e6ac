import { execFileSync } from 'node:child_process';
import path from 'node:path';

// What a store build would declare, worked out with no platform SDK.
const { _internal: generated } = JSON.parse(
  execFileSync(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'config',
      '--type',
      'introspect',
      '--json',
    ],
    {
      cwd: path.join(__dirname, '..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  ),
);
const { ios, android } = generated.modResults;
const { manifest } = android.manifest;

const androidPermissions = removed =>
  manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === removed)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort();

test('iOS asks for the camera and nothing else', () => {
  expect(
    Object.keys(ios.infoPlist).filter(key => key.endsWith('UsageDescription')),
  ).toEqual(['NSCameraUsageDescription']);
});

test('Android declares a short list', () => {
  expect(androidPermissions(false)).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
});

test('no library can add photos, videos, storage or the microphone on Android', () => {
  expect(androidPermissions(true)).toEqual(
    expect.arrayContaining([
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
    ]),
  );
});

test('Android keeps the app’s data out of backups', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});
