import { z } from 'zod/v3';

import type { FirebaseClient } from './createFirebaseClient';
import type { DesktopGateway } from './DesktopGateway';
import { invokeCallable } from './requests';

export function createFirebaseDesktopGateway({ functions }: FirebaseClient): DesktopGateway {
  return {
    async linkDesktop(request) {
      await invokeCallable(functions, 'linkDesktop', request, z.null());
    },
    async unlinkDesktop(desktopId) {
      await invokeCallable(functions, 'unlinkDesktop', { desktopId }, z.null());
    },
  };
}
