/**
 * Runs the tests of firestore.rules, then reads the emulator's coverage report. The exit code is 1
 * unless every expression was evaluated, and every condition was both true and false.
 */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';

import { DEV_PROJECT_ID, getDevPorts, LOOPBACK_HOST } from '../config';
import { readPortOffset } from './portOffset';
import { runScript } from './runScript';

interface Expression {
  sourcePosition: { line: number; currentOffset: number; endOffset: number };
  /** `value` is empty after a short circuit, and has the key `undefined` after an error. */
  values?: { value: { boolValue?: boolean } }[];
  children?: Expression[];
}

function flattenExpressions(expressions: Expression[] = []): Expression[] {
  return expressions.flatMap((expression) => [
    expression,
    ...flattenExpressions(expression.children),
  ]);
}

function describeGap({ values = [] }: Expression): string | null {
  const results = values
    .map(({ value }) => value)
    .filter((value) => Object.keys(value).some((key) => key !== 'undefined'));
  if (results.length === 0) return 'never evaluated';
  if (results.every(({ boolValue }) => boolValue === true)) return 'never false';
  if (results.every(({ boolValue }) => boolValue === false)) return 'never true';
  return null;
}

runScript(async () => {
  const rules = readFileSync('firestore.rules', 'utf8');
  const port = getDevPorts(readPortOffset()).firestore;
  // Loading the rules resets the report of an emulator that was already running.
  await initializeTestEnvironment({
    projectId: DEV_PROJECT_ID,
    firestore: { host: LOOPBACK_HOST, port, rules },
  });
  execFileSync('jest', ['--config', 'jest.emulator.config.js', '__tests__/rules'], {
    stdio: 'inherit',
  });

  const response = await fetch(
    `http://${LOOPBACK_HOST}:${port}/emulator/v1/projects/${DEV_PROJECT_ID}:ruleCoverage`,
  );
  const { report } = (await response.json()) as { report: Expression[] };
  const expressions = flattenExpressions(report);
  const gaps = expressions.filter(describeGap);
  for (const expression of gaps) {
    const { line, currentOffset, endOffset } = expression.sourcePosition;
    const source = rules.slice(currentOffset, endOffset + 1);
    console.error(`firestore.rules:${line}: ${describeGap(expression)}: ${source}`);
  }
  console.log(
    `${expressions.length - gaps.length} of ${expressions.length} expressions are covered.`,
  );
  return expressions.length > 0 && gaps.length === 0 ? 0 : 1;
});
