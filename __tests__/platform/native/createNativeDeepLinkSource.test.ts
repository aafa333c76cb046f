import { Linking } from 'react-native';

import { createNativeDeepLinkSource } from '@/platform/native/createNativeDeepLinkSource';

jest.mock('react-native', () => ({ Linking: { addEventListener: jest.fn() } }));

test("passes the url of React Native's event to the listener", () => {
  const listener = jest.fn();
  createNativeDeepLinkSource().subscribe(listener);
  const [, emitEvent] = Linking.addEventListener.mock.lastCall;

  emitEvent({ url: 'porchlight://invite#secret' });

  expect(listener).toHaveBeenCalledWith('porchlight://invite#secret');
});

test("unsubscribing removes React Native's subscription", () => {
  const subscription = { remove: jest.fn() };
  Linking.addEventListener.mockReturnValueOnce(subscription);
  const unsubscribe = createNativeDeepLinkSource().subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
