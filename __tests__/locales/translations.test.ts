import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { resourceLoaders } from '@/locales/resources';
import { LANGUAGES } from '@/models/language';

const PROJECT_DIRECTORY = join(__dirname, '../..');
const PLURAL_SUFFIX = /_(one|other)$/;

function readProjectFile(...segments) {
  return readFileSync(join(PROJECT_DIRECTORY, ...segments), 'utf8');
}

function listFiles(directory, pattern) {
  return readdirSync(join(PROJECT_DIRECTORY, directory), { recursive: true })
    .filter((path) => pattern.test(path))
    .map((path) => join(directory, path));
}

function flattenEntries(value, key) {
  if (typeof value === 'string') return [[key, value]];
  return Object.entries(value).flatMap(([name, child]) => flattenEntries(child, `${key}.${name}`));
}

function readTranslations(language) {
  return Object.fromEntries(
    listFiles(`src/locales/${language}`, /\.json$/).flatMap((path) =>
      flattenEntries(JSON.parse(readProjectFile(path)), basename(path, '.json')),
    ),
  );
}

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

/** A singular form may spell out its count. */
function listPlaceholders(key, text) {
  const placeholders = listMatches(text, /\{\{(.*?)\}\}/g);
  return placeholders.filter((name) => name !== 'count' || !key.endsWith('_one')).sort();
}

/** In a key such as `errors.${code}`, each expression matches one path segment. */
function createKeyPattern(template) {
  const pattern = template.replace(/\$\{.*?\}/g, '\\w+').replaceAll('.', '\\.');
  return new RegExp(`^${pattern}$`);
}

const english = readTranslations('en');

describe('English', () => {
  const source = ['src', 'desktop']
    .flatMap((directory) => listFiles(directory, /\.tsx?$/))
    .map((path) => readProjectFile(path))
    .join('\n');
  const pageKeys = listMatches(
    readProjectFile('desktop/invite/index.html'),
    /data-(?:text|alt)="(\w+)"/g,
  ).map((name) => `invitePage.${name}`);
  const subtreeKeys = listMatches(source, /'([\w.]+)', \{ returnObjects/g);
  const definedKeys = Object.keys(english).map((key) =>
    key.replace(PLURAL_SUFFIX, '').replace(/^desktopOverrides\./, ''),
  );

  test('has no key that the source does not use', () => {
    const literalKeys = new Set([...listMatches(source, /['"](\w+\.[\w.]+)['"]/g), ...pageKeys]);
    const keyPatterns = listMatches(source, /`(\w+\.(?:[\w.]|\$\{[^}]*\})+)`/g).map(
      createKeyPattern,
    );

    const unusedKeys = definedKeys
      .filter((key) => !literalKeys.has(key))
      .filter((key) => !keyPatterns.some((pattern) => pattern.test(key)))
      .filter((key) => !subtreeKeys.some((subtreeKey) => key.startsWith(`${subtreeKey}.`)));

    expect(unusedKeys).toEqual([]);
  });

  test('has every key that the source uses', () => {
    const usedKeys = [...listMatches(source, /\bt\(\s*'([\w.]+)'/g), ...pageKeys];
    const validKeys = new Set([...definedKeys, ...subtreeKeys]);

    expect(usedKeys.filter((key) => !validKeys.has(key))).toEqual([]);
  });
});

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  const translations = readTranslations(language);

  test('has a text for every English key', () => {
    expect(Object.keys(english).filter((key) => !translations[key])).toEqual([]);
  });

  test('has no key that English lacks', () => {
    expect(Object.keys(translations).filter((key) => !(key in english))).toEqual([]);
  });

  test('has the same placeholders as English', () => {
    for (const key of Object.keys(english).filter((name) => name in translations)) {
      expect({ [key]: listPlaceholders(key, translations[key]) }).toEqual({
        [key]: listPlaceholders(key, english[key]),
      });
    }
  });

  test('exports every area from its index', () => {
    const expectedAreas = Object.keys(resourceLoaders.en().translation).sort();

    expect(Object.keys(resourceLoaders[language]().translation).sort()).toEqual(expectedAreas);
  });

  test('has every translatable Android string', () => {
    function listStringNames(directoryName) {
      return listFiles(`android/app/src/main/res/${directoryName}`, /\.xml$/)
        .flatMap((path) => listMatches(readProjectFile(path), /<string name="(\w+)">/g))
        .sort();
    }

    expect(listStringNames(`values-${language}`)).toEqual(listStringNames('values'));
  });

  test('has every iOS permission text', () => {
    const plist = readProjectFile('ios/Porchlight/Info.plist');
    const strings = readProjectFile(`ios/Porchlight/${language}.lproj/InfoPlist.strings`);

    expect(listMatches(strings, /^"(\w+)" = ".+";$/gm).sort()).toEqual(
      listMatches(plist, /<key>(\w+UsageDescription)<\/key>/g).sort(),
    );
  });
});
