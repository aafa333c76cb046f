import { Linking } from 'react-native';

import { AppError } from '@/models/AppError';
import type { LinkOpener } from '@/platform/LinkOpener';

/** Unlike `canOpenURL`, `openURL` needs no scheme declaration in the manifest or Info.plist. */
export function createNativeLinkOpener(): LinkOpener {
  return {
    async openUrl(url) {
      try {
        await Linking.openURL(url);
      } catch {
        // The native error quotes `url`, which is message text and must not reach the crash log.
        throw new AppError('link_unsupported', 'Linking.openURL rejected url');
      }
    },
  };
}
