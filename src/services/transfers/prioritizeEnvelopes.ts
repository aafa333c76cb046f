import type { Backend } from '@/backend/Backend';

import type { TransferEngine } from './TransferEngine';

/** Returns `backend` with envelope writes that suspend the file uploads of `transfers`. */
export function prioritizeEnvelopes(backend: Backend, transfers: TransferEngine): Backend {
  return {
    ...backend,
    inbox: {
      ...backend.inbox,
      sendEnvelope: (envelope) => transfers.prioritizeRequest(backend.inbox.sendEnvelope(envelope)),
    },
  };
}
