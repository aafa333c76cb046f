import { createStore } from 'zustand/vanilla';

import { parseLabel } from '@/models/label';
import type { Database } from '@/storage/Database';
import { defineRecord, READ_AS_ABSENT } from '@/storage/recordKeys';

export interface Profile {
  /** Shown to the other person in an invite. It can be empty. */
  label: string;
  createdAt: number;
}

export const profileRecord = defineRecord<Profile>('profile', READ_AS_ABSENT);

/** The user's own display label. */
export class ProfileService {
  readonly store = createStore<Profile>(() => ({ label: '', createdAt: 0 }));

  constructor(private readonly dependencies: { database: Database }) {}

  async start(): Promise<void> {
    const profile = await this.dependencies.database.get(profileRecord);
    if (profile) this.store.setState(profile);
  }

  async setLabel(input: string): Promise<void> {
    const label = parseLabel(input);
    await this.dependencies.database.runTransaction((transaction) => {
      transaction.set(profileRecord, { ...this.store.getState(), label });
      transaction.afterCommit(() => this.store.setState({ label }));
    });
  }
}
