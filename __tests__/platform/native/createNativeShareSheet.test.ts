import Share from 'react-native-share';

import { createNativeShareSheet } from '@/platform/native/createNativeShareSheet';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares text without treating a dismissal as a failure', async () => {
  await createNativeShareSheet().shareText('Join me');

  expect(Share.open).toHaveBeenCalledWith({ message: 'Join me', failOnCancel: false });
});
