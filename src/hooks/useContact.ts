import { useStore } from 'zustand';

import type { Contact } from '@/models/contact';

import { useAccount } from './useAccount';

export function useContact(contactId: string | null | undefined): Contact | undefined {
  const { contacts } = useAccount();
  return useStore(contacts.store, (state) => state.contacts.find(({ id }) => id === contactId));
}
