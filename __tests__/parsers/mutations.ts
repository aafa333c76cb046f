/** Arbitraries that give mutations of a valid sample and, less often, unrelated values. */
import fc from 'fast-check';

const BOUNDARY_INTEGERS = [0, 1, 7, 8, 0xff, 0xffff, 0x7fffffff, 0x80000000, 0xffffffff];
const UNUSUAL_STRINGS = ['', '\0', '\ud800', '\u202e', '../..', 'a/b', '__proto__', 'constructor'];
/** `JSON.stringify` cannot write these, so a value holds the key until it has been serialised. */
const RAW_JSON_BY_PLACEHOLDER = {
  '@nestedArrays': '['.repeat(10_000) + ']'.repeat(10_000),
  '@nestedObjects': `${'{"a":'.repeat(3_000)}0${'}'.repeat(3_000)}`,
  '@infinity': '1e999',
  '@prototypeKey': '{"__proto__":{"length":1e9}}',
};

/** Unbiased, so that every position of a large sample is equally likely. */
const positionArbitrary = fc.noBias(fc.nat());

function combineArbitraries(sample, editArbitrary, applyEdit, unrelatedArbitrary) {
  const mutations = fc
    .array(editArbitrary, { minLength: 1, maxLength: 3 })
    .map((edits) => edits.reduce(applyEdit, sample));
  return fc.oneof({ arbitrary: mutations, weight: 5 }, unrelatedArbitrary);
}

function applySequenceEdit(sequence, { type, position, replacement }, concatenate) {
  const index = position % (sequence.length + 1);
  const prefix = sequence.slice(0, index);
  const suffix = sequence.slice(index + replacement.length);
  const pieces = {
    overwrite: [prefix, replacement, suffix],
    insert: [prefix, replacement, sequence.slice(index)],
    remove: [prefix, suffix],
    truncate: [prefix],
    repeat: [sequence, sequence.slice(index)],
  };
  return concatenate(pieces[type]);
}

function createSequenceEditArbitrary(replacement) {
  // Overwriting keeps the later offsets valid, so the parser reads further.
  const type = fc.oneof(
    { arbitrary: fc.constant('overwrite'), weight: 2 },
    fc.constantFrom('insert', 'remove', 'truncate', 'repeat'),
  );
  return fc.record({ type, position: positionArbitrary, replacement });
}

export function mutateBytes(sample: Uint8Array) {
  const integers = BOUNDARY_INTEGERS.map((value) =>
    Buffer.from(value.toString(16).padStart(8, '0'), 'hex'),
  );
  return combineArbitraries(
    Buffer.from(sample),
    createSequenceEditArbitrary(
      fc.oneof(
        fc.uint8Array({ minLength: 1, maxLength: 2 }),
        fc.constantFrom(...integers, Buffer.alloc(32)),
      ),
    ),
    (bytes, edit) => applySequenceEdit(bytes, edit, Buffer.concat),
    fc.uint8Array({ maxLength: 200, size: 'max' }).map((bytes) => Buffer.from(bytes)),
  );
}

export function mutateBase64(sample: string) {
  const encodedMutations = mutateBytes(Buffer.from(sample, 'base64')).map((bytes) =>
    bytes.toString('base64'),
  );
  return fc.oneof({ arbitrary: encodedMutations, weight: 9 }, mutateText(sample));
}

/** `tokens` are strings that have a meaning in the sample's grammar. */
export function mutateText(sample: string, tokens: string[] = []) {
  const anyText = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  const repeatedToken = fc
    .tuple(fc.constantFrom(...UNUSUAL_STRINGS, ...tokens), fc.constantFrom(1, 1, 1, 300))
    .map(([token, count]) => token.repeat(count));
  return combineArbitraries(
    sample,
    createSequenceEditArbitrary(fc.oneof(anyText, repeatedToken)),
    (text, edit) => applySequenceEdit(text, edit, (pieces) => pieces.join('')),
    anyText,
  );
}

/** Returns a pair of container and key for each value in `container`, at any depth. */
function listSlots(container) {
  if (typeof container !== 'object' || container === null) return [];
  return Object.keys(container).flatMap((key) => [[container, key], ...listSlots(container[key])]);
}

function applyJsonEdit(value, { type, position, replacement }) {
  const root = JSON.parse(JSON.stringify({ value }));
  const slots = listSlots(root);
  const [container, key] = slots[position % slots.length];
  const current = container[key];
  const canGrow = type === 'grow' && JSON.stringify(root).length < 5_000;
  if (canGrow && Array.isArray(current)) container[key] = Array(101).fill(current[0]);
  else if (canGrow && typeof current === 'string') container[key] = current.padEnd(10_001, current);
  else container[key] = type === 'remove' ? undefined : replacement;
  return root.value ?? null;
}

/** Gives JSON text, nearly always well-formed, with wrong types, lengths, counts and nesting. */
export function mutateJson(sample: unknown) {
  const replacement = fc.oneof(
    fc.constantFrom(...BOUNDARY_INTEGERS, -1, 0.5, 1e308, Number.MAX_SAFE_INTEGER),
    fc.constantFrom(...UNUSUAL_STRINGS, ...Object.keys(RAW_JSON_BY_PLACEHOLDER)),
    fc.jsonValue({ maxDepth: 2 }),
  );
  const type = fc.constantFrom('replace', 'grow', 'remove');
  const edit = fc.record({ type, position: positionArbitrary, replacement });
  const wellFormedJson = combineArbitraries(sample, edit, applyJsonEdit, fc.jsonValue()).map(
    (value) =>
      Object.entries(RAW_JSON_BY_PLACEHOLDER).reduce(
        (json, [placeholder, rawJson]) => json.replace(`"${placeholder}"`, rawJson),
        JSON.stringify(value),
      ),
  );
  return fc.oneof({ arbitrary: wellFormedJson, weight: 9 }, mutateText(JSON.stringify(sample)));
}
