import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkAutolinking } from '../../../scripts/phone/checkAutolinking';

const sourceDir = mkdtempSync(path.join(tmpdir(), 'porchlight-library-'));

afterAll(() => rmSync(sourceDir, { recursive: true }));

function checkLibrary({ android = { sourceDir }, ios = {}, repository = 'mavenCentral()' }) {
  writeFileSync(path.join(sourceDir, 'build.gradle'), `repositories {\n  ${repository}\n}`);
  return checkAutolinking({
    dependencies: { library: { name: 'library', platforms: { android, ios } } },
  });
}

test('accepts a library that links on both platforms', () => {
  expect(checkLibrary({})).toEqual([]);
});

test.each([
  ['is not linked on Android', { android: null }],
  ['is not linked on iOS', { ios: null }],
  ['calls jcenter()', { repository: 'jcenter()' }],
])('reports a library that %s', (expectedError, library) => {
  expect(checkLibrary(library)).toEqual([expect.stringContaining(`library ${expectedError}`)]);
});
