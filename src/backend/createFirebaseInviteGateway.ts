import { doc, getDoc, updateDoc } from 'firebase/firestore/lite';
import { z } from 'zod/v3';

import { AppError, hasErrorCode } from '@/models/AppError';
import {
  createdInviteSchema,
  fetchedInviteSchema,
  inviteStateSchema,
} from '@/models/inviteRequests';
import type { InviteState } from '@/models/inviteRequests';

import type { FirebaseClient } from './createFirebaseClient';
import type { InviteGateway } from './InviteGateway';
import { awaitLiteRequest, invokeCallable, parseServerData } from './requests';

export function createFirebaseInviteGateway({
  functions,
  liteFirestore,
}: FirebaseClient): InviteGateway {
  async function fetchInviteState(inviteId: string): Promise<InviteState> {
    const snapshot = await awaitLiteRequest(getDoc(doc(liteFirestore, 'invites', inviteId)));
    return parseServerData(inviteStateSchema, snapshot.get('state'));
  }

  async function revokeInvite(inviteId: string): Promise<void> {
    const reference = doc(liteFirestore, 'invites', inviteId);
    try {
      await awaitLiteRequest(updateDoc(reference, { state: 'revoked' }));
    } catch (error) {
      if (!hasErrorCode(error, 'server_refused')) {
        throw error;
      }
      // The rules give no reason for a refusal. The invite's state does.
      const state = await fetchInviteState(inviteId);
      if (state === 'open') {
        throw error;
      }
      if (state !== 'revoked') {
        throw new AppError('invite_invalid', `Cannot revoke an invite in state ${state}`);
      }
    }
  }

  return {
    createInvite: (request) =>
      invokeCallable(functions, 'createInvite', request, createdInviteSchema),
    getInvite: (credentials) =>
      invokeCallable(functions, 'getInvite', credentials, fetchedInviteSchema),
    async acceptInvite(request) {
      await invokeCallable(functions, 'acceptInvite', request, z.null());
    },
    revokeInvite,
    fetchInviteState,
  };
}
