// Checks what can be checked of a release without a phone's SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { checkCodegen, checkKsp } from './nativeModules.mjs';
import { checkAppStore, checkSigning, checkVersions } from './storeRules.mjs';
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

const read = path => readFileSync(path, 'utf8');
const manifest = variant => read(`android/app/src/${variant}/AndroidManifest.xml`);

assert.doesNotMatch(manifest('main'), /uses-permission/);
assert.doesNotMatch(read('ios/BattleOdds/Info.plist'), /UsageDescription/);
// Mirrored icons point the wrong way, and a landscape keyboard covers the form.
assert.match(manifest('main'), /supportsRtl="false"/);
assert.match(manifest('main'), /screenOrientation="portrait"/);
['debug', 'debugOptimized'].forEach(variant => assert.match(manifest(variant), /INTERNET/));

const { dependencies } = JSON.parse(reactNative('config'));
checkKsp(dependencies);
checkAppStore(dependencies);
checkSigning();
checkVersions();
for (const platform of ['android', 'ios']) {
  const linked = Object.keys(dependencies).filter(name => dependencies[name].platforms[platform]);
  assert.deepEqual(linked.sort(), NATIVE_MODULES);
  checkCodegen(dependencies, platform);

  const source = `build/release/${platform}.js`;
  const bytecode = `build/release/${platform}.hbc`;
  bundle('index.js', platform, source);
  execFileSync(HERMESC, ['-O', '-w', '-emit-binary', '-out', bytecode, source]);
  console.log(`${platform}: ${(statSync(bytecode).size / 2 ** 20).toFixed(2)} MB of bytecode`);
}
