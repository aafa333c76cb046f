import { createI18n } from '@/locales/createI18n';
import { getErrorMessage } from '@/locales/getErrorMessage';
import { AppError } from '@/models/AppError';
import { MAX_LABEL_LENGTH } from '@/models/label';

const { t } = createI18n(['en']);

test('an AppError is described by its code', () => {
  const error = new AppError('invite_invalid', 'state is revoked');

  expect(getErrorMessage(t, error)).toBe('This invite is no longer valid');
});

test('the message of any other error is not shown', () => {
  expect(getErrorMessage(t, new Error('SQLITE_BUSY'))).toBe(
    'Something went wrong. Please try again.',
  );
});

test('the message for a long label names the limit', () => {
  const error = new AppError('label_too_long', 'label is too long');

  expect(getErrorMessage(t, error)).toContain(`${MAX_LABEL_LENGTH} characters`);
});
