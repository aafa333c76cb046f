/** Runs the steps of a phone build that need neither the Android SDK nor Xcode. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { AutolinkingConfig } from './checkAutolinking';
import type { ReleaseBundle } from './checkReleaseBundle';

const OUTPUT_DIRECTORY = 'build/phone';
const HERMESC_PATH = path.join(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Returns the standard output, and throws if the command fails. */
function runReactNativeCli(
  cliArguments: string[],
  environment: Record<string, string> = {},
): string {
  return execFileSync('node_modules/.bin/react-native', cliArguments, {
    encoding: 'utf8',
    env: { ...process.env, ...environment },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

export function readAutolinkingConfig(): AutolinkingConfig {
  return JSON.parse(runReactNativeCli(['config'])) as AutolinkingConfig;
}

export function runCodegen(): void {
  // Codegen creates a directory in TMPDIR for each library, and does not remove it.
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'porchlight-codegen-'));
  try {
    runReactNativeCli(['codegen', '--outputPath', path.join(OUTPUT_DIRECTORY, 'codegen')], {
      TMPDIR: temporaryDirectory,
    });
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

/** Uses the Metro and Hermes options of the Gradle and Xcode release builds. */
export function buildReleaseBundle(platform: 'android' | 'ios'): ReleaseBundle {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

  runReactNativeCli([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ]);
  execFileSync(
    HERMESC_PATH,
    ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );

  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return {
    modulePaths: sources.map((sourcePath) => path.relative('.', sourcePath)),
    bytecodeByteCount: statSync(bytecodePath).size,
  };
}
