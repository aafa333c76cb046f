import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import exampleConfig from '../../porchlight.config.example.json';
import { CONFIG_FILE_NAME, readOperatorConfig } from '../../scripts/readOperatorConfig';

let projectDirectory;

beforeEach(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'porchlight-config-'));
});
afterEach(() => rmSync(projectDirectory, { recursive: true }));

function readConfigText(text) {
  writeFileSync(path.join(projectDirectory, CONFIG_FILE_NAME), text);
  return readOperatorConfig(projectDirectory);
}

function readModifiedExample(overrides) {
  const firebase = { ...exampleConfig.firebase, ...overrides.firebase };
  return readConfigText(JSON.stringify({ ...exampleConfig, ...overrides, firebase }));
}

test('accepts the example', () => {
  expect(readModifiedExample({})).toEqual(exampleConfig);
});

test('accepts a configuration without a web host', () => {
  expect(readModifiedExample({ webHost: undefined })).not.toHaveProperty('webHost');
});

test.each(['apiKey', 'projectId', 'functionsRegion'])('names a missing %s', (key) => {
  expect(() => readModifiedExample({ firebase: { [key]: undefined } })).toThrow(
    `firebase.${key}: Required`,
  );
});

test.each(['', 'key '])('rejects the API key %j', (apiKey) => {
  expect(() => readModifiedExample({ firebase: { apiKey } })).toThrow('firebase.apiKey');
});

test.each([
  '',
  'https://family.example',
  'family.example/',
  'Family.example',
  'family.example:443',
])('rejects the web host %j', (webHost) => {
  expect(() => readModifiedExample({ webHost })).toThrow('webHost: Expected a lower-case host');
});

test('names a misspelt key', () => {
  expect(() => readModifiedExample({ webhost: 'family.example' })).toThrow("'webhost'");
});

test('rejects emulator addresses', () => {
  expect(() => readModifiedExample({ firebase: { emulators: {} } })).toThrow("'emulators'");
});

test('names the file when it is not JSON', () => {
  expect(() => readConfigText('{ firebase: }')).toThrow('porchlight.config.json is invalid');
});

test('points to the example when the file does not exist', () => {
  expect(() => readOperatorConfig(projectDirectory)).toThrow('Copy porchlight.config.example.json');
});

test.each([
  [
    'android.certificateFingerprints',
    { android: { packageName: 'app.porchlight', certificateFingerprints: ['AB:CD'] } },
  ],
  ['ios.appId', { ios: { appId: 'app.porchlight' } }],
  [
    'ios.downloadUrl',
    { ios: { appId: 'ABCDE12345.app.porchlight', downloadUrl: 'http://family.example' } },
  ],
])('names an invalid %s', (key, overrides) => {
  expect(() => readModifiedExample(overrides)).toThrow(key);
});
