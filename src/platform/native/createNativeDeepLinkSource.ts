import { Linking } from 'react-native';

import type { DeepLinkSource } from '@/platform/DeepLinkSource';

export function createNativeDeepLinkSource(): DeepLinkSource {
  return {
    getInitialUrl: () => Linking.getInitialURL(),

    subscribe(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
      return () => subscription.remove();
    },
  };
}
