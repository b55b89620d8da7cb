const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const app = path.join(__dirname, '..');
const copy = fs.mkdtempSync(path.join(os.tmpdir(), 'vqc-prebuild-'));
const read = (file) => fs.readFileSync(path.join(copy, file), 'utf8');
const all = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]).sort();

// In a copy, because prebuild rewrites package.json and would replace a developer's native projects.
beforeAll(() => {
  for (const name of ['app.json', 'app.config.js', 'package.json', 'assets']) {
    fs.cpSync(path.join(app, name), path.join(copy, name), { recursive: true });
  }
  fs.symlinkSync(path.join(app, 'node_modules'), path.join(copy, 'node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: copy,
    stdio: 'pipe',
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_SERVER_URL: 'https://door.example.com',
    },
  });
});
afterAll(() => fs.rmSync(copy, { recursive: true }));

test('iOS asks only for the camera and the local network, and says why', () => {
  const plist = read('ios/QueueCounter/Info.plist');
  expect(all(plist, /<key>(\w+UsageDescription)</g)).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
  ]);
  expect(plist).toContain('The camera scans the QR codes');
  expect(plist).not.toContain('UIBackgroundModes');
});

test('Android asks only for the camera, vibration and notifications', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  const kept = all(
    manifest,
    /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g,
  );
  // The network and the volume of a guest's chime are granted without a question.
  expect(kept).toEqual([
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'VIBRATE',
  ]);
});

test("both claim the link scheme and the server's links", () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest).toContain('android:scheme="queuecounter"');
  expect(all(manifest, /android:host="door.example.com" android:pathPrefix="(.*?)"/g)).toEqual([
    '/app/invite/',
    '/app/pass/',
    '/j/',
  ]);
  expect(read('ios/QueueCounter/Info.plist')).toContain('<string>queuecounter</string>');
  expect(read('ios/QueueCounter/QueueCounter.entitlements')).toContain('applinks:door.example.com');
});

test.each([
  'ios/QueueCounter/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
  'ios/QueueCounter/Images.xcassets/SplashScreenLogo.imageset/dark_image.png',
  'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp',
  'android/app/src/main/res/drawable-night-xxxhdpi/splashscreen_logo.png',
])('the icon and splash reach %s', (file) => {
  expect(fs.statSync(path.join(copy, file)).size).toBeGreaterThan(0);
});
