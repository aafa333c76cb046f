import type { Recording, RecordingDraft } from '@/models/recording';
import { defineCollection, defineRecord } from '@/storage/recordKeys';

/** Keyed by `sequence`. A deleted recording leaves a gap. */
export const recordingRecords = defineCollection<Recording>('recordings');
export const nextRecordingSequenceRecord = defineRecord<number>('nextRecordingSequence');
export const recordingDraftsRecord = defineRecord<RecordingDraft[]>('recordingDrafts');
