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

const REJECTED_LINES = [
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
];
const ACCEPTED_LINES = ['Buffer.from(text)', 'new Intl.PluralRules()', 'setTimeout(callback)'];
const LINES = [...REJECTED_LINES, ...ACCEPTED_LINES];

// One call lints all lines, because each call validates the long list of restricted globals.
const problems = new Linter().verify(LINES.join(';\n'), {
  rules: readRestrictionRules('src/services/example.ts'),
});

function listProblems(code) {
  return problems.filter(({ line }) => LINES[line - 1] === code);
}

test.each(REJECTED_LINES)('rejects %s in phone code', (code) => {
  expect(listProblems(code)).toEqual([
    expect.objectContaining({ message: expect.stringContaining('Hermes') }),
  ]);
});

test.each(ACCEPTED_LINES)('accepts %s in phone code', (code) => {
  expect(listProblems(code)).toEqual([]);
});
