// Checks what can be checked of a release without a phone's SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { bundle, HERMES_FOLDER, reactNative } from './tools.mjs';

const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMES_FOLDER}/hermesc`;
const NATIVE_MODULES = [
  '@react-native-async-storage/async-storage',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-safe-area-context',
  'react-native-screens',
  'react-native-worklets',
];

assert.doesNotMatch(
  readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8'),
  /uses-permission/,
);
assert.doesNotMatch(readFileSync('ios/BattleOdds/Info.plist', 'utf8'), /UsageDescription/);

const { dependencies } = JSON.parse(reactNative('config'));
for (const platform of ['android', 'ios']) {
  const linked = Object.keys(dependencies).filter(name => dependencies[name].platforms[platform]);
  assert.deepEqual(linked.sort(), NATIVE_MODULES);

  const source = `build/release/${platform}.js`;
  const bytecode = `build/release/${platform}.hbc`;
  bundle('index.js', platform, source);
  execFileSync(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecode, source]);
  console.log(`${platform}: ${(statSync(bytecode).size / 2 ** 20).toFixed(2)} MB of bytecode`);
}
