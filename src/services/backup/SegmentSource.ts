import type { Segment } from './format';

/** The current state of one segment. `readSegment` is called only if `revision` has changed. */
export interface SegmentSource {
  name: string;
  revision: string;
  readSegment: () => Promise<Segment>;
}
