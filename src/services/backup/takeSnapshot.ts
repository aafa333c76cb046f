/** Writes the segments that changed to disk, and works out which files the server lacks. */
import { computeFraction } from '@/models/backup';
import { encodeUtf8 } from '@/models/encoding';
import { throwIfAborted } from '@/services/transfers/cancellation';
import type { Transaction } from '@/storage/Transaction';

import type { BackupContext } from './BackupDependencies';
import { listCollectionSegments } from './collectionSegments';
import { type BackupFile, sumFileSizes } from './format';
import { listMessageSegments } from './messageSegments';
import { getRemoteFile, segmentFiles, type SegmentState, segmentStates } from './records';
import type { SegmentSource } from './SegmentSource';

export interface IndexedSegment {
  state: SegmentState;
  files: BackupFile[];
}

export function storeSegment(transaction: Transaction, { state, files }: IndexedSegment): void {
  transaction.set(segmentStates.getKey(state.descriptor.name), state);
  transaction.set(segmentFiles.getKey(state.descriptor.name), files);
}

function subtractFiles(files: BackupFile[], excludedFiles: BackupFile[]): BackupFile[] {
  const excludedIds = new Set(excludedFiles.map(({ id }) => id));
  return files.filter(({ id }) => !excludedIds.has(id));
}

async function writeSegment(
  { database, fileStore }: BackupContext,
  { name, revision, readSegment }: SegmentSource,
  previousState: SegmentState | undefined,
): Promise<IndexedSegment> {
  const segment = await readSegment();
  const plaintext = encodeUtf8(JSON.stringify(segment));
  const descriptor = {
    name,
    revision,
    file: await fileStore.writeCompressedFile(plaintext),
    uncompressedSizeBytes: plaintext.length,
    mediaSizeBytes: sumFileSizes(segment.mediaFiles),
  };
  const files = [...segment.mediaFiles, descriptor.file];
  const previousFiles = (await database.get(segmentFiles.getKey(name))) ?? [];
  const uploadedFiles = subtractFiles(previousFiles, previousState?.pendingFiles ?? []);
  const obsoleteFiles = [
    ...(previousState?.obsoleteFiles ?? []),
    ...previousFiles.map(getRemoteFile),
  ].filter(({ blobKey }) => !files.some(({ id }) => id === blobKey));
  return {
    state: { descriptor, pendingFiles: subtractFiles(files, uploadedFiles), obsoleteFiles },
    files,
  };
}

async function writeChangedSegments(
  context: BackupContext,
  onSegmentWritten: (segment: IndexedSegment, fraction: number) => Promise<void> | void,
): Promise<SegmentState[]> {
  const { database, signal } = context;
  const sources = [
    ...(await listCollectionSegments(context)),
    ...(await listMessageSegments(database)),
  ];
  const previousStates = await database.getMany(
    sources.map(({ name }) => segmentStates.getKey(name)),
  );
  const states: SegmentState[] = [];
  for (const [index, source] of sources.entries()) {
    throwIfAborted(signal);
    const previousState = previousStates[index];
    if (previousState?.descriptor.revision === source.revision) {
      states.push(previousState);
    } else {
      const segment = await writeSegment(context, source, previousState);
      await onSegmentWritten(segment, computeFraction(index + 1, sources.length));
      states.push(segment.state);
    }
  }
  return states;
}

/**
 * Returns the segments of one instant. The first pass does the bulk of the work while messages keep
 * arriving. The second blocks other writers, and repeats only the segments that changed meanwhile.
 */
export async function takeSnapshot(context: BackupContext): Promise<SegmentState[]> {
  const { database, fileStore, onProgress } = context;
  await writeChangedSegments(context, async (segment, fraction) => {
    await database.runTransaction((transaction) => storeSegment(transaction, segment));
    onProgress({ phase: 'preparing', fraction });
  });
  const states = await database.runTransaction((transaction) =>
    writeChangedSegments(context, (segment) => storeSegment(transaction, segment)),
  );
  await fileStore.deleteFilesExcept('backup', listPendingFiles(states));
  return states;
}

export function listPendingFiles(states: SegmentState[]): BackupFile[] {
  return states.flatMap(({ pendingFiles }) => pendingFiles);
}
