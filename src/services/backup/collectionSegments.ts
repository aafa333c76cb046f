/** Segments of the small collections. Each run reads them all, and compares their hashes. */
import { encodeHex, encodeUtf8 } from '@/models/encoding';
import type { EncryptedFile } from '@/models/encryptedFile';
import type { CryptoProvider } from '@/platform/CryptoProvider';
import { defineCollection, type RecordKey } from '@/storage/recordKeys';

import type { Segment } from './format';
import {
  type BackedUpCollection,
  listSingleKey,
  RECORD_POLICIES,
  type RecordContext,
} from './recordPolicies';
import type { SegmentSource } from './SegmentSource';

const SEGMENT_KEY_COUNT = 250;

async function readSegment(
  context: RecordContext,
  { listKeys, fileNamespace, filterValue }: BackedUpCollection,
  keys: RecordKey<unknown>[],
): Promise<Segment> {
  // A corrupt item of a collection is skipped. A corrupt single record, such as the Vault's header,
  // rejects here, so that it does not replace the intact copy on the server.
  if (listKeys === listSingleKey) await context.database.getMany(keys);
  const segment: Segment = { records: [], mediaFiles: [] };
  for (const [name, value] of await context.database.getReadableEntries(keys)) {
    segment.records.push([name, filterValue ? filterValue(context, value) : value]);
    if (fileNamespace) {
      const { file } = value as { file: EncryptedFile };
      segment.mediaFiles.push({ ...file, namespace: fileNamespace });
    }
  }
  return segment;
}

export async function listCollectionSegments(
  context: RecordContext & { crypto: CryptoProvider },
): Promise<SegmentSource[]> {
  const sources: SegmentSource[] = [];
  for (const [collectionName, policy] of Object.entries(RECORD_POLICIES)) {
    if (typeof policy === 'string') continue;
    const keys = await policy.listKeys(context, defineCollection(collectionName));
    // An empty collection keeps one segment, which makes its previous files obsolete.
    const segmentCount = Math.max(1, Math.ceil(keys.length / SEGMENT_KEY_COUNT));
    for (let index = 0; index < segmentCount; index += 1) {
      const segment = await readSegment(context, policy, keys.splice(0, SEGMENT_KEY_COUNT));
      sources.push({
        name: `${collectionName}/${index}`,
        revision: encodeHex(context.crypto.hashSha256(encodeUtf8(JSON.stringify(segment.records)))),
        readSegment: () => Promise.resolve(segment),
      });
    }
  }
  return sources;
}
