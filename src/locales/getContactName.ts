import type { TFunction } from 'i18next';

import type { Contact } from '@/models/contact';

/** The contact's label, or a generic name if there is no contact or its label is empty. */
export function getContactName(t: TFunction, contact: Pick<Contact, 'label'> | undefined): string {
  return contact?.label || t('contacts.unnamed');
}
