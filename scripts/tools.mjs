import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { runnerImport } from 'vite';
import which from 'which';

/** Where the Hermes packages keep this system's programs. */
export const HERMES_FOLDER = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[
  process.platform
];

export function reactNative(...args) {
  return execFileSync(process.execPath, ['node_modules/react-native/cli.js', ...args], {
    encoding: 'utf8',
  });
}

/** Makes a release bundle. Like a Hermes build for a phone, it is not minified. */
export function bundle(entry, platform, output) {
  mkdirSync(dirname(output), { recursive: true });
  reactNative(
    'bundle',
    `--entry-file=${entry}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${output}`,
    `--assets-dest=${dirname(output)}`,
  );
}

export function chromiumPath() {
  return process.env.CHROMIUM ?? which.sync('chromium');
}

/** Imports a TypeScript module of the project's on Node. */
export async function load(path) {
  return (await runnerImport(resolve(path))).module;
}
