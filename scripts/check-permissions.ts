import assert from 'node:assert/strict';
import { cpSync, globSync, readFileSync, rmSync } from 'node:fs';
import { runExpo } from './expo.ts';

// A copy inside the repository finds its packages, and leaves a developer's native folders alone.
const PROJECT = '.cache/prebuild';

const ANDROID = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'WRITE_EXTERNAL_STORAGE',
];
const IOS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const read = (patterns: string | string[]) =>
  globSync(patterns)
    .map((path) => readFileSync(path, 'utf8'))
    .join('\n');

/** As Gradle would merge them: the app's and its libraries', less those that the app removes. */
function androidPermissions(): string[] {
  const { dependencies } = JSON.parse(read(`${PROJECT}/package.json`));
  const manifests = read([
    `${PROJECT}/android/app/src/main/AndroidManifest.xml`,
    ...Object.keys(dependencies).map(
      (name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
    ),
  ]);
  const tags = manifests.match(/<uses-permission[^>]*>/g) ?? [];
  const namesIn = (some: string[]) => new Set(some.flatMap((tag) => tag.match(/[A-Z_]{4,}/) ?? []));
  const removed = tags.filter((tag) => tag.includes('tools:node="remove"'));
  return [...namesIn(tags).difference(namesIn(removed))].sort();
}

function iosPermissions(file: string): string[] {
  return (read(`${PROJECT}/ios/*/${file}`).match(/NS\w+UsageDescription/g) ?? []).sort();
}

/** Generates both native projects, which needs no SDK, and fails if they ask for anything else. */
export function checkPermissions(): void {
  rmSync(PROJECT, { recursive: true, force: true });
  for (const name of ['app.config.ts', 'package.json', 'assets']) {
    cpSync(`apps/mobile/${name}`, `${PROJECT}/${name}`, { recursive: true });
  }
  runExpo(`prebuild ../../${PROJECT} --no-install --platform all`);

  assert.deepEqual(androidPermissions(), ANDROID);
  assert.deepEqual(iosPermissions('Info.plist'), IOS);
  for (const language of ['en', 'fr']) {
    assert.deepEqual(iosPermissions(`Supporting/${language}.lproj/InfoPlist.strings`), IOS);
  }
  assert.doesNotMatch(read(`${PROJECT}/ios/*/*.entitlements`), /aps-environment/);
}
