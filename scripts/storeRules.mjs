// What the two stores ask of the native projects, as far as their files show it.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

/** Apple's required-reason APIs by their symbols in a binary, and the reason that the app has. */
const REASONS = [
  { symbols: ['_statfs', '_fstatfs', '_statvfs'], category: 'DiskSpace', reason: 'E174.1' },
  { symbols: ['_stat', '_fstat', '_lstat'], category: 'FileTimestamp', reason: 'C617.1' },
  { symbols: ['_mach_absolute_time'], category: 'SystemBootTime', reason: '35F9.1' },
];

const read = path => readFileSync(path, 'utf8');
const withoutSpace = path => read(path).replace(/\s/g, '');

/** The frameworks that a module ships ready-built, whose calls no source shows. */
function binariesOf(root) {
  return readdirSync(root, { recursive: true })
    .filter(path => path.endsWith(`${basename(path)}.framework/${basename(path)}`))
    .map(path => readFileSync(join(root, path)));
}

export function checkAppStore(dependencies) {
  const manifest = withoutSpace('ios/BattleOdds/PrivacyInfo.xcprivacy');
  const binaries = Object.values(dependencies).flatMap(({ root }) => binariesOf(root));
  const used = REASONS.filter(({ symbols }) =>
    binaries.some(binary => symbols.some(symbol => binary.includes(`${symbol}\0`))),
  );
  assert.notEqual(used.length, 0, 'AsyncStorage’s SQLite wasn’t found, so nothing was checked.');
  used.forEach(({ category, reason }) =>
    assert(
      manifest.includes(
        `Category${category}</string><key>NSPrivacyAccessedAPITypeReasons</key><array><string>${reason}<`,
      ),
      `The privacy manifest must declare ${category}, with the reason ${reason}.`,
    ),
  );
  assert.match(
    withoutSpace('ios/BattleOdds/Info.plist'),
    /ITSAppUsesNonExemptEncryption<\/key><false\/>/,
  );
}

export function checkSigning() {
  assert.match(
    read('android/app/build.gradle'),
    /release \{\s*signingConfig signingConfigs\.release/,
    'Play refuses a release that is signed with the debug key.',
  );
  assert.match(
    read('android/app/build.gradle'),
    /taskGraph\.whenReady[^]*throw new GradleException\([^]*docs\/releasing\.md/,
    'A release without its key must stop before it is compiled, and say where to look.',
  );
  assert.match(
    read('android/app/build.gradle'),
    /hasInjectedKey = .*'android\.injected\.signing\.store\.file'[^]*&& !hasInjectedKey/,
    'A key from Android Studio’s wizard must not stop the release.',
  );
}

export function checkVersions() {
  const version = JSON.parse(read('package.json')).version.replace(/\.0$/, '');
  const projects =
    read('android/app/build.gradle') + read('ios/BattleOdds.xcodeproj/project.pbxproj');
  const valuesOf = pattern => [...projects.matchAll(pattern)].map(([, value]) => value);
  assert.deepEqual(
    valuesOf(/(?:versionName "|MARKETING_VERSION = )([\d.]+)/g),
    Array(3).fill(version),
  );
  const builds = valuesOf(/(?:versionCode|CURRENT_PROJECT_VERSION =) (\d+)/g);
  assert.deepEqual(builds, Array(3).fill(builds[0]));
}
