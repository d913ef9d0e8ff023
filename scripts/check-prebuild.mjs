// Generates the native projects in a temporary folder, and checks what they would ask of a phone.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { run } from './steps.mjs';

const APP = 'apps/mobile';
const CONFIG_FILES = ['package.json', 'app.json', 'app.config.ts', 'assets', 'locales'];
const LANGUAGES = ['en', 'it', 'de'];

const ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE up to API 28',
];

const IOS_TEXTS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  // Never shown. The App Store refuses a build without it, because expo-location links Core Motion.
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const SETTINGS = {
  APP_NAME: 'Sample',
  APP_ID: 'test.goods.app',
  EXPO_PUBLIC_SERVER_URL: 'https://goods.test',
  GOOGLE_SERVICES_JSON: '',
};

const read = (...path) => readFileSync(join(...path), 'utf8');
const pairs = (text, pattern) =>
  Object.fromEntries([...text.matchAll(pattern)].map(([, key, value]) => [key, value]));

/** The attributes of each element whose name starts so. */
function elements(xml, name) {
  const tags = xml.replace(/<!--.*?-->/gs, '').match(new RegExp(`<${name}\\b[^>]*>`, 'g')) ?? [];
  return tags.map((tag) => pairs(tag, /([\w:]+)="([^"]*)"/g));
}

/** Gradle merges these into the app's manifest, which prebuild does not do. */
function libraryManifests() {
  const linked = (command) =>
    JSON.parse(execSync(`npx expo-modules-autolinking ${command} --platform android --json`, { cwd: APP }));
  const folders = [
    ...linked('resolve').modules.flatMap(({ projects }) => projects),
    ...Object.values(linked('react-native-config').dependencies).map(({ platforms }) => platforms.android),
  ];
  return folders
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path))
    .map((path) => read(path));
}

function checkAndroid(project) {
  const manifest = read(project, 'android/app/src/main/AndroidManifest.xml');
  // The app's own entry comes last, and so overrides a library's.
  const merged = new Map(
    [...libraryManifests(), manifest]
      .flatMap((xml) => elements(xml, 'uses-permission'))
      .map((permission) => [permission['android:name'], permission]),
  );
  const asked = [...merged]
    .filter(([, permission]) => permission['tools:node'] !== 'remove')
    .map(([name, { 'android:maxSdkVersion': last }]) => (last ? `${name} up to API ${last}` : name))
    .map((name) => name.replace('android.permission.', ''));
  assert.deepEqual(asked.sort(), ANDROID_PERMISSIONS);

  const [application] = elements(manifest, 'application');
  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:usesCleartextTraffic'], 'false');
  assert.deepEqual(elements(manifest.slice(manifest.indexOf('<application')), 'data'), [
    { 'android:scheme': 'freegoods' },
    { 'android:scheme': 'https', 'android:host': 'goods.test', 'android:pathPrefix': '/app/' },
  ]);
  assert.match(read(project, 'android/app/build.gradle'), /applicationId 'test\.goods\.app'/);
}

function checkIos(project) {
  const folder = join(project, 'ios', SETTINGS.APP_NAME);
  const written = (language) => JSON.parse(read(APP, `locales/${language}.json`)).ios;
  const info = read(folder, 'Info.plist');
  assert.deepEqual(
    pairs(info, /<key>(\w+UsageDescription)<\/key>\s*<string>(.*?)<\/string>/gs),
    written('en'),
  );
  assert.doesNotMatch(info, /UIBackgroundModes/);
  for (const language of LANGUAGES) {
    const texts = pairs(
      read(folder, `Supporting/${language}.lproj/InfoPlist.strings`),
      /"?(\w+)"? = "(.+)";/g,
    );
    assert.deepEqual(Object.keys(texts).sort(), IOS_TEXTS);
    assert.deepEqual(texts, written(language));
  }

  const entitlements = read(folder, `${SETTINGS.APP_NAME}.entitlements`);
  assert.deepEqual(Object.keys(pairs(entitlements, /<key>(.*?)<\/key>/g)).sort(), [
    'aps-environment',
    'com.apple.developer.associated-domains',
  ]);
  assert.match(entitlements, /<string>applinks:goods\.test<\/string>/);
  assert.match(read(`${folder}.xcodeproj/project.pbxproj`), /BUNDLE_IDENTIFIER = "?test\.goods\.app"?;/);
}

const project = mkdtempSync(join(tmpdir(), 'free-goods-prebuild-'));
try {
  for (const name of CONFIG_FILES) cpSync(join(APP, name), join(project, name), { recursive: true });
  symlinkSync(resolve('node_modules'), join(project, 'node_modules'), 'junction');
  Object.assign(process.env, SETTINGS);
  run('npx expo prebuild --no-install', project);
  checkAndroid(project);
  checkIos(project);
  console.error('The native projects ask for the expected permissions, and no others.');
} finally {
  rmSync(project, { recursive: true, force: true });
}
