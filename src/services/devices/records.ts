/** The phone's records about its desktops. A restore unlinks them all, so none is backed up. */
import type { Session } from '@/crypto/ratchet';
import type { PeerDevice } from '@/models/contact';
import type { LinkedDesktop } from '@/models/desktop';
import type { AcceptInviteRequest } from '@/models/inviteRequests';
import { defineRecord } from '@/storage/recordKeys';
import type { RecordReader } from '@/storage/Transaction';

/** A link that the user has confirmed and the server has not. */
export interface PendingLink {
  device: PeerDevice;
  name: string;
  request: AcceptInviteRequest;
  session: Session;
}

export interface SentList {
  digest: string;
  payloadTs: number;
}

export const linkedDesktopsRecord = defineRecord<LinkedDesktop[]>('linkedDesktops');
export const pendingLinksRecord = defineRecord<PendingLink[]>('pendingDesktopLinks');
/** The latest list that each device was sent, by device id. */
export const sentListsRecord = defineRecord<Record<string, SentList>>('sentDeviceLists');

export async function readLinkedDesktops(reader: RecordReader): Promise<LinkedDesktop[]> {
  return (await reader.get(linkedDesktopsRecord)) ?? [];
}

export async function readPendingLinks(reader: RecordReader): Promise<PendingLink[]> {
  return (await reader.get(pendingLinksRecord)) ?? [];
}
