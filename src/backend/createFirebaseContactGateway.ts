import { z } from 'zod/v3';

import type { ContactGateway } from './ContactGateway';
import type { FirebaseClient } from './createFirebaseClient';
import { invokeCallable } from './requests';

export function createFirebaseContactGateway({ functions }: FirebaseClient): ContactGateway {
  return {
    async unlinkContact(request) {
      await invokeCallable(functions, 'unlinkContact', request, z.null());
    },
  };
}
