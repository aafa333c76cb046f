import { execFileSync } from 'node:child_process';

import { Linter } from 'eslint';

/** Returns the project's effective restrictions. Jest cannot import the ES module configuration. */
function readRestrictionRules(filePath) {
  const { rules } = JSON.parse(
    execFileSync('node_modules/.bin/eslint', ['--print-config', filePath], { encoding: 'utf8' }),
  );
  return {
    'no-restricted-globals': rules['no-restricted-globals'],
    'no-restricted-properties': rules['no-restricted-properties'],
  };
}

const rules = readRestrictionRules('src/services/example.ts');

test.each([
  'structuredClone(value)',
  'globalThis.structuredClone(value)',
  'new URL(link)',
  'new ReadableStream()',
  'new DOMException()',
  'document.title',
  'new Intl.Segmenter()',
  'AbortSignal.timeout(1)',
  'signal.throwIfAborted()',
  'messages.toSorted()',
])('rejects %s in phone code', (code) => {
  expect(new Linter().verify(code, { rules })).toEqual([
    expect.objectContaining({ message: expect.stringContaining('Hermes') }),
  ]);
});

test.each(['Buffer.from(text)', 'new Intl.PluralRules()', 'setTimeout(callback)'])(
  'accepts %s in phone code',
  (code) => {
    expect(new Linter().verify(code, { rules })).toEqual([]);
  },
);
