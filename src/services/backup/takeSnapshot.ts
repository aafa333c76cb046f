/** Writes the segments that changed to disk, and works out which files the server lacks. */
import { computeFraction } from '@/models/backup';
import { encodeUtf8 } from '@/models/encoding';
import { throwIfAborted } from '@/services/transfers/cancellation';
import type { Transaction } from '@/storage/Transaction';

import type { BackupContext } from './BackupDependencies';
import { listCollectionSegments } from './collectionSegments';
import { downloadEarlierValues } from './earlierValues';
import { type BackupFile, sumFileSizes } from './format';
import { listMessageSegments } from './messageSegments';
import { getRemoteFile, segmentFiles, type SegmentState, segmentStates } from './records';
import type { SegmentContent, SegmentSource } from './SegmentSource';

export interface IndexedSegment {
  state: SegmentState;
  files: BackupFile[];
}

interface SnapshotContext extends BackupContext {
  /** Whether the earlier values of corrupt records may be requested from the server. */
  canDownload: boolean;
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
  { name, revision }: SegmentSource,
  { segment, corruptNames }: SegmentContent,
  previousState: SegmentState | undefined,
): Promise<IndexedSegment> {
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
  const uploadedFiles = previousState
    ? subtractFiles(previousFiles, previousState.pendingFiles)
    : [];
  const obsoleteFiles = [
    ...(previousState?.obsoleteFiles ?? []),
    ...previousFiles.map(getRemoteFile),
  ].filter(({ blobKey }) => !files.some(({ id }) => id === blobKey));
  const retainedRecordCount = segment.records.filter(([recordName]) =>
    corruptNames.includes(recordName),
  ).length;
  const state = {
    descriptor,
    pendingFiles: subtractFiles(files, uploadedFiles),
    obsoleteFiles,
    retainedRecordCount,
    omittedRecordCount: corruptNames.length - retainedRecordCount,
  };
  return { state, files };
}

/** Resolves to null if `previousState` stays: nothing has changed, or a download has to wait. */
async function readChangedContent(
  context: SnapshotContext,
  { readContent, revision }: SegmentSource,
  previousState: SegmentState | undefined,
): Promise<SegmentContent | null> {
  if (previousState?.descriptor.revision === revision) return null;
  const content = await readContent(new Map());
  if (!previousState || content.corruptNames.length === 0) return content;
  if (!context.canDownload) return null;
  return readContent(await downloadEarlierValues(context, previousState.descriptor.file));
}

async function writeChangedSegments(
  context: SnapshotContext,
  onSegmentWritten: (segment: IndexedSegment, fraction: number) => Promise<void> | void,
): Promise<SegmentState[]> {
  const { database, signal } = context;
  const sources = [
    ...(await listCollectionSegments(context)),
    ...(await listMessageSegments(database)),
  ];
  const states = await database.getMany(sources.map(({ name }) => segmentStates.getKey(name)));
  for (const [index, source] of sources.entries()) {
    throwIfAborted(signal);
    const content = await readChangedContent(context, source, states[index]);
    if (!content) continue;
    const segment = await writeSegment(context, source, content, states[index]);
    await onSegmentWritten(segment, computeFraction(index + 1, sources.length));
    states[index] = segment.state;
  }
  return states.filter((state) => state !== undefined);
}

/**
 * Returns the segments of one instant. The first pass does the bulk of the work while messages keep
 * arriving. The second blocks other writers, and repeats only the segments that changed meanwhile.
 */
export async function takeSnapshot(context: SnapshotContext): Promise<SegmentState[]> {
  const { database, fileStore, onProgress } = context;
  await writeChangedSegments(context, async (segment, fraction) => {
    await database.runTransaction((transaction) => storeSegment(transaction, segment));
    onProgress({ phase: 'preparing', fraction });
  });
  const states = await database.runTransaction((transaction) =>
    writeChangedSegments({ ...context, canDownload: false }, (segment) =>
      storeSegment(transaction, segment),
    ),
  );
  await fileStore.deleteFilesExcept('backup', listPendingFiles(states));
  return states;
}

export function listPendingFiles(states: SegmentState[]): BackupFile[] {
  return states.flatMap(({ pendingFiles }) => pendingFiles);
}
