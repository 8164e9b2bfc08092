// Checks on the autolinked native modules that need no SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';

const read = (...path) => readFileSync(join(...path), 'utf8');

/** KSP before 2.3 is built for one Kotlin and named after it. From 2.3 it serves any later one. */
function kspSuits(ksp, kotlin) {
  const isModern = version => version.localeCompare('2.3', 'en', { numeric: true }) >= 0;
  return ksp.includes('-') ? ksp.startsWith(`${kotlin}-`) : isModern(ksp) && isModern(kotlin);
}

/** A module that uses KSP must list one for the project's Kotlin, or be given one by a property. */
export function checkKsp(dependencies) {
  const [, kotlin] = read('android/build.gradle').match(/kotlinVersion = "(.+)"/);
  const overrides = [...read('android/gradle.properties').matchAll(/^(\w+_)kspVersion=(.+)$/gm)];
  for (const { name, platforms } of Object.values(dependencies)) {
    const folder = platforms.android.sourceDir;
    const scripts = readdirSync(folder)
      .filter(file => /\.gradle(\.kts)?$/.test(file))
      .map(file => read(folder, file))
      .join('\n');
    if (scripts.includes('com.google.devtools.ksp')) {
      const override = overrides.find(([, prefix]) => scripts.includes(prefix));
      const offered = override ? [override[2]] : scripts.match(/[\d.]+-[\d.]+/g) ?? [];
      assert(
        offered.some(ksp => kspSuits(ksp, kotlin)),
        `${name} has no KSP version for Kotlin ${kotlin}. Set one in android/gradle.properties.`,
      );
    }
  }
}

/** Generates each module's native interfaces from its specs, as a native build would first. */
export function checkCodegen(dependencies, platform) {
  const output = `build/codegen/${platform}`;
  rmSync(output, { recursive: true, force: true });
  execFileSync(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${output}`,
  ]);
  const files = readdirSync(output, { recursive: true }).join('\n');
  for (const { name, root } of Object.values(dependencies)) {
    const { codegenConfig } = JSON.parse(read(root, 'package.json'));
    assert(files.includes(codegenConfig.name), `Codegen made nothing for ${name} on ${platform}.`);
  }
}
