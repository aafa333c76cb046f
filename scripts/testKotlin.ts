/**
 * Lints all Kotlin, then compiles the sources that need no Android SDK and runs the JUnit tests in
 * android/app/src/test against them. A source qualifies when it imports only the JDK, the Kotlin
 * standard library and the app's own classes; those classes must qualify too.
 */
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const MAIN_DIRECTORY = 'android/app/src/main/java';
const TEST_DIRECTORY = 'android/app/src/test/java';
const OUTPUT_JAR = 'build/kotlin-tests.jar';
/** The default is the location of Debian's and Ubuntu's `junit4` package. */
const JUNIT_CLASSPATH = process.env.JUNIT_CLASSPATH ?? '/usr/share/java/junit4.jar';
const SDK_IMPORT_PATTERN = /^import (?!javax?\.|kotlin\.|app\.porchlight\.(?!R\b|BuildConfig\b))/m;

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function runCommand(command: string, commandArguments: string[]): void {
  const { error, status } = spawnSync(command, commandArguments, { stdio: 'inherit' });
  if (error) {
    exitWithError(`Cannot run ${command}; it must be on PATH (${error.message}).`);
  }
  if (status !== 0) {
    exitWithError(`${command} exited with status ${status}.`);
  }
}

function listKotlinFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((relativePath) => relativePath.endsWith('.kt'))
    .map((relativePath) => path.join(directory, relativePath));
}

function getTestClassName(filePath: string): string {
  return path.relative(TEST_DIRECTORY, filePath).replace(/\.kt$/, '').replaceAll(path.sep, '.');
}

if (!JUNIT_CLASSPATH.split(path.delimiter).every(existsSync)) {
  exitWithError(
    `JUnit 4 is not at ${JUNIT_CLASSPATH}. Set JUNIT_CLASSPATH to the JUnit and Hamcrest jars.`,
  );
}

const testFiles = listKotlinFiles(TEST_DIRECTORY);
const sdkFreeFiles = listKotlinFiles(MAIN_DIRECTORY).filter(
  (filePath) => !SDK_IMPORT_PATTERN.test(readFileSync(filePath, 'utf8')),
);

runCommand('ktlint', ['--relative', 'android/app/src/**/*.kt']);
runCommand('kotlinc', [
  ...sdkFreeFiles,
  ...testFiles,
  ...['-Werror', '-include-runtime', '-classpath', JUNIT_CLASSPATH, '-d', OUTPUT_JAR],
]);
runCommand('java', [
  '-classpath',
  [OUTPUT_JAR, JUNIT_CLASSPATH].join(path.delimiter),
  'org.junit.runner.JUnitCore',
  ...testFiles.filter((filePath) => filePath.endsWith('Test.kt')).map(getTestClassName),
]);
