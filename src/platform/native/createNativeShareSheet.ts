import Share from 'react-native-share';

import type { ShareSheet } from '@/platform/ShareSheet';

export function createNativeShareSheet(): ShareSheet {
  return {
    async shareText(text) {
      await Share.open({ message: text, failOnCancel: false });
    },
  };
}
