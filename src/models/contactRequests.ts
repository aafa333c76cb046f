/** The request of the contact callable, shared by the app and the Cloud Functions. */
import { z } from 'zod/v3';

import { fingerprintSchema } from './identity';
import { inviteIdSchema } from './inviteRequests';

export const MAX_CONTACT_INVITE_ID_COUNT = 32;

export const unlinkContactRequestSchema = z
  .object({
    contactId: fingerprintSchema,
    /** The invites that had connected the two phones when the user deleted the contact. */
    inviteIds: z.array(inviteIdSchema).max(MAX_CONTACT_INVITE_ID_COUNT),
  })
  .strict();
export type UnlinkContactRequest = z.infer<typeof unlinkContactRequestSchema>;
