import type { Recording, RecordingDraft } from '@/models/recording';
import {
  computeNextIndex,
  defineCollection,
  defineRecord,
  READ_AS_ABSENT,
} from '@/storage/recordKeys';

/** Keyed by `sequence`. A deleted recording leaves a gap. */
export const recordingRecords = defineCollection<Recording>('recordings');
export const nextRecordingSequenceRecord = defineRecord<number>('nextRecordingSequence', {
  rebuild: async (database) => computeNextIndex(await database.listKeys(recordingRecords)),
});
export const recordingDraftsRecord = defineRecord<RecordingDraft[]>(
  'recordingDrafts',
  READ_AS_ABSENT,
);
