import { Share } from 'react-native';

import type { ShareSheet } from '@/platform/ShareSheet';

export function createNativeShareSheet(): ShareSheet {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
  };
}
