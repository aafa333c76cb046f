import { checkXcodeProject, readXcodeBuildInputs } from '../../../scripts/phone/checkXcodeProject';

const FILES = {
  'ios/Porchlight/Info.plist': '<string>Regular.ttf</string>',
  'ios/Porchlight/AppDelegate.swift': '',
  'src/assets/fonts/Regular.ttf': '',
};
const BUILD_INPUTS = { sourceNames: ['AppDelegate.swift'], resourceNames: ['Regular.ttf'] };

test("reads the build phases of the app's project", () => {
  expect(readXcodeBuildInputs()).toEqual({
    sourceNames: expect.arrayContaining(['AppDelegate.swift']),
    resourceNames: expect.arrayContaining(['AtkinsonHyperlegibleNext-Regular.ttf']),
  });
});

test('accepts a project that lists every file', () => {
  expect(checkXcodeProject(FILES, BUILD_INPUTS)).toEqual([]);
});

test('reports a source that no target compiles', () => {
  expect(checkXcodeProject({ ...FILES, 'ios/Extension/Handler.mm': '' }, BUILD_INPUTS)).toEqual([
    'Handler.mm is not in a Sources build phase',
  ]);
});

test('reports a deleted source that a target still lists', () => {
  const buildInputs = { ...BUILD_INPUTS, sourceNames: ['AppDelegate.swift', 'Deleted.swift'] };

  expect(checkXcodeProject(FILES, buildInputs)).toEqual([
    'Deleted.swift is in a Sources build phase but does not exist',
  ]);
});

test('reports a font that is not copied into the app', () => {
  expect(checkXcodeProject(FILES, { ...BUILD_INPUTS, resourceNames: [] })).toEqual([
    'Regular.ttf is not in a Resources build phase',
  ]);
});

test('reports a font that Info.plist does not register', () => {
  expect(checkXcodeProject({ ...FILES, 'ios/Porchlight/Info.plist': '' }, BUILD_INPUTS)).toEqual([
    'Regular.ttf is not in UIAppFonts',
  ]);
});
