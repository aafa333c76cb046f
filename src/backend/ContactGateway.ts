import type { UnlinkContactRequest } from '@/models/contactRequests';

export interface ContactGateway {
  /** A repeated or delayed request succeeds, and never removes the link of a later invite. */
  unlinkContact(request: UnlinkContactRequest): Promise<void>;
}
