import { AppError } from '@/models/AppError';
import { isBlocked } from '@/models/contact';
import { readContact } from '@/services/contacts/records';
import type { RecordReader } from '@/storage/Transaction';

/** Rejects unless `contactId` names a contact that is not blocked. */
export async function assertContactWritable(
  reader: RecordReader,
  contactId: string,
): Promise<void> {
  const contact = await readContact(reader, contactId);
  if (!contact) throw new AppError('contact_not_found', 'contactId matches no contact');
  if (isBlocked(contact)) throw new AppError('contact_blocked', 'contactId is blocked');
}
