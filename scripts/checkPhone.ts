/** `npm run check:phone`: everything about the phone builds that can be verified without an SDK. */
import { copyFileSync, existsSync, rmSync } from 'node:fs';

import { buildReleaseBundle, readAutolinkingConfig, runCodegen } from './phone/buildTools';
import { checkAndroidManifest } from './phone/checkAndroidManifest';
import { checkAutolinking } from './phone/checkAutolinking';
import { checkIosPermissions } from './phone/checkIosPermissions';
import { checkReleaseBundle } from './phone/checkReleaseBundle';
import { checkTurboModules } from './phone/checkTurboModules';
import { checkXcodeProject, readXcodeBuildInputs } from './phone/checkXcodeProject';
import { readProjectFiles } from './phone/ProjectFiles';
import { CONFIG_FILE_NAME, EXAMPLE_CONFIG_FILE_NAME } from './readOperatorConfig';

function reportResult(checkName: string, errors: string[]): void {
  console.log(`${errors.length === 0 ? 'PASS' : 'FAIL'} ${checkName}`);
  for (const error of errors) {
    console.log(`     ${error}`);
    process.exitCode = 1;
  }
}

/** The copy is removed on exit, so that a later release build cannot ship the example values. */
function installTemporaryExampleConfig(): void {
  copyFileSync(EXAMPLE_CONFIG_FILE_NAME, CONFIG_FILE_NAME);
  process.once('exit', () => rmSync(CONFIG_FILE_NAME));
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => process.exit(1));
  }
}

const files = readProjectFiles();
reportResult('TurboModule implementations', checkTurboModules(files));
reportResult('Android manifest', checkAndroidManifest(files));
reportResult('iOS permissions', checkIosPermissions(files));
reportResult('Xcode project', checkXcodeProject(files, readXcodeBuildInputs()));
reportResult('Autolinking', checkAutolinking(readAutolinkingConfig()));

runCodegen();
reportResult('Codegen', []);

if (!existsSync(CONFIG_FILE_NAME)) {
  installTemporaryExampleConfig();
}
for (const platform of ['android', 'ios'] as const) {
  const bundle = buildReleaseBundle(platform);
  const megabytes = (bundle.bytecodeByteCount / 1_000_000).toFixed(2);
  reportResult(`Release bundle for ${platform} (${megabytes} MB)`, checkReleaseBundle(bundle));
}
