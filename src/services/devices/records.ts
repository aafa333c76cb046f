/** The phone's records about its desktops. A restore unlinks them all, so none is backed up. */
import type { Session } from '@/crypto/ratchet';
import type { PeerDevice } from '@/models/contact';
import type { LinkedDesktop } from '@/models/desktop';
import type { AcceptInviteRequest } from '@/models/inviteRequests';
import { readPeerDevices } from '@/services/transport/records';
import { defineRecord, READ_AS_ABSENT } from '@/storage/recordKeys';
import type { RecordReader } from '@/storage/Transaction';

const REBUILT_NAME_LENGTH = 8;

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

export const linkedDesktopsRecord = defineRecord<LinkedDesktop[]>('linkedDesktops', {
  rebuild: rebuildLinkedDesktops,
});
export const pendingLinksRecord = defineRecord<PendingLink[]>(
  'pendingDesktopLinks',
  READ_AS_ABSENT,
);
/** The latest list that each device was sent, by device id. */
export const sentListsRecord = defineRecord<Record<string, SentList>>(
  'sentDeviceLists',
  READ_AS_ABSENT,
);

export async function readLinkedDesktops(reader: RecordReader): Promise<LinkedDesktop[]> {
  return (await reader.get(linkedDesktopsRecord)) ?? [];
}

export async function readPendingLinks(reader: RecordReader): Promise<PendingLink[]> {
  return (await reader.get(pendingLinksRecord)) ?? [];
}

/** Lets the user still unlink them. This phone is the only owner that is not a peer device. */
async function rebuildLinkedDesktops(reader: RecordReader): Promise<LinkedDesktop[]> {
  const devices = await readPeerDevices(reader);
  return devices
    .filter(({ ownerId }) => !devices.some(({ id }) => id === ownerId))
    .map(({ id }) => ({ id, name: id.slice(0, REBUILT_NAME_LENGTH), linkedAt: 0 }));
}
