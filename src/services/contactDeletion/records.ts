import type { UnlinkContactRequest } from '@/models/contactRequests';
import { defineRecord } from '@/storage/recordKeys';

/** Identifies what existed at the deletion, because a new invite can add data during the purge. */
export interface PurgeJob {
  contactId: string;
  deviceIds: string[];
  /** Exclusive. */
  endMessageSequence: number;
  /** Exclusive. */
  endRecordingSequence: number;
  voiceDraftIds: string[];
}

export const purgeJobsRecord = defineRecord<PurgeJob[]>('contactPurgeJobs');
export const unlinkJobsRecord = defineRecord<UnlinkContactRequest[]>('contactUnlinkJobs');
/** Present from a restore until the deletions that followed its backup have been repeated. */
export const pendingDeletionReplayRecord = defineRecord<true>('pendingDeletionReplay');
