import { isPassphraseLongEnough, normalizePassphrase, parseBackupCode } from '@/models/backup';

test.each([
  'K7QM 4XW9 T2HD\n8RPA 5N01',
  'k7qm-4xw9–t2hd—8rpa-5n01.',
  'K7QM4XW9T2HD8RPA5NOI',
  'k7qm4xw9t2hd8rpa5nol',
])('%j is read as the same backup code', (input) => {
  expect(parseBackupCode(input)).toBe('K7QM4XW9T2HD8RPA5N01');
});

test("a passphrase's length is counted in code points", () => {
  expect(isPassphraseLongEnough('🏮'.repeat(11))).toBe(false);
  expect(isPassphraseLongEnough('🏮'.repeat(12))).toBe(true);
});

test('a lone surrogate in a passphrase is replaced', () => {
  expect(normalizePassphrase('a\ud83cb')).toBe('a\ufffdb');
});
