import type { Backend } from '@/backend/Backend';
import { AppError } from '@/models/AppError';
import { isFinalCallState } from '@/models/call';
import type { UnlinkContactRequest } from '@/models/contactRequests';
import type { Clock } from '@/platform/Clock';
import type { Unsubscribe } from '@/platform/Unsubscribe';
import { retireConversationSegments } from '@/services/backup/retiredSegments';
import type { CallService } from '@/services/calls/CallService';
import { removeFilterRecords, storeDeletionCutoff } from '@/services/contacts/blockFilter';
import type { ContactService } from '@/services/contacts/ContactService';
import { contactInviteIds, readContact } from '@/services/contacts/records';
import type { CrashLog } from '@/services/diagnostics/CrashLog';
import type { AuthService } from '@/services/identity/AuthService';
import { subscribeToReconnect } from '@/services/identity/signInState';
import type { DraftService } from '@/services/messaging/DraftService';
import type { ProfilePhotoService } from '@/services/profilePhotos/ProfilePhotoService';
import { nextRecordingSequenceRecord } from '@/services/recordings/records';
import { PersistentJobQueue } from '@/services/scheduling/PersistentJobQueue';
import { RetryingTask } from '@/services/scheduling/RetryingTask';
import type { Transaction } from '@/storage/Transaction';

import { completePurge, purgeContactData, type PurgeDependencies } from './purgeContactData';
import {
  pendingDeletionReplayRecord,
  type PurgeJob,
  purgeJobsRecord,
  unlinkJobsRecord,
} from './records';

interface ContactDeletionDependencies extends PurgeDependencies {
  auth: AuthService;
  backend: Backend;
  calls: CallService;
  clock: Clock;
  contacts: ContactService;
  crashLog: CrashLog;
  drafts: DraftService;
  profilePhotos: ProfilePhotoService;
}

/** Deletes a contact on this phone and on the server. See docs/reference/contacts.md. */
export class ContactDeletionService {
  private readonly purgeQueue: PersistentJobQueue<PurgeJob>;
  private readonly unlinkQueue: PersistentJobQueue<UnlinkContactRequest>;
  private readonly replayTask: RetryingTask;
  private subscriptions: Unsubscribe[] = [];

  constructor(private readonly dependencies: ContactDeletionDependencies) {
    const { auth, backend } = dependencies;
    this.purgeQueue = new PersistentJobQueue({
      ...dependencies,
      jobsRecord: purgeJobsRecord,
      runJob: (job) => purgeContactData(dependencies, job),
      completeJob: (transaction, job, remainingJobs) =>
        completePurge(dependencies, transaction, job, remainingJobs),
    });
    this.unlinkQueue = new PersistentJobQueue({
      ...dependencies,
      jobsRecord: unlinkJobsRecord,
      runJob: (request) => backend.contacts.unlinkContact(request),
      canRunJobs: () => auth.store.getState().isOnline,
    });
    this.replayTask = new RetryingTask(dependencies, 'contacts.replayDeletions', () =>
      this.replayDeletions(),
    );
  }

  start(): void {
    const { auth } = this.dependencies;
    this.subscriptions = [
      subscribeToReconnect(auth, () => this.unlinkQueue.resumeJobs()),
      auth.store.subscribe(({ account }, previousState) => {
        if (account && !previousState.account) this.replayTask.startAttempt();
      }),
    ];
    this.purgeQueue.resumeJobs();
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.purgeQueue.stop();
    this.unlinkQueue.stop();
    this.replayTask.stop();
  }

  /**
   * Resolves after one commit, which removes the contact and stores the jobs that do the rest.
   * It does nothing for an unknown `contactId`.
   */
  deleteContact(contactId: string): Promise<void> {
    const { contacts, database, drafts, messages, profilePhotos } = this.dependencies;
    return database.runTransaction(async (transaction) => {
      if (!(await readContact(transaction, contactId))) return;
      this.requireNoCall(contactId);
      await this.enqueuePurge(transaction, contactId);
      await this.enqueueUnlink(transaction, contactId);
      await retireConversationSegments(transaction, contactId);
      await storeDeletionCutoff(transaction, contactId);
      await contacts.removeContact(transaction, contactId);
      await this.removeDevices(transaction, contactId);
      await messages.repository.clearSummary(transaction, contactId);
      drafts.removeDraft(transaction, contactId);
      profilePhotos.removeContactRecords(transaction, contactId);
    });
  }

  /** The end of a call writes its history entry and its recording, which the purge would miss. */
  private requireNoCall(contactId: string): void {
    const { call } = this.dependencies.calls.store.getState();
    if (call?.contactId === contactId && !isFinalCallState(call.state)) {
      throw new AppError('contact_in_call', `a call with contactId is in state ${call.state}`);
    }
  }

  private async enqueuePurge(transaction: Transaction, contactId: string): Promise<void> {
    const { messages, transport, voiceDrafts } = this.dependencies;
    const devices = await transport.peers.listDevices(transaction, contactId);
    const summary = await messages.repository.readSummary(transaction, contactId);
    const { drafts } = voiceDrafts.store.getState();
    await this.purgeQueue.enqueueJob(transaction, {
      contactId,
      deviceIds: devices.map(({ id }) => id),
      endMessageSequence: summary.nextSequence,
      endRecordingSequence: (await transaction.get(nextRecordingSequenceRecord)) ?? 0,
      voiceDraftIds: drafts
        .filter((draft) => draft.contactId === contactId)
        .map(({ file }) => file.id),
    });
  }

  private async enqueueUnlink(transaction: Transaction, contactId: string): Promise<void> {
    const key = contactInviteIds.getKey(contactId);
    const inviteIds = (await transaction.get(key)) ?? [];
    transaction.remove(key);
    await this.unlinkQueue.enqueueJob(transaction, { contactId, inviteIds });
  }

  private async removeDevices(transaction: Transaction, contactId: string): Promise<void> {
    const { peers } = this.dependencies.transport;
    for (const { id } of await peers.listDevices(transaction, contactId)) {
      await peers.removeDevice(transaction, id);
      removeFilterRecords(transaction, id);
    }
  }

  /** Applies the server's list only after a restore, so that the server cannot erase a chat later. */
  private async replayDeletions(): Promise<void> {
    const { auth, database } = this.dependencies;
    // Each attempt reads the current list, because a new invite removes its contact from it.
    const { account } = auth.store.getState();
    if (!account || !(await database.get(pendingDeletionReplayRecord))) return;
    for (const contactId of account.deletedContactIds ?? []) await this.deleteContact(contactId);
    await database.runTransaction((transaction) => transaction.remove(pendingDeletionReplayRecord));
  }
}
