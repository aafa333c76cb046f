import type { TFunction } from 'i18next';

import type { Contact } from '@/models/contact';

/** The contact's label, or a generic name while the label is empty. */
export function getContactName(t: TFunction, { label }: Pick<Contact, 'label'>): string {
  return label || t('contacts.unnamed');
}
