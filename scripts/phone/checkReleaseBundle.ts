export interface ReleaseBundle {
  /** Relative to the project directory. */
  modulePaths: string[];
  bytecodeByteCount: number;
}

const MAX_BYTECODE_BYTE_COUNT = 7_000_000;

const FORBIDDEN_DIRECTORIES = [
  '__tests__/',
  'desktop/',
  'dev/',
  'node_modules/react-dom/',
  'node_modules/react-native-web/',
  'src/platform/browser/',
];

export function checkReleaseBundle({ modulePaths, bytecodeByteCount }: ReleaseBundle): string[] {
  const errors = FORBIDDEN_DIRECTORIES.flatMap(
    (directory) => modulePaths.find((modulePath) => modulePath.startsWith(directory)) ?? [],
  ).map((modulePath) => `The bundle contains ${modulePath}`);

  // Without this, a change in the source map's path format would disable the check above.
  if (!modulePaths.includes('index.js')) {
    errors.push('The source map does not list index.js');
  }
  if (bytecodeByteCount > MAX_BYTECODE_BYTE_COUNT) {
    errors.push(`Bytecode is ${bytecodeByteCount} bytes; the limit is ${MAX_BYTECODE_BYTE_COUNT}`);
  }
  return errors;
}
