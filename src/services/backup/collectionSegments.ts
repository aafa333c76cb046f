/** Segments of the small collections. Each run reads them all, and compares their hashes. */
import { encodeHex, encodeUtf8 } from '@/models/encoding';
import type { EncryptedFile } from '@/models/encryptedFile';
import type { CryptoProvider } from '@/platform/CryptoProvider';
import type { RecordKey } from '@/storage/recordKeys';

import { addEarlierValues } from './earlierValues';
import type { Segment } from './format';
import { type BackedUpCollection, RECORD_POLICIES, type RecordContext } from './recordPolicies';
import type { SegmentSource } from './SegmentSource';

const SEGMENT_KEY_COUNT = 250;

function buildSegment(
  context: RecordContext,
  { fileNamespace, filterValue }: BackedUpCollection,
  entries: [string, unknown][],
): Segment {
  const segment: Segment = { records: [], mediaFiles: [] };
  for (const [name, value] of entries) {
    segment.records.push([name, filterValue ? filterValue(context, value) : value]);
    if (fileNamespace) {
      const { file } = value as { file: EncryptedFile };
      segment.mediaFiles.push({ ...file, namespace: fileNamespace });
    }
  }
  return segment;
}

async function readSource(
  context: RecordContext & { crypto: CryptoProvider },
  policy: BackedUpCollection,
  keys: RecordKey<unknown>[],
): Promise<Omit<SegmentSource, 'name'>> {
  const result = await context.database.readRecords(keys);
  const { corruptNames } = result;
  const { records } = buildSegment(context, policy, result.entries);
  const json = JSON.stringify([...records, ...corruptNames]);
  return {
    revision: encodeHex(context.crypto.hashSha256(encodeUtf8(json))),
    readContent(earlierValues) {
      const segment = buildSegment(context, policy, addEarlierValues(result, earlierValues));
      return Promise.resolve({ segment, corruptNames });
    },
  };
}

export async function listCollectionSegments(
  context: RecordContext & { crypto: CryptoProvider },
): Promise<SegmentSource[]> {
  const sources: SegmentSource[] = [];
  for (const [collectionName, policy] of Object.entries(RECORD_POLICIES)) {
    if (typeof policy === 'string') continue;
    const keys = await policy.listKeys(context);
    // An empty collection keeps one segment, which makes its previous files obsolete.
    const segmentCount = Math.max(1, Math.ceil(keys.length / SEGMENT_KEY_COUNT));
    for (let index = 0; index < segmentCount; index += 1) {
      const source = await readSource(context, policy, keys.splice(0, SEGMENT_KEY_COUNT));
      sources.push({ ...source, name: `${collectionName}/${index}` });
    }
  }
  return sources;
}
